package paging

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestDecodeCursorRefusesKeyWithNULCharacter(t *testing.T) {
	text, err := encodeCursor("L-1\x00", uuid.Nil)
	require.NoError(t, err)

	_, err = decodeCursor[string](text)

	require.ErrorContains(t, err, "NUL")
}
