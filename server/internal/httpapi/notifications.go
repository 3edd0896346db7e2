package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/notification"
)

// GetPrefs implements GET /prefs.
func (h *Handlers) GetPrefs(c *gin.Context) {
	prefs, err := h.Notifications.GetPrefs(c.Request.Context(), getDriver(c).ID)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.Prefs(prefs))
	}
}

// UpdatePrefs implements PUT /prefs.
func (h *Handlers) UpdatePrefs(c *gin.Context) {
	body, ok := bindJSON[api.PrefsUpdate](c)
	if !ok {
		return
	}
	prefs, err := h.Notifications.UpdatePrefs(c.Request.Context(), getDriver(c).ID, notification.PrefsUpdate(body))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.Prefs(prefs))
	}
}

// RegisterDevice implements POST /devices.
func (h *Handlers) RegisterDevice(c *gin.Context) {
	body, ok := bindJSON[api.Device](c)
	if !ok {
		return
	}
	driver := getDriver(c)
	device := model.DeviceToken{Token: body.Token, DriverID: driver.ID, SessionID: driver.SessionID, Platform: body.Platform}
	if !abortOnError(c, h.Notifications.RegisterDevice(c.Request.Context(), device)) {
		c.Status(http.StatusNoContent)
	}
}

// ListNotifications implements GET /notifications.
func (h *Handlers) ListNotifications(c *gin.Context, params api.ListNotificationsParams) {
	inbox, err := h.Notifications.ListInbox(c.Request.Context(), getDriver(c).ID, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		items := mapItems(inbox.Items, toNotificationReply)
		c.JSON(http.StatusOK, api.NotificationList{Items: items, NextCursor: inbox.NextCursor, UnreadCount: inbox.UnreadCount})
	}
}

// MarkNotificationsRead implements POST /notifications/read.
func (h *Handlers) MarkNotificationsRead(c *gin.Context) {
	body, ok := bindJSON[api.NotificationSelection](c)
	if ok && !abortOnError(c, h.Notifications.MarkRead(c.Request.Context(), getDriver(c).ID, body.Ids)) {
		c.Status(http.StatusNoContent)
	}
}

func toNotificationReply(item model.Notification) api.Notification {
	return api.Notification{
		ID:         item.ID,
		LeaseID:    item.LeaseID,
		Kind:       item.Kind,
		Title:      item.Title,
		Body:       item.Body,
		TargetType: item.TargetType,
		TargetID:   item.TargetID,
		CreatedAt:  item.CreatedAt,
		ReadAt:     item.ReadAt,
	}
}
