// Package receipt reads the amount, the date and the topic from the photo of a receipt.
package receipt

import (
	"context"

	"github.com/shopspring/decimal"

	"novalane/server/internal/civildate"
)

// Result holds the fields read from one receipt. A field is nil or empty when the reader is unsure of it.
type Result struct {
	// Amount is what the driver paid, after discounts, surcharges and cash rounding.
	Amount *decimal.Decimal
	// Date is the day of purchase, even when it is too old to claim.
	Date  *civildate.Date
	Topic Topic
}

// Reader reads receipts. Implementations are safe for concurrent use.
type Reader interface {
	// Read returns the fields found in jpeg. When ctx ends after part of the work is done, it returns
	// the best result so far and a nil error. When ctx ends before any text is read, it returns ctx.Err().
	Read(ctx context.Context, jpeg []byte) (Result, error)
}
