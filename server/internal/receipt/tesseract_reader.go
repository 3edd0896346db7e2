package receipt

import (
	"context"
	"errors"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"novalane/server/internal/receipt/preprocess"
)

// passVariants are read in order until the passes agree.
var passVariants = []preprocess.Variant{
	{Blur: 0.9, ScaleX: 1, ScaleY: 1},
	{Blur: 1, ScaleX: 1.35, ScaleY: 1},
	{Blur: 0.6, ScaleX: 1.1, ScaleY: 0.85},
	{Blur: 0.9, ScaleX: 1, ScaleY: 1, IsCleaned: true},
}

// maxParallelPasses is the number of cores that one receipt may use.
const maxParallelPasses = 2

// TesseractReader is the Reader that runs the tesseract program. Its limits cover all calls, so a server shares one.
type TesseractReader struct {
	tesseract tesseract
	// coreSlots limits all of the reader's work: preparing an image and running Tesseract each hold one slot.
	coreSlots *semaphore.Weighted
	// preparationSlots keeps one core free of image preparation, which runs at the priority of the other routes.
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

// newTesseractReader leaves one core to the rest of the server, unless a single receipt would be slower for it.
// In that case Tesseract may use every core, and runs at a low priority instead.
func newTesseractReader(path string, coreCount int) *TesseractReader {
	slotCount := max(coreCount-1, min(coreCount, maxParallelPasses))
	return &TesseractReader{
		tesseract:        tesseract{path: path, isLowPriority: slotCount == coreCount},
		coreSlots:        semaphore.NewWeighted(int64(slotCount)),
		preparationSlots: semaphore.NewWeighted(int64(max(coreCount-1, 1))),
	}
}

// Read implements Reader. A photo without text gives an empty Result and no error.
//
// Each round after the first joins the back of the queue for a core,
// so that in a burst every receipt is read once before any is read again.
func (r *TesseractReader) Read(ctx context.Context, jpeg []byte) (Result, error) {
	var page preprocess.Page
	var passEvidence evidence
	err := runWithSlot(ctx, r.coreSlots, func() (err error) {
		if page, err = r.preparePage(ctx, jpeg); err != nil {
			return err
		}
		var recognitions []recognition
		page, recognitions, err = r.runFirstRound(ctx, page)
		passEvidence.addRecognitions(recognitions)
		return err
	})
	for err == nil && !passEvidence.isSettled() && passEvidence.countPasses() < len(passVariants) {
		err = runWithSlot(ctx, r.coreSlots, func() error {
			recognitions, err := r.runRound(ctx, page, passVariants[passEvidence.countPasses():])
			passEvidence.addRecognitions(recognitions)
			return err
		})
	}
	if passEvidence.countPasses() == 0 && !errors.Is(err, preprocess.ErrNoText) {
		return Result{}, err
	}
	return passEvidence.buildResult(), nil
}

func runWithSlot(ctx context.Context, slots *semaphore.Weighted, work func() error) error {
	if err := slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer slots.Release(1)
	return work()
}

func (r *TesseractReader) preparePage(ctx context.Context, jpeg []byte) (page preprocess.Page, err error) {
	err = runWithSlot(ctx, r.preparationSlots, func() error {
		page, err = preprocess.FindPage(ctx, jpeg)
		return err
	})
	return page, err
}

// runFirstRound runs a round, and runs it again upside down when little of the page is legible.
// It returns the better orientation with its recognitions.
func (r *TesseractReader) runFirstRound(ctx context.Context, page preprocess.Page) (preprocess.Page, []recognition, error) {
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

// runRound reads the first of variants on the caller's core slot, and the second beside it when another is idle.
// With an error it still returns the recognitions that finished.
func (r *TesseractReader) runRound(ctx context.Context, page preprocess.Page, variants []preprocess.Variant) ([]recognition, error) {
	passCount := 1
	if len(variants) >= maxParallelPasses && r.coreSlots.TryAcquire(maxParallelPasses-1) {
		defer r.coreSlots.Release(maxParallelPasses - 1)
		passCount = maxParallelPasses
	}

	recognitions := make([]recognition, passCount)
	var passes errgroup.Group
	for index := range recognitions {
		passes.Go(func() (err error) {
			recognitions[index], err = r.tesseract.recognizePage(ctx, page.Render(variants[index]))
			return err
		})
	}
	if err := passes.Wait(); err != nil {
		return slices.DeleteFunc(recognitions, func(r recognition) bool { return r.wordCount == 0 }), err
	}
	return recognitions, nil
}
