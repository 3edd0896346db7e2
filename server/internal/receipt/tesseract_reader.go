package receipt

import (
	"context"
	"errors"
	"runtime"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"novalane/server/internal/receipt/preprocess"
)

// passVariants are read in order until the passes agree.
var passVariants = []preprocess.Variant{
	{Blur: 0.9, ScaleX: 1, ScaleY: 1},
	{Blur: 1, IsCleaned: true, ScaleX: 1.35, ScaleY: 1},
	{Blur: 1.4, IsCleaned: true, ScaleX: 0.8, ScaleY: 0.8},
	{Blur: 0.6, ScaleX: 1.1, ScaleY: 0.85},
}

// TesseractReader is the Reader that runs the tesseract program. Its limits cover all calls, so a server shares one.
type TesseractReader struct {
	path string
	// coreSlots has one slot per core. Preparing an image and running Tesseract each hold one.
	coreSlots *semaphore.Weighted
	// preparationSlots keeps one core free of image work, which runs at the priority of the server's other routes.
	preparationSlots *semaphore.Weighted
}

// NewTesseractReader fails when the tesseract program or its English data is missing.
func NewTesseractReader() (*TesseractReader, error) {
	path, err := findTesseract()
	if err != nil {
		return nil, err
	}
	// GOMAXPROCS, unlike NumCPU, follows a container's CPU limit.
	return newTesseractReader(path, runtime.GOMAXPROCS(0)), nil
}

func newTesseractReader(path string, coreCount int) *TesseractReader {
	return &TesseractReader{
		path:             path,
		coreSlots:        semaphore.NewWeighted(int64(coreCount)),
		preparationSlots: semaphore.NewWeighted(int64(max(coreCount-1, 1))),
	}
}

// Read implements Reader. A photo without text gives an empty Result and no error.
func (r *TesseractReader) Read(ctx context.Context, jpeg []byte) (Result, error) {
	page, err := r.preparePage(ctx, jpeg)
	if errors.Is(err, preprocess.ErrNoText) {
		return Result{}, nil
	}
	if err != nil {
		return Result{}, err
	}

	var found evidence
	page, recognitions, err := r.recognizeUpright(ctx, page)
	for passCount := 0; ; {
		for _, recognized := range recognitions {
			found.addText(recognized.text)
			passCount++
		}
		if err != nil && passCount == 0 {
			return Result{}, err
		}
		if err != nil || found.isSettled() || passCount == len(passVariants) {
			return found.buildResult(), nil
		}
		recognitions, err = r.runRound(ctx, page, passVariants[passCount:])
	}
}

func (r *TesseractReader) preparePage(ctx context.Context, jpeg []byte) (preprocess.Page, error) {
	if err := r.preparationSlots.Acquire(ctx, 1); err != nil {
		return preprocess.Page{}, err
	}
	defer r.preparationSlots.Release(1)
	if err := r.coreSlots.Acquire(ctx, 1); err != nil {
		return preprocess.Page{}, err
	}
	defer r.coreSlots.Release(1)
	return preprocess.FindPage(ctx, jpeg)
}

// recognizeUpright runs the first round, and runs it again upside down when little of the page is legible.
// It returns the better orientation with its recognitions.
func (r *TesseractReader) recognizeUpright(ctx context.Context, page preprocess.Page) (preprocess.Page, []recognition, error) {
	recognitions, err := r.runRound(ctx, page, passVariants)
	if err != nil || recognitions[0].isLegible() {
		return page, recognitions, err
	}
	rotatedPage := page.Rotate180()
	rotatedRecognitions, err := r.runRound(ctx, rotatedPage, passVariants)
	if len(rotatedRecognitions) > 0 && rotatedRecognitions[0].confidentWordCount > recognitions[0].confidentWordCount {
		return rotatedPage, rotatedRecognitions, err
	}
	return page, recognitions, err
}

// runRound reads the first of variants, and the second beside it when a core is idle. Each round joins the back of
// the queue, so that in a burst every receipt gets one pass before any gets more.
// With an error it still returns the recognitions that finished.
func (r *TesseractReader) runRound(ctx context.Context, page preprocess.Page, variants []preprocess.Variant) ([]recognition, error) {
	if err := r.coreSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	passCount := 1
	if len(variants) > 1 && r.coreSlots.TryAcquire(1) {
		passCount = 2
	}

	results := make([]*recognition, passCount)
	var group errgroup.Group
	for index := range passCount {
		group.Go(func() error {
			defer r.coreSlots.Release(1)
			recognized, err := runTesseract(ctx, r.path, page.Render(variants[index]))
			if err == nil {
				results[index] = &recognized
			}
			return err
		})
	}
	err := group.Wait()

	var finished []recognition
	for _, recognized := range results {
		if recognized != nil {
			finished = append(finished, *recognized)
		}
	}
	return finished, err
}
