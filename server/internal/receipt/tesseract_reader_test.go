package receipt

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/receipt/receipttest"
)

func createReader(t *testing.T) *TesseractReader {
	t.Helper()
	reader, err := NewTesseractReader()
	require.NoError(t, err)
	return reader
}

func loadFuelReceipt(t *testing.T) []byte {
	t.Helper()
	photo, err := os.ReadFile("testdata/fuel-82.40.jpg")
	require.NoError(t, err)
	return photo
}

func TestReadFindsTheFieldsOfAFuelReceipt(t *testing.T) {
	result, err := createReader(t).Read(t.Context(), loadFuelReceipt(t))

	require.NoError(t, err)
	assert.Equal(t, fields{"82.40", "2027-01-08", "fuel"}, formatResult(result))
}

// Each sample is photographed in one of the conditions. The benchmark covers every combination.
func TestReadFindsTheFieldsOfPhotographedSamples(t *testing.T) {
	reader, allConditions := createReader(t), receipttest.ListConditions()
	for index, sample := range receipttest.ListSamples() {
		conditions := allConditions[index%len(allConditions)]
		t.Run(sample.Name+" "+conditions.Name, func(t *testing.T) {
			photo, err := sample.Document.Photograph(conditions.Conditions)
			require.NoError(t, err)

			result, err := reader.Read(t.Context(), photo)

			require.NoError(t, err)
			assert.Equal(t, fields{sample.Amount, sample.Date, sample.Topic}, formatResult(result))
		})
	}
}

func TestReadReturnsEmptyFieldsForAPhotoWithoutText(t *testing.T) {
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 640, 480)), nil))

	result, err := createReader(t).Read(t.Context(), photo.Bytes())

	require.NoError(t, err)
	assert.Equal(t, Result{}, result)
}

func TestReadRejectsBytesThatAreNotJPEG(t *testing.T) {
	_, err := createReader(t).Read(t.Context(), []byte("not an image"))

	assert.ErrorContains(t, err, "decode JPEG")
}

func TestReadReturnsTheErrorOfAnEndedContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := createReader(t).Read(ctx, loadFuelReceipt(t))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestNewTesseractReaderFailsWithoutTheProgram(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := NewTesseractReader()

	assert.ErrorContains(t, err, "find the tesseract program")
}

func TestNewTesseractReaderFailsWithoutEnglishData(t *testing.T) {
	t.Setenv("TESSDATA_PREFIX", t.TempDir())

	_, err := NewTesseractReader()

	assert.ErrorContains(t, err, `no data for language "eng"`)
}
