package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/audit"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
)

// ListFeedClaims implements GET /feed/claims.
func (h *Handlers) ListFeedClaims(c *gin.Context, params api.ListFeedClaimsParams) {
	filter := claim.Filter{State: getValueOrZero(params.State), UpdatedSince: params.UpdatedSince}
	page, err := h.Claims.ListUpdated(c.Request.Context(), getProvider(c).ID, filter, newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.FeedClaimList{Items: mapItems(page.Items, toFeedClaimReply), NextCursor: page.NextCursor})
	}
}

// GetFeedClaimImage implements GET /feed/claims/{id}/image.
func (h *Handlers) GetFeedClaimImage(c *gin.Context, id api.ID) {
	file, err := h.Claims.OpenImageForProvider(c.Request.Context(), getProvider(c).ID, id)
	if !abortOnError(c, err) {
		sendFile(c, file, "image/jpeg")
	}
}

// DecideClaim implements POST /feed/claims/{id}/decision.
func (h *Handlers) DecideClaim(c *gin.Context, id api.ID) {
	body, ok := bindJSON[api.ClaimDecision](c)
	if !ok {
		return
	}
	provider := getProvider(c)
	row, err := h.Claims.Decide(c.Request.Context(), provider, audit.NewFeedActor(provider.ID), id, claim.Decision{
		State: model.ClaimState(body.State), Reason: getValueOrZero(body.Reason), PaidOn: body.PaidOn,
	})
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toFeedClaimReply(row))
	}
}

func toFeedClaimReply(row claim.ProviderRow) api.FeedClaim {
	return api.FeedClaim{
		ClaimFields:         toClaimFields(row.Claim),
		LeaseRef:            row.LeaseRef,
		DriverRef:           row.DriverRef,
		Category:            row.CategoryName,
		IsPossibleDuplicate: len(row.Duplicates) > 0,
	}
}
