package statement

import (
	"errors"
	"regexp"

	"novalane/server/internal/apperror"
	"novalane/server/internal/civildate"
)

// fileNamePattern takes the dates from the end, because a lease_ref may contain underscores.
var fileNamePattern = regexp.MustCompile(`(?i)^(.+)_(\d{4}-\d{2}-\d{2})_(\d{4}-\d{2}-\d{2})\.pdf$`)

// ParseFileName returns the lease and period of a file named <lease_ref>_<period_start>_<period_end>.pdf.
func ParseFileName(fileName string) (UploadInput, error) {
	if match := fileNamePattern.FindStringSubmatch(fileName); match != nil {
		periodStart, startErr := civildate.Parse(match[2])
		periodEnd, endErr := civildate.Parse(match[3])
		if errors.Join(startErr, endErr) == nil {
			return UploadInput{LeaseRef: match[1], PeriodStart: periodStart, PeriodEnd: periodEnd}, nil
		}
	}
	return UploadInput{}, apperror.InvalidField("file", "invalid_file_name",
		"file name %q is not <lease_ref>_<period_start>_<period_end>.pdf with dates as YYYY-MM-DD", fileName)
}
