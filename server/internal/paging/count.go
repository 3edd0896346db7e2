package paging

import (
	"fmt"

	"gorm.io/gorm"
)

// CountUpTo counts the rows of query and stops at maxCount, so that its cost is bounded.
func CountUpTo(query *gorm.DB, maxCount int) (int, error) {
	var rowCount int64
	err := query.Session(&gorm.Session{NewDB: true}).Table("(?) AS capped", query.Select("1").Limit(maxCount)).Count(&rowCount).Error
	if err != nil {
		return 0, fmt.Errorf("count up to %d rows: %w", maxCount, err)
	}
	return int(rowCount), nil
}
