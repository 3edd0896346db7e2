package lease_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport"
)

func createLeaseForEmail(environment *testsupport.Environment, provider model.Provider, email string) uuid.UUID {
	return environment.CreateLease(environment.CreateDriver(provider, func(driver *model.Driver) { driver.Email = &email })).ID
}

func findMatchingLeaseIDs(environment *testsupport.Environment, provider model.Provider, text string) []uuid.UUID {
	service := lease.Service{DB: environment.DB, Clock: environment.Clock}
	matches, err := service.FindMatches(environment.T.Context(), provider.ID, text)
	require.NoError(environment.T, err)
	return matches.LeaseIDs
}

func TestWholeEmailMatchesOnlyItsDriver(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	provider := environment.CreateProvider()
	leaseID := createLeaseForEmail(environment, provider, "sam@example.com")
	createLeaseForEmail(environment, provider, "wissam@example.com")

	require.Equal(t, []uuid.UUID{leaseID}, findMatchingLeaseIDs(environment, provider, "Sam@Example.com"))
}

func TestPartOfEmailMatchesItsDriver(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	provider := environment.CreateProvider()
	leaseID := createLeaseForEmail(environment, provider, "sam@example.com")

	require.Equal(t, []uuid.UUID{leaseID}, findMatchingLeaseIDs(environment, provider, "sam@exam"))
}

func TestWholeEmailMatchesNoLeaseOfAnotherProvider(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	createLeaseForEmail(environment, environment.CreateProvider(), "sam@example.com")

	require.Empty(t, findMatchingLeaseIDs(environment, environment.CreateProvider(), "sam@example.com"))
}

func TestTwoCharactersMatchOnlyStartOfWord(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	provider := environment.CreateProvider()
	leaseID := createLeaseForEmail(environment, provider, "mai.ng@example.com")
	createLeaseForEmail(environment, provider, "wong@example.com")

	require.Equal(t, []uuid.UUID{leaseID}, findMatchingLeaseIDs(environment, provider, "Ng"))
}

func TestPatternCharactersMatchLiterally(t *testing.T) {
	environment := testsupport.NewEnvironment(t)
	provider := environment.CreateProvider()
	createLeaseForEmail(environment, provider, "sam@example.com")

	for _, text := range []string{".*", "(", "[", `\`, `\w`, "%", "?", "s_m", "s%m"} {
		require.Empty(t, findMatchingLeaseIDs(environment, provider, text), text)
	}
}
