package console

import (
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"novalane/server/internal/civildate"
	"novalane/server/internal/csvexport"
	"novalane/server/internal/lease"
	"novalane/server/internal/money"
)

const (
	dateLayout = "2 Jan 2006"
	timeLayout = "3:04 pm"
)

var labelReplacer = strings.NewReplacer(
	"_gst", " GST", "_ytd", " this year", "_url", " website", "_ref", " reference", "_", " ", ".", " ",
)

var tonesByState = map[string]string{
	"submitted": "info", "pending": "info", "previewing": "info", "running": "info", "scheduled": "info",
	"approved": "primary", "previewed": "primary", "admin": "primary",
	"reimbursed": "success", "completed": "success", "current": "success",
	"rejected": "error", "declined": "error", "failed": "error",
}

func getStateTone(state any) string {
	if tone, ok := tonesByState[fmt.Sprint(state)]; ok {
		return tone
	}
	return "neutral"
}

func formatDate(date civildate.Date) string { return date.Format(dateLayout) }

// formatValue writes a recorded date or instant in words, and leaves any other value as it is.
func formatValue(value string) string {
	if date, err := civildate.Parse(value); err == nil {
		return formatDate(date)
	}
	if instant, err := time.Parse(time.RFC3339, value); err == nil {
		return instant.Format(dateLayout + ", " + timeLayout)
	}
	return value
}

func formatNumber(number int) string { return message.NewPrinter(language.English).Sprint(number) }

// formatQuantity returns count with a regular noun, such as "1 claim" or "1,200 claims".
func formatQuantity(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return formatNumber(count) + " " + noun + "s"
}

// formatCount formats a count that stops at maxWorkCount.
func formatCount(count int) string {
	if count >= maxWorkCount {
		return formatNumber(maxWorkCount-1) + "+"
	}
	return formatNumber(count)
}

func formatSigned(amount money.Amount) string {
	if amount.IsPositive() {
		return "+" + amount.FormatCurrency()
	}
	return amount.FormatCurrency()
}

func formatFileSize(sizeBytes int64) string {
	if sizeBytes < 1<<20 {
		return fmt.Sprintf("%d KB", max(sizeBytes>>10, 1))
	}
	return fmt.Sprintf("%.1f MB", float64(sizeBytes)/(1<<20))
}

func formatAge(age time.Duration) string {
	switch {
	case age < time.Minute:
		return "just now"
	case age < time.Hour:
		return formatQuantity(int(age.Minutes()), "minute") + " ago"
	case age < 24*time.Hour:
		return formatQuantity(int(age.Hours()), "hour") + " ago"
	default:
		return formatQuantity(int(age.Hours()/24), "day") + " ago"
	}
}

// formatLabel turns an identifier into words: "budget_request.approved" gives "Budget request approved".
func formatLabel(identifier any) string {
	return capitalizeFirstLetter(labelReplacer.Replace(fmt.Sprint(identifier)))
}

// formatSentence gives a lower-case phrase a capital and a full stop.
func formatSentence(phrase string) string {
	return capitalizeFirstLetter(strings.TrimSuffix(phrase, ".")) + "."
}

func capitalizeFirstLetter(text string) string {
	if text == "" {
		return ""
	}
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}

// getDriverName falls back to the lease's reference, because a provider need not send names.
func getDriverName(identity lease.Identity) string {
	if identity.DriverName == nil {
		return identity.LeaseRef
	}
	return *identity.DriverName
}

func escapeOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return csvexport.EscapeText(*text)
}
