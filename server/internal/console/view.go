package console

import (
	"maps"
	"time"

	"novalane/server/internal/auth"
	"novalane/server/internal/civildate"
)

// view is the root value of every page template. Data belongs to the page.
type view struct {
	Data      any
	Staff     *auth.Staff
	Form      *form
	Query     *form
	Notice    *notice
	Counts    workCounts
	Path      string
	AssetPath string
	now       time.Time
}

func (r *request) newViewWithoutCounts(data any) view {
	return view{
		Data: data, Staff: r.staff, Form: r.form, Query: r.query, Notice: r.consumeNotice(),
		Path: r.gin.Request.URL.Path, AssetPath: basePath + "/assets/" + r.assets.version, now: r.Clock.Now(),
	}
}

func (r *request) newView(data any) (pageView view, err error) {
	pageView = r.newViewWithoutCounts(data)
	if r.staff != nil {
		pageView.Counts, err = r.countWork()
	}
	return pageView, err
}

// KeepQuery returns path with the filters and the page of the current URL.
func (v view) KeepQuery(path string) string { return buildURL(path, v.Query.Values) }

type pageLinks struct{ FirstURL, NextURL string }

// GetPageLinks returns the links to other pages of the list at path. A link that does not apply is empty.
func (v view) GetPageLinks(path string, nextCursor *string) pageLinks {
	var links pageLinks
	query := maps.Clone(v.Query.Values)
	if query.Has("cursor") {
		query.Del("cursor")
		links.FirstURL = buildURL(path, query)
	}
	if nextCursor != nil {
		query.Set("cursor", *nextCursor)
		links.NextURL = buildURL(path, query)
	}
	return links
}

// Today returns the date in the provider's time zone.
func (v view) Today() civildate.Date { return v.Staff.Provider.DateOf(v.now) }

// FormatDay returns the date of instant in the provider's time zone.
func (v view) FormatDay(instant time.Time) string {
	return formatDate(v.Staff.Provider.DateOf(instant))
}

// FormatTime returns the time of day of instant in the provider's time zone.
func (v view) FormatTime(instant time.Time) string {
	return instant.In(v.Staff.Provider.Location()).Format(timeLayout)
}

// FormatInstant returns the date and time of instant in the provider's time zone.
func (v view) FormatInstant(instant time.Time) string {
	return v.FormatDay(instant) + ", " + v.FormatTime(instant)
}

// FormatAge returns how long ago instant was, such as "6 hours ago".
func (v view) FormatAge(instant time.Time) string { return formatAge(v.now.Sub(instant)) }
