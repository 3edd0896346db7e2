package database

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
)

const uniqueViolationCode = "23505"

// WrapLookupError turns a missing row into apperror.NotFound and annotates any other error. It returns nil for nil.
func WrapLookupError(err error, entityName string, key any) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NotFound("%s %v not found", entityName, key)
	default:
		return fmt.Errorf("read %s %v: %w", entityName, key, err)
	}
}

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}
