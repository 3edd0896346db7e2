package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"novalane/server/api"
	"novalane/server/internal/civildate"
	"novalane/server/internal/money"
	"novalane/server/internal/testsupport/apitest"
)

const importRowCount = 20

var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// request can be sent to either instance, and again after a failure, which apitest.Client would treat as fatal.
type request struct {
	method, path, token string
	body                any
}

// encodedBody is a body that is sent as it is. Any other is sent as JSON.
type encodedBody struct {
	contentType string
	content     []byte
}

// reply has a zero status if the connection failed.
type reply struct {
	status int
	body   string
}

func (r reply) isAcknowledged() bool { return r.status >= 200 && r.status < 300 }

// isRetryable follows the app's queue, which retries network errors and 5xx.
func (r reply) isRetryable() bool { return r.status == 0 || r.status >= 500 }

func (r request) send(t testing.TB, baseURL string) reply {
	return r.sendWithContext(t.Context(), t, baseURL)
}

func (r request) sendWithContext(ctx context.Context, t testing.TB, baseURL string) reply {
	encoded, isEncoded := r.body.(encodedBody)
	if !isEncoded {
		content, err := json.Marshal(r.body)
		assert.NoError(t, err)
		encoded = encodedBody{"application/json", content}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, r.method, baseURL+r.path, bytes.NewReader(encoded.content))
	assert.NoError(t, err)
	httpRequest.Header.Set("Authorization", "Bearer "+r.token)
	httpRequest.Header.Set("Content-Type", encoded.contentType)
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return reply{body: err.Error()}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return reply{body: err.Error()}
	}
	return reply{status: response.StatusCode, body: string(body)}
}

// buildClaim uploads a photo, and returns the request that claims 82.40 with it.
func (a account) buildClaim(t testing.TB, claimID uuid.UUID) request {
	return request{http.MethodPost, "/claims", a.Client.Token, api.NewClaim{
		ID: claimID, CategoryID: a.fuel.ID, ImageKey: a.Client.UploadImage(apitest.GenerateJPEG(t)),
		Amount: money.MustParse("82.40"), ReceiptDate: civildate.MustParse("2027-01-09"),
	}}
}

func (a account) buildClaimDecision(claimID uuid.UUID, state string) request {
	decision := api.ClaimDecision{State: state, Reason: new("The receipt is unreadable")}
	return request{http.MethodPost, "/feed/claims/" + claimID.String() + "/decision", a.Feed.Token, decision}
}

// buildReading returns a reading that is later and higher for a higher index.
func (a account) buildReading(index int) request {
	body := api.NewReading{ID: uuid.New(), ReadingKm: 100 * index, Date: a.Lease.StartDate.AddDays(index)}
	return request{http.MethodPost, "/readings", a.Client.Token, body}
}

// buildImport returns an import of importRowCount card transactions, which differ for each index.
func (a account) buildImport(index int) request {
	rows := make([]map[string]string, importRowCount)
	for rowIndex := range rows {
		rows[rowIndex] = map[string]string{
			"transaction_ref": fmt.Sprintf("T-%d-%d", index, rowIndex), "lease_ref": a.Lease.LeaseRef,
			"category": "Fuel", "date": "2027-01-08", "amount": "1.00",
		}
	}
	return request{http.MethodPost, "/feed/transactions", a.Feed.Token, rows}
}

// buildOverspendImport returns an import that puts the fuel category over its budget.
func (a account) buildOverspendImport() request {
	return request{http.MethodPost, "/feed/budgets", a.Feed.Token, []map[string]string{{
		"lease_ref": a.Lease.LeaseRef, "category": "Fuel", "annual_budget": "50000", "spent_ytd": "50001", "year_start": "2026-11-10", "as_of": "2027-01-10",
	}}}
}

// buildStatement returns an upload for the last quarter of 2026, which replaces any earlier one.
func (a account) buildStatement(t testing.TB, pdf []byte) request {
	fields := map[string]string{"lease_ref": a.Lease.LeaseRef, "period_start": "2026-10-01", "period_end": "2026-12-31"}
	contentType, content := apitest.EncodeForm(t, fields, "statement.pdf", pdf)
	return request{http.MethodPost, "/feed/statements", a.Feed.Token, encodedBody{contentType, content}}
}
