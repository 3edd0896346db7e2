package console

import (
	"strings"

	"github.com/gin-gonic/gin"
)

func showFeedKey(r *request) error { return r.renderFeedKey("") }

// rotateFeedKey does not redirect, so that the new key is in one response and in no cookie or URL.
func rotateFeedKey(r *request) error {
	newKey, err := r.Providers.RotateFeedKey(r.ctx, r.staff.Actor(), r.form.Get("version"))
	if err != nil {
		return r.showRefusal(err, showFeedKey)
	}
	return r.renderFeedKey(newKey)
}

func (r *request) renderFeedKey(newKey string) error {
	version, err := r.Providers.GetFeedKeyVersion(r.ctx, r.staff.Actor())
	if err != nil {
		return err
	}
	return r.renderPage("feed_key", gin.H{"NewKey": newKey, "Version": version, "FeedURL": strings.TrimSuffix(r.PublicURL, "/") + "/feed"})
}
