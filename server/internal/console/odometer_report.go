package console

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/civildate"
	"novalane/server/internal/csvexport"
	"novalane/server/internal/odometer"
	"novalane/server/internal/paging"
)

const fbtYearCount = 6

var odometerColumns = []string{
	"lease_ref", "driver_ref", "driver_name", "email", "vehicle", "rego", "reading_km", "reading_date", "status",
}

func showOdometerReport(r *request) error {
	fbtDate, yearOptions := r.getFBTDate()
	report, err := r.loadOdometerReport(fbtDate, r.getSearchText(), r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("odometer_report", gin.H{"Report": report, "Date": fbtDate, "Years": yearOptions})
}

// exportOdometerReport reads every page before it replies, so that a failure cannot leave a short file.
func exportOdometerReport(r *request) error {
	fbtDate, _ := r.getFBTDate()
	rows := [][]string{odometerColumns}
	for cursor := new(""); cursor != nil; {
		report, err := r.loadOdometerReport(fbtDate, "", paging.Request{Cursor: *cursor, Limit: paging.MaxLimit})
		if err != nil {
			return err
		}
		for _, row := range report.Items {
			if row.IsRunning {
				rows = append(rows, formatOdometerRow(row))
			}
		}
		cursor = report.NextCursor
	}
	return r.sendCSV("odometer-"+fbtDate.String()+".csv", rows)
}

// getFBTDate returns 31 March of the query parameter "year", by default the latest, and the years on offer.
func (r *request) getFBTDate() (fbtDate civildate.Date, yearOptions []option) {
	fbtDate = odometer.GetLatestFBTDate(r.getToday())
	latestYear := fbtDate.Year()
	for yearOffset := range fbtYearCount {
		date := civildate.New(latestYear-yearOffset, time.March, 31)
		year := strconv.Itoa(date.Year())
		yearOptions = append(yearOptions, option{Value: year, Label: formatDate(date)})
		if r.query.Get("year") == year {
			fbtDate = date
		}
	}
	return fbtDate, yearOptions
}

func (r *request) loadOdometerReport(fbtDate civildate.Date, searchText string, page paging.Request) (report paging.Page[odometer.FBTReportRow], err error) {
	leases, err := r.Leases.Search(r.ctx, r.provider.ID, searchText, page)
	if err != nil {
		return report, err
	}
	report.NextCursor = leases.NextCursor
	report.Items, err = r.Odometer.BuildFBTReport(r.ctx, leases.Items, fbtDate)
	return report, err
}

func formatOdometerRow(row odometer.FBTReportRow) []string {
	readingKm, readingDate, status := "", "", "received"
	if row.Nearest != nil {
		readingKm, readingDate = strconv.Itoa(row.Nearest.ReadingKm), row.Nearest.Date.String()
	}
	if row.IsMissing {
		status = "missing"
	}
	return []string{
		csvexport.EscapeText(row.LeaseRef), csvexport.EscapeText(row.DriverRef), escapeOptionalText(row.DriverName),
		escapeOptionalText(row.DriverEmail), csvexport.EscapeText(row.Vehicle), csvexport.EscapeText(row.Rego), readingKm, readingDate, status,
	}
}
