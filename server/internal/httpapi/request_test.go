package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/testsupport/apitest"
)

func TestInvalidBodyNamesItsField(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()
	categoryID := account.Lease.ID.String()
	cases := map[string]struct {
		body                        map[string]any
		expectedCode, expectedField string
	}{
		"missing field":    {map[string]any{"category_id": categoryID}, "invalid_request", "new_annual"},
		"number for money": {map[string]any{"category_id": categoryID, "new_annual": 3900}, "invalid_request", "new_annual"},
		"exponent":         {map[string]any{"category_id": categoryID, "new_annual": "1e3"}, "invalid_request", "new_annual"},
		"malformed UUID":   {map[string]any{"category_id": "7", "new_annual": "1"}, "invalid_request", "category_id"},
		"long note":        {map[string]any{"category_id": categoryID, "new_annual": "1", "note": strings.Repeat("a", 1001)}, "invalid_request", "note"},
		"NUL character":    {map[string]any{"category_id": categoryID, "new_annual": "1", "note": "a\x00"}, "invalid_text", "note"},
	}
	for name, testCase := range cases {
		body := account.Client.Post("/budget-requests", testCase.body).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)

		require.Contains(t, body.FieldErrors, testCase.expectedField, name)
	}
}

func TestImpossibleDateNamesItsField(t *testing.T) {
	account := apitest.NewServer(t).CreateAccount()

	response := account.Client.Post("/readings", map[string]any{"id": account.Driver.ID, "reading_km": 5, "date": "2027-02-30"})

	require.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "invalid_request").FieldErrors, "date")
}

func TestFieldNameInAnotherCaseIsIgnored(t *testing.T) {
	server := apitest.NewServer(t)
	account := server.CreateAccount()
	fuel := server.CreateCategory(account.Lease, "Fuel", "2600", "0")

	response := account.Client.Post("/budget-requests", map[string]any{"category_id": fuel.ID, "new_annual": "3900", "Note": strings.Repeat("a", 1001)})

	require.Empty(t, apitest.Decode[api.BudgetRequest](response, http.StatusCreated).Note)
}
