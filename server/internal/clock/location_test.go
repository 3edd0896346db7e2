package clock_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/clock"
)

func TestLoadLocationRefusesNameThatIsNotCanonical(t *testing.T) {
	for _, name := range []string{"", "Local", "Sydney", "Australia//Sydney", "./Australia/Sydney"} {
		_, err := clock.LoadLocation(name)

		require.Error(t, err, name)
	}
}
