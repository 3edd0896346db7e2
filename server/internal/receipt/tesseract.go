package receipt

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"os"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	tesseractLanguage   = "eng"
	languageListTimeout = 30 * time.Second
	// minConfidentWordScore is the confidence, out of 100, from which a word is usually right.
	minConfidentWordScore = 75
	minConfidentWordSize  = 3
)

// Columns of Tesseract's TSV output.
const (
	tsvLevelColumn      = 0
	tsvConfidenceColumn = 10
	tsvTextColumn       = 11
	tsvLineLevel        = "4"
	tsvWordLevel        = "5"
)

// recognition is the output of one Tesseract run.
type recognition struct {
	text               string
	wordCount          int
	confidentWordCount int
}

// isLegible separates upright text, of which about half the words are confident, from text that is upside down.
func (r recognition) isLegible() bool {
	const minConfidentShare = 0.25
	return float64(r.confidentWordCount) > minConfidentShare*float64(r.wordCount)
}

// tesseract runs the program at path.
type tesseract struct {
	path          string
	isLowPriority bool
}

// findTesseract returns the path of a tesseract program that has the English data.
func findTesseract() (string, error) {
	path, err := exec.LookPath("tesseract")
	if err != nil {
		return "", fmt.Errorf("find the tesseract program (Debian package tesseract-ocr): %w", err)
	}
	ctx, cancel := context.WithTimeout(context.Background(), languageListTimeout)
	defer cancel()
	output, err := exec.CommandContext(ctx, path, "--list-langs").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("run %s --list-langs: %w: %s", path, err, bytes.TrimSpace(output))
	}
	if !slices.Contains(strings.Fields(string(output)), tesseractLanguage) {
		return "", fmt.Errorf("%s has no data for language %q (Debian package tesseract-ocr-eng)", path, tesseractLanguage)
	}
	return path, nil
}

// recognizePage reads page as one block of text. The process is killed when ctx ends.
func (t tesseract) recognizePage(ctx context.Context, page *image.Gray) (recognition, error) {
	command := exec.CommandContext(ctx, t.path, "stdin", "stdout", "-l", tesseractLanguage, "--psm", "6", "--dpi", "300",
		"-c", "tessedit_create_tsv=1",
		// Retrying each doubtful line as white on black would double the time.
		"-c", "tessedit_do_invert=0",
		// The default of 1.3 drops lines in larger type than the rest, which is how tills print the total.
		"-c", "textord_excess_blobsize=3")
	// Without the limit each process starts four spinning threads, which is slower under any load.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin = bytes.NewReader(encodePGM(page))
	var stdout, stderr bytes.Buffer
	command.Stdout, command.Stderr = &stdout, &stderr
	err := command.Start()
	if err == nil {
		if t.isLowPriority {
			lowerPriority(command.Process)
		}
		err = command.Wait()
	}
	if err != nil && ctx.Err() != nil {
		return recognition{}, ctx.Err()
	}
	if err != nil {
		return recognition{}, fmt.Errorf("run %s: %w: %s", t.path, err, bytes.TrimSpace(stderr.Bytes()))
	}
	return parseTSV(stdout.String()), nil
}

// encodePGM returns page in the binary PGM format, which costs nothing to compress or decode.
func encodePGM(page *image.Gray) []byte {
	width, height := page.Rect.Dx(), page.Rect.Dy()
	encoded := fmt.Appendf(make([]byte, 0, width*height+32), "P5\n%d %d\n255\n", width, height)
	for y := range height {
		encoded = append(encoded, page.Pix[y*page.Stride:][:width]...)
	}
	return encoded
}

func parseTSV(tsv string) recognition {
	var result recognition
	var text strings.Builder
	for row := range strings.Lines(tsv) {
		columns := strings.Split(strings.TrimRight(row, "\r\n"), "\t")
		if len(columns) <= tsvTextColumn {
			continue
		}
		switch columns[tsvLevelColumn] {
		case tsvLineLevel:
			text.WriteString("\n")
		case tsvWordLevel:
			word := columns[tsvTextColumn]
			text.WriteString(word + " ")
			result.wordCount++
			confidence, err := strconv.ParseFloat(columns[tsvConfidenceColumn], 64)
			if err == nil && confidence >= minConfidentWordScore && len(word) >= minConfidentWordSize {
				result.confidentWordCount++
			}
		}
	}
	result.text = text.String()
	return result
}
