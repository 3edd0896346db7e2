// Package paging reads one page of a query by keyset, so that a page costs the same at any depth.
package paging

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
)

// Page sizes, in items.
const (
	DefaultLimit = 50
	MaxLimit     = 200
)

// ErrInvalidCursor refuses a cursor that the list did not issue.
var ErrInvalidCursor = apperror.InvalidField("cursor", "invalid_request", "cursor is not a next_cursor of this list")

// Request selects a page. The zero value selects the first DefaultLimit items.
type Request struct {
	Cursor string
	Limit  int
}

// GetLimit returns the number of items in the page, and refuses one past MaxLimit.
func (r Request) GetLimit() (int, error) {
	if r.Limit < 0 || r.Limit > MaxLimit {
		return 0, apperror.InvalidField("limit", "invalid_request", "limit must be from 1 to %d", MaxLimit)
	}
	return cmp.Or(r.Limit, DefaultLimit), nil
}

// Page holds one page of items. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// Order sorts by Column and then by IDColumn. Both are SQL written in the source, never user input.
type Order[Item, Key any] struct {
	Column       string
	IDColumn     string
	IsDescending bool
	// GetKey returns the item's values of Column and IDColumn.
	GetKey func(Item) (Key, uuid.UUID)
}

type cursor[Key any] struct {
	Key Key       `json:"k"`
	ID  uuid.UUID `json:"i"`
}

// Find runs query in the given order and returns the page that request selects.
func Find[Item, Key any](query *gorm.DB, request Request, order Order[Item, Key]) (Page[Item], error) {
	limit, err := request.GetLimit()
	if err != nil {
		return Page[Item]{}, err
	}
	direction, operator := "ASC", ">"
	if order.IsDescending {
		direction, operator = "DESC", "<"
	}
	if request.Cursor != "" {
		position, err := decodeCursor[Key](request.Cursor)
		if err != nil {
			return Page[Item]{}, ErrInvalidCursor
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", order.Column, order.IDColumn, operator), position.Key, position.ID)
	}

	items := []Item{}
	orderBy := fmt.Sprintf("%s %s, %s %s", order.Column, direction, order.IDColumn, direction)
	if err := query.Order(orderBy).Limit(limit + 1).Find(&items).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("read page ordered by %s: %w", orderBy, err)
	}
	if len(items) <= limit {
		return Page[Item]{Items: items}, nil
	}
	nextCursor, err := encodeCursor(order.GetKey(items[limit-1]))
	return Page[Item]{Items: items[:limit], NextCursor: &nextCursor}, err
}

func encodeCursor[Key any](key Key, id uuid.UUID) (string, error) {
	encoded, err := json.Marshal(cursor[Key]{key, id})
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor[Key any](text string) (cursor[Key], error) {
	var position cursor[Key]
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return position, err
	}
	if err := json.Unmarshal(encoded, &position); err != nil {
		return position, err
	}
	return position, apperror.ValidateText("cursor", fmt.Sprint(position.Key), apperror.MaxNoteLength)
}
