package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
)

// UploadMedia implements POST /media.
func (h *Handlers) UploadMedia(c *gin.Context, params api.UploadMediaParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	file, ok := openFormFile(c)
	if !ok {
		return
	}
	defer file.Close()
	image, err := io.ReadAll(file)
	if abortOnError(c, err) {
		return
	}
	upload, err := h.Claims.CreateUpload(c.Request.Context(), scope, image, params.OCR == nil || *params.OCR)
	if !abortOnError(c, err) {
		c.JSON(http.StatusCreated, api.Upload{
			ImageKey: upload.ImageKey, OCRAmount: upload.OCRAmount, OCRDate: upload.OCRDate, SuggestedCategoryID: upload.SuggestedCategoryID,
		})
	}
}

// CreateClaim implements POST /claims.
func (h *Handlers) CreateClaim(c *gin.Context) {
	body, ok := bindJSON[api.NewClaim](c)
	if !ok {
		return
	}
	detail, isCreated, err := h.Claims.Create(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), claim.CreateInput{
		ID: body.ID, CategoryID: body.CategoryID, ImageKey: body.ImageKey, Amount: body.Amount, ReceiptDate: body.ReceiptDate,
	})
	if !abortOnError(c, err) {
		c.JSON(getCreationStatus(isCreated), toClaimDetailReply(detail))
	}
}

// ListClaims implements GET /claims.
func (h *Handlers) ListClaims(c *gin.Context, params api.ListClaimsParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	page, err := h.Claims.List(c.Request.Context(), scope, getValueOrZero(params.State), newPageRequest(params.Cursor, params.Limit))
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.ClaimList{Items: mapItems(page.Items, toClaimReply), NextCursor: page.NextCursor})
	}
}

// ListDuplicates implements GET /claims/duplicates.
func (h *Handlers) ListDuplicates(c *gin.Context, params api.ListDuplicatesParams) {
	scope, ok := h.findLease(c, params.LeaseID)
	if !ok {
		return
	}
	draft := claim.Draft{ImageKey: params.ImageKey, Amount: params.Amount, ReceiptDate: params.ReceiptDate}
	duplicates, err := h.Claims.ListDuplicates(c.Request.Context(), scope, draft)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, api.DuplicateList{Items: mapItems(duplicates, toDuplicateReply)})
	}
}

// GetClaim implements GET /claims/{id}.
func (h *Handlers) GetClaim(c *gin.Context, id api.ID) {
	detail, err := h.Claims.Get(c.Request.Context(), getDriver(c).ID, id)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toClaimDetailReply(detail))
	}
}

// GetClaimImage implements GET /claims/{id}/image.
func (h *Handlers) GetClaimImage(c *gin.Context, id api.ID) {
	file, err := h.Claims.OpenImage(c.Request.Context(), getDriver(c).ID, id)
	if !abortOnError(c, err) {
		sendFile(c, file, "image/jpeg")
	}
}

// WithdrawClaim implements POST /claims/{id}/withdraw.
func (h *Handlers) WithdrawClaim(c *gin.Context, id api.ID) {
	detail, err := h.Claims.Withdraw(c.Request.Context(), h.getViewer(c), getDriver(c).Actor(), id)
	if !abortOnError(c, err) {
		c.JSON(http.StatusOK, toClaimDetailReply(detail))
	}
}

func toClaimFields(stored model.Claim) api.ClaimFields {
	return api.ClaimFields{
		ID:          stored.ID,
		Kind:        stored.Kind,
		ImageKey:    stored.ImageKey,
		Amount:      stored.Amount,
		ReceiptDate: stored.ReceiptDate,
		OCRAmount:   stored.OCRAmount,
		OCRDate:     stored.OCRDate,
		State:       stored.State,
		Reason:      stored.Reason,
		PaidOn:      stored.PaidOn,
		StartKm:     stored.StartKm,
		EndKm:       stored.EndKm,
		DistanceKm:  stored.DistanceKm(),
		CreatedAt:   stored.CreatedAt,
		UpdatedAt:   stored.UpdatedAt,
	}
}

func toClaimReply(row claim.Row) api.Claim {
	return api.Claim{ClaimFields: toClaimFields(row.Claim), LeaseID: row.LeaseID, CategoryID: row.CategoryID, CategoryName: row.CategoryName}
}

func toClaimDetailReply(detail claim.Detail) api.ClaimDetail {
	events := mapItems(detail.Events, func(event model.ClaimEvent) api.ClaimEvent {
		return api.ClaimEvent{State: event.State, At: event.At}
	})
	return api.ClaimDetail{Claim: toClaimReply(detail.Row), Events: events}
}

func toDuplicateReply(duplicate claim.Duplicate) api.Duplicate {
	return api.Duplicate{
		Kind: string(duplicate.Kind), Amount: duplicate.Amount, Date: duplicate.Date, CategoryName: duplicate.CategoryName, ClaimID: duplicate.ClaimID,
	}
}
