package odometer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

// fixture is a driver whose lease started on 10 November 2025.
type fixture struct {
	*apitest.Server
	apitest.Account
}

func newFixture(t *testing.T, overrides ...func(*model.Lease)) fixture {
	server := apitest.NewServer(t)
	return fixture{Server: server, Account: server.CreateAccount(overrides...)}
}

func setStartOdometer(lease *model.Lease) { lease.StartOdometerKm = new(12) }

func buildReading(date string, readingKm int) api.NewReading {
	return api.NewReading{ID: uuid.New(), ReadingKm: readingKm, Date: civildate.MustParse(date)}
}

func (f fixture) postReading(date string, readingKm int) apitest.Response {
	return f.Client.Post("/readings", buildReading(date, readingKm))
}

func (f fixture) addReading(date string, readingKm int) api.NewReading {
	body := buildReading(date, readingKm)
	f.Client.Post("/readings", body).RequireStatus(http.StatusCreated)
	return body
}

func (f fixture) editReading(readingID uuid.UUID, date string, readingKm int) apitest.Response {
	return f.Client.Put("/readings/"+readingID.String(), api.ReadingUpdate{ReadingKm: readingKm, Date: civildate.MustParse(date)})
}

func (f fixture) deleteReading(readingID uuid.UUID) apitest.Response {
	return f.Client.Delete("/readings/" + readingID.String())
}

func (f fixture) getReadings() api.ReadingList {
	return apitest.Get[api.ReadingList](f.Client, "/readings")
}

// describeReadings returns the readings, newest first, in the form "2026-03-01 20000".
func (f fixture) describeReadings() []string {
	var descriptions []string
	for _, reading := range f.getReadings().Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %d", reading.Date, reading.ReadingKm))
	}
	return descriptions
}
