package database

import (
	"regexp"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// wordStartPattern lists the separators, because pg_trgm extracts no trigram from \m or from a negated class.
const wordStartPattern = `(^|[ |.,@$/_'(-])`

var (
	shortWordPattern = regexp.MustCompile(`^[A-Za-z0-9]{1,2}$`)
	likeEscaper      = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// BuildSearchCondition matches the rows whose SQL expression contains text literally, in any case.
// One or two letters or digits match only at the start of a word, the one position where a trigram index can find them.
func BuildSearchCondition(expression, text string) clause.Expr {
	if shortWordPattern.MatchString(text) {
		return gorm.Expr(expression+" ~* ?", wordStartPattern+text)
	}
	return gorm.Expr(expression+" ILIKE ?", "%"+likeEscaper.Replace(text)+"%")
}
