// Command renderreceipt writes the JPEG of an invented receipt to standard output.
package main

import (
	"flag"
	"fmt"
	"os"
	"time"

	"github.com/shopspring/decimal"

	"novalane/server/internal/receipt/receipttest"
)

func main() {
	if err := renderReceipt(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func renderReceipt() error {
	merchant := flag.String("merchant", "Wattle Road Fuel", "name printed at the top")
	item := flag.String("item", "Unleaded 91 Pump 4", "the item bought")
	amountText := flag.String("amount", "82.40", "the total in dollars")
	dateText := flag.String("date", time.Now().Format(time.DateOnly), "day of purchase, as YYYY-MM-DD")
	flag.Parse()

	amount, err := decimal.NewFromString(*amountText)
	if err != nil {
		return fmt.Errorf("parse -amount %q: %w", *amountText, err)
	}
	date, err := time.Parse(time.DateOnly, *dateText)
	if err != nil {
		return fmt.Errorf("parse -date %q: %w", *dateText, err)
	}
	jpeg, err := receipttest.NewDocument(*merchant, *item, amount, date).Photograph(receipttest.Conditions{})
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(jpeg)
	return err
}
