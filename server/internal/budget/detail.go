package budget

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"novalane/server/internal/civildate"
	"novalane/server/internal/lease"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// Point is an amount on a date.
type Point struct {
	Date   civildate.Date
	Amount money.Amount
}

// Detail is a category's figures with its cumulative spend over the lease year.
type Detail struct {
	Figures Figures
	Points  []Point
}

// GetDetail returns the driver's category categoryID.
func (s *Service) GetDetail(ctx context.Context, viewer lease.Viewer, categoryID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	category, scope, err := FindCategory(db, viewer, categoryID)
	if err != nil {
		return Detail{}, err
	}
	figures, err := LoadCategoryFigures(db, scope, category)
	if err != nil {
		return Detail{}, err
	}
	var dailySums []Point
	err = db.Model(&model.Transaction{}).Select("date, sum(amount) AS amount").
		Where("category_id = ? AND date BETWEEN ? AND ?", categoryID, figures.Year.Start, viewer.Today).
		Group("date").Order("date").Scan(&dailySums).Error
	if err != nil {
		return Detail{}, fmt.Errorf("sum transactions of category %s by date: %w", categoryID, err)
	}
	return Detail{Figures: figures, Points: calculateCumulativeSpend(figures, dailySums)}, nil
}

// calculateCumulativeSpend spreads the part of the spend that no transaction explains evenly over the elapsed days,
// so that the line always ends at Spent.
func calculateCumulativeSpend(figures Figures, dailySums []Point) []Point {
	unexplained := figures.Spent
	for _, dailySum := range dailySums {
		unexplained = unexplained.Sub(dailySum.Amount)
	}
	year := figures.Year
	points := []Point{{Date: year.Start}}
	var explained money.Amount
	for _, dailySum := range dailySums {
		explained = explained.Add(dailySum.Amount)
		if dayCount := dailySum.Date.DaysSince(year.Start); dayCount < year.ElapsedDays {
			points = append(points, Point{Date: dailySum.Date, Amount: explained.Add(unexplained.MulRatio(dayCount, year.ElapsedDays))})
		}
	}
	return append(points, Point{Date: year.Start.AddDays(year.ElapsedDays), Amount: figures.Spent})
}
