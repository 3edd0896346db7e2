package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text literally at any position.
func BuildContainsPattern(text string) string { return "%" + likeEscaper.Replace(text) + "%" }
