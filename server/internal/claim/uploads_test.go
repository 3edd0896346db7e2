package claim_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/civildate"
	"novalane/server/internal/claim"
	"novalane/server/internal/config"
	"novalane/server/internal/receipt"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

type readerFunc func(context.Context) (receipt.Result, error)

func (read readerFunc) Read(ctx context.Context, _ []byte) (receipt.Result, error) { return read(ctx) }

func useReader(read readerFunc) apitest.Option {
	return func(_ *config.Server, adapters *bootstrap.Adapters) { adapters.ReceiptReader = read }
}

func useReaderResult(result receipt.Result) apitest.Option {
	return useReader(func(context.Context) (receipt.Result, error) { return result, nil })
}

func (f fixture) postMedia(content []byte) apitest.Response {
	return f.Client.PostFile("/media", nil, "receipt.jpg", content)
}

func (f fixture) uploadAndRead() api.Upload {
	return apitest.Decode[api.Upload](f.postMedia(apitest.GenerateJPEG(f.T)), http.StatusCreated)
}

// untimedReader drops the deadline of 8 s, which the race detector can exceed on a busy machine.
type untimedReader struct{ receipt.Reader }

func (r untimedReader) Read(ctx context.Context, jpeg []byte) (receipt.Result, error) {
	return r.Reader.Read(context.WithoutCancel(ctx), jpeg)
}

func TestUploadReadsReceiptWithTesseract(t *testing.T) {
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) {
		adapters.ReceiptReader = untimedReader{adapters.ReceiptReader}
	})
	photo, err := os.ReadFile("../receipt/testdata/fuel-82.40.jpg")
	require.NoError(t, err)

	upload := apitest.Decode[api.Upload](f.postMedia(photo), http.StatusCreated)

	require.NotNil(t, upload.OCRAmount)
	require.Equal(t, "82.40", upload.OCRAmount.String())
	require.Equal(t, "2027-01-08", upload.OCRDate.String())
	require.Equal(t, &f.fuel.ID, upload.SuggestedCategoryID)
}

func TestClaimKeepsDriverValuesBesideValuesRead(t *testing.T) {
	f := newFixture(t, useReaderResult(receipt.Result{Amount: new(decimal.NewFromInt(28)), Date: new(civildate.MustParse("2027-01-03"))}))
	body := f.buildClaim("82.40", "2027-01-08")
	body.ImageKey = f.uploadAndRead().ImageKey

	submitted := f.submitClaim(body)

	require.Equal(t, "82.40", submitted.Amount.String())
	require.Equal(t, "2027-01-08", submitted.ReceiptDate.String())
	require.Equal(t, "28.00", submitted.OCRAmount.String())
	require.Equal(t, "2027-01-03", submitted.OCRDate.String())
}

func TestUploadSuggestsNoCategoryThatLeaseLacks(t *testing.T) {
	f := newFixture(t, useReaderResult(receipt.Result{Topic: receipt.TopicTyres}))

	require.Nil(t, f.uploadAndRead().SuggestedCategoryID)
}

func TestUploadWithoutOCRSkipsReader(t *testing.T) {
	f := newFixture(t, useReaderResult(receipt.Result{Amount: new(decimal.NewFromInt(28))}))

	response := f.Client.PostFile("/media?ocr=false", nil, "receipt.jpg", apitest.GenerateJPEG(t))

	require.Nil(t, apitest.Decode[api.Upload](response, http.StatusCreated).OCRAmount)
}

func TestUploadIgnoresAmountThatNoColumnHolds(t *testing.T) {
	f := newFixture(t, useReaderResult(receipt.Result{Amount: new(decimal.NewFromInt(12_345_678_901))}))

	require.Nil(t, f.uploadAndRead().OCRAmount)
}

func TestUploadSurvivesReaderFailure(t *testing.T) {
	f := newFixture(t, useReader(func(context.Context) (receipt.Result, error) {
		return receipt.Result{}, errors.New("tesseract crashed")
	}))

	upload := f.uploadAndRead()

	require.Equal(t, api.Upload{ImageKey: upload.ImageKey}, upload)
	require.Len(t, f.ListMediaFiles(), 1)
}

func TestUploadReturnsImageKeyWhenReaderTimesOut(t *testing.T) {
	timeouts := make(chan time.Duration, 1)
	f := newFixture(t, useReader(func(ctx context.Context) (receipt.Result, error) {
		deadline, _ := ctx.Deadline()
		timeouts <- time.Until(deadline)
		<-ctx.Done()
		return receipt.Result{}, ctx.Err()
	}))
	body := f.buildClaim("82.40", "2027-01-08")

	body.ImageKey = f.uploadAndRead().ImageKey

	require.InDelta(t, 8, (<-timeouts).Seconds(), 1)
	require.Nil(t, f.submitClaim(body).OCRAmount)
}

func TestUploadsHoldNoConnectionWhileReading(t *testing.T) {
	started, release := make(chan struct{}), make(chan struct{})
	f := newFixture(t, useReader(func(context.Context) (receipt.Result, error) {
		started <- struct{}{}
		<-release
		return receipt.Result{}, nil
	}))
	const uploadCount = 2 * testsupport.PoolSize
	statuses := make(chan []int)
	go func() {
		statuses <- apitest.SendConcurrently(uploadCount, func(int) apitest.Response { return f.postMedia(apitest.GenerateJPEG(t)) })
	}()
	for range uploadCount {
		<-started
	}

	available := f.getAvailable()
	close(release)
	<-statuses

	require.Equal(t, "1000.00", available)
	require.Equal(t, uploadCount, f.CountRows("uploads"))
}

func TestUploadRefusesContentThatIsNotJPEG(t *testing.T) {
	f := newFixture(t)

	for _, content := range []string{"", "\x89PNG\r\n\x1a\n", "\xff\xd8\xff\xe0", "%PDF-1.7"} {
		f.postMedia([]byte(content)).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	}
	require.Empty(t, f.ListMediaFiles())
}

func TestUploadLimitIsThreeMegabytes(t *testing.T) {
	f := newFixture(t)
	padded := make([]byte, claim.MaxImageBytes+1)
	copy(padded, apitest.GenerateJPEG(t))

	f.Client.UploadImage(padded[:claim.MaxImageBytes])
	refusal := f.postMedia(padded).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	require.Contains(t, refusal.Message, "3 MB")
}

func TestUploadRefusesHeaderAboveFiftyMegapixels(t *testing.T) {
	f := newFixture(t)
	photo := apitest.GenerateJPEG(t)
	dimensions := photo[bytes.Index(photo, []byte{0xff, 0xc0})+5:]
	binary.BigEndian.PutUint16(dimensions, 5001)
	binary.BigEndian.PutUint16(dimensions[2:], 10000)

	refusal := f.postMedia(photo).RequireError(http.StatusRequestEntityTooLarge, "too_large")

	require.Contains(t, refusal.Message, "50 megapixels")
}

func TestUploadRefusesBodyThatIsNotMultipart(t *testing.T) {
	newFixture(t).Client.Post("/media", "text").RequireError(http.StatusUnprocessableEntity, "invalid_request")
}

func TestUploadFailsWithoutRowWhenMediaDirectoryIsUnwritable(t *testing.T) {
	f := newFixture(t)
	f.BlockMediaDirectory()

	f.postMedia(apitest.GenerateJPEG(t)).RequireError(http.StatusInternalServerError, "internal")

	require.Zero(t, f.CountRows("uploads"))
}

func TestDeleteUnusedUploadsKeepsRecentAndClaimedOnes(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim("rejected")
	expired := f.buildClaim("10", "2027-01-09")
	f.Clock.Advance(time.Hour)
	recent := f.buildClaim("10", "2027-01-09")
	f.Clock.Advance(30*24*time.Hour - time.Hour)

	require.NoError(t, f.claims.DeleteUnusedUploads(t.Context()))

	require.Len(t, f.ListMediaFiles(), 2)
	f.Client.Post("/claims", expired).RequireError(http.StatusUnprocessableEntity, "unknown_image")
	f.Client.Post("/claims", recent).RequireStatus(http.StatusCreated)
	f.Client.Get("/claims/" + claimID.String() + "/image").RequireStatus(http.StatusOK)
}
