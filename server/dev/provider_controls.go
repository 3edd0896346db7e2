package main

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/audit"
	"novalane/server/internal/model"
	"novalane/server/internal/provider"
)

func (controls *controls) createProvider(c *gin.Context) {
	body := struct {
		Name         string         `json:"name"`
		StaffEmail   string         `json:"staff_email"`
		Features     model.Features `json:"features"`
		TimeZone     string         `json:"time_zone"`
		ContactEmail string         `json:"contact_email"`
		ContactPhone string         `json:"contact_phone"`
		ContactURL   string         `json:"contact_url"`
	}{
		Name:       "Example Leasing",
		StaffEmail: "staff-" + uuid.NewString() + "@example.com",
		Features:   append(model.Features{}, model.AllFeatures...),
		TimeZone:   provider.DefaultTimeZone,
	}
	if c.BindJSON(&body) != nil {
		return
	}
	ctx, providers := c.Request.Context(), controls.application.Services.Providers
	input := provider.CreateInput{Name: body.Name, StaffEmail: body.StaffEmail, Features: body.Features, TimeZone: body.TimeZone}
	created, feedKey, err := providers.Create(ctx, input)
	if abortOnError(c, err) {
		return
	}
	initialSettings := provider.GetSettings(created)
	settings := initialSettings
	settings.ContactEmail, settings.ContactPhone, settings.ContactURL = body.ContactEmail, body.ContactPhone, body.ContactURL
	actor := audit.Actor{ProviderID: created.ID, Type: model.ActorStaff, Name: body.StaffEmail}
	if !abortOnError(c, providers.UpdateSettings(ctx, actor, settings, initialSettings.Version())) {
		c.JSON(http.StatusCreated, gin.H{"provider_id": created.ID, "feed_key": feedKey, "staff_email": body.StaffEmail})
	}
}
