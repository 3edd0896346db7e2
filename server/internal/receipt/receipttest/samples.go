package receipttest

import "embed"

//go:embed samples/*.txt
var sampleFiles embed.FS

// Sample is an invented Australian receipt with the fields that a reader should find on it.
type Sample struct {
	Name     string
	Document Document
	// Amount has two decimals and Date is YYYY-MM-DD.
	Amount, Date, Topic string
}

// NamedConditions are Conditions with a name for tests and files.
type NamedConditions struct {
	Name string
	Conditions
}

// ListSamples returns receipts that each set one or more of the traps of Australian car receipts.
func ListSamples() []Sample {
	return []Sample{
		{"fuel-card", loadTillRoll("fuel-card"), "82.40", "2026-11-03", "fuel"},
		{"fuel-cash-rounding", loadTillRoll("fuel-cash-rounding"), "67.20", "2026-08-09", "fuel"},
		{"fuel-discount", loadTillRoll("fuel-discount"), "110.40", "2026-12-17", "fuel"},
		{"fuel-surcharge-slip", loadTillRoll("fuel-surcharge-slip"), "69.61", "2026-09-22", "fuel"},
		{"fuel-cash-out", loadTillRoll("fuel-cash-out"), "49.74", "2026-12-05", "fuel"},
		{"charging-session", loadInvoice("charging-session"), "26.83", "2026-10-14", "charging"},
		{"charging-app", loadTillRoll("charging-app"), "16.87", "2026-07-02", "charging"},
		{"servicing-paid", loadInvoice("servicing-paid"), "495.00", "2026-11-06", "servicing"},
		{"servicing-deposit", loadInvoice("servicing-deposit"), "1285.35", "2026-08-28", "servicing"},
		{"tyres-set", loadInvoice("tyres-set"), "1031.00", "2026-06-12", "tyres"},
		{"tyres-puncture", loadTillRoll("tyres-puncture"), "45.68", "2026-04-30", "tyres"},
		{"wash", loadTillRoll("wash"), "45.00", "2027-01-04", "wash"},
	}
}

// ListConditions returns the ways in which the samples are photographed.
func ListConditions() []NamedConditions {
	return []NamedConditions{
		{"clean", Conditions{}},
		{"tilted", Conditions{Rotation: 12, IsOnTable: true}},
		{"shadowed", Conditions{Rotation: -4, Shadow: 0.6, IsOnTable: true, Height: 3000}},
		{"sideways", Conditions{Rotation: 93, Shadow: 0.3, IsOnTable: true}},
		{"upside-down", Conditions{Rotation: 178, IsOnTable: true}},
	}
}

func loadTillRoll(name string) Document {
	text, err := sampleFiles.ReadFile("samples/" + name + ".txt")
	if err != nil {
		panic(err) // The files are embedded, so only a mistyped name can fail.
	}
	return Document{Text: string(text)}
}

func loadInvoice(name string) Document {
	return Document{Text: loadTillRoll(name).Text, IsInvoice: true}
}
