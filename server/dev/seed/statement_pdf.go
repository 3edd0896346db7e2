package seed

import (
	"fmt"
	"io"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"

	"novalane/server/internal/budget"
	"novalane/server/internal/money"
)

// Lengths are in millimetres.
const (
	pageWidth    = 210
	pageMargin   = 18
	contentWidth = pageWidth - 2*pageMargin
	rowHeight    = 8
	fontName     = "Go"
	dateLayout   = "2 Jan 2006"
)

type tableColumn struct {
	heading   string
	width     float64
	alignment string
}

func writeStatementPDF(output io.Writer, month monthlyStatement) error {
	pdf := fpdf.New("P", "mm", "A4", "")
	pdf.AddUTF8FontFromBytes(fontName, "", goregular.TTF)
	pdf.AddUTF8FontFromBytes(fontName, "B", gobold.TTF)
	pdf.SetTitle("Benefit statement, "+month.firstDate.Format("January 2006"), true)
	pdf.SetMargins(pageMargin, pageMargin, pageMargin)
	pdf.SetHeaderFunc(func() { drawLetterhead(pdf, month) })
	pdf.SetFooterFunc(func() { drawFooter(pdf, month) })

	pdf.AddPage()
	drawSummary(pdf, month)
	drawBudgets(pdf, month)
	pdf.AddPage()
	drawTransactions(pdf, month)
	return pdf.Output(output)
}

func drawLetterhead(pdf *fpdf.Fpdf, month monthlyStatement) {
	pdf.SetFillColor(14, 84, 88)
	pdf.Rect(0, 0, pageWidth, 34, "F")
	pdf.SetTextColor(255, 255, 255)
	pdf.SetY(12)
	pdf.SetFont(fontName, "B", 20)
	pdf.CellFormat(contentWidth/2, 10, month.provider.Name, "", 0, "L", false, 0, "")
	pdf.SetFont(fontName, "", 11)
	pdf.MultiCell(contentWidth/2, 5, "Benefit statement\n"+month.firstDate.Format(dateLayout)+" to "+month.lastDate.Format(dateLayout), "", "R", false)
	pdf.SetTextColor(30, 30, 30)
	pdf.SetY(42)
}

func drawFooter(pdf *fpdf.Fpdf, month monthlyStatement) {
	pdf.SetY(-16)
	pdf.SetFont(fontName, "", 8)
	pdf.SetTextColor(100, 100, 100)
	text := fmt.Sprintf("Questions? Call %s or write to %s. Page %d.", month.provider.ContactPhone, month.provider.ContactEmail, pdf.PageNo())
	pdf.CellFormat(contentWidth, 5, text, "", 0, "C", false, 0, "")
}

func drawSummary(pdf *fpdf.Fpdf, month monthlyStatement) {
	plan := month.account.plan
	pdf.SetFont(fontName, "B", 13)
	pdf.CellFormat(contentWidth, rowHeight, plan.driver.name, "", 1, "L", false, 0, "")
	pdf.SetFont(fontName, "", 10)
	pdf.MultiCell(contentWidth, 5.5, fmt.Sprintf("%s, registration %s\nLease %s, from %s to %s", plan.vehicle, plan.rego, plan.leaseRef,
		month.account.lease.StartDate.Format(dateLayout), month.account.lease.EndDate().Format(dateLayout)), "", "L", false)
	drawTable(pdf, "Your running-cost account", []tableColumn{{"Item", 134, "L"}, {"Amount", 40, "R"}}, [][]string{
		{"Opening balance", month.calculateOpeningBalance().FormatCurrency()},
		{"Salary contributions", month.contributions.FormatCurrency()},
		{"Running costs paid", money.Amount{}.Sub(sumEntries(month.entries, "")).FormatCurrency()},
		{"Closing balance", month.closingBalance.FormatCurrency()},
	})
}

func drawBudgets(pdf *fpdf.Fpdf, month monthlyStatement) {
	yearStart := budget.CalculateYear(month.account.lease.StartDate, month.lastDate).Start
	yearEntries := month.account.listEntries(yearStart, month.lastDate)
	var rows [][]string
	for _, category := range month.account.plan.budgets {
		rows = append(rows, []string{category.name, sumEntries(month.entries, category.name).FormatCurrency(), sumEntries(yearEntries, category.name).FormatCurrency()})
	}
	drawTable(pdf, "Spending by category", []tableColumn{{"Category", 94, "L"}, {"This month", 40, "R"}, {"This lease year", 40, "R"}}, rows)
}

func drawTransactions(pdf *fpdf.Fpdf, month monthlyStatement) {
	var rows [][]string
	for _, entry := range month.entries {
		rows = append(rows, []string{entry.date.Format(dateLayout), entry.description, entry.amount.FormatCurrency()})
	}
	rows = append(rows, []string{"", "Total", sumEntries(month.entries, "").FormatCurrency()})
	drawTable(pdf, "Transactions", []tableColumn{{"Date", 28, "L"}, {"Description", 116, "L"}, {"Amount", 30, "R"}}, rows)
}

func drawTable(pdf *fpdf.Fpdf, title string, columns []tableColumn, rows [][]string) {
	pdf.Ln(rowHeight)
	pdf.SetFont(fontName, "B", 13)
	pdf.CellFormat(contentWidth, 10, title, "", 1, "L", false, 0, "")
	pdf.SetFont(fontName, "B", 10)
	pdf.SetFillColor(228, 240, 240)
	pdf.SetDrawColor(215, 215, 215)
	for _, column := range columns {
		pdf.CellFormat(column.width, rowHeight, column.heading, "", 0, column.alignment, true, 0, "")
	}
	pdf.Ln(rowHeight)
	pdf.SetFont(fontName, "", 10)
	for _, row := range rows {
		for index, column := range columns {
			pdf.CellFormat(column.width, rowHeight, row[index], "B", 0, column.alignment, false, 0, "")
		}
		pdf.Ln(rowHeight)
	}
}
