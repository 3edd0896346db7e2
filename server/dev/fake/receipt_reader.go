package fake

import (
	"context"
	"sync/atomic"

	"novalane/server/internal/receipt"
)

// StallableReader passes receipts to Reader, or blocks until the deadline while IsStalled is set.
type StallableReader struct {
	Reader    receipt.Reader
	IsStalled atomic.Bool
}

// Read implements receipt.Reader.
func (r *StallableReader) Read(ctx context.Context, jpeg []byte) (receipt.Result, error) {
	if r.IsStalled.Load() {
		<-ctx.Done()
		return receipt.Result{}, ctx.Err()
	}
	return r.Reader.Read(ctx, jpeg)
}
