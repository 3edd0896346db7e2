package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"novalane/server/api"
	"novalane/server/internal/apperror"
)

// abortWithError replies with err. An error that is not an apperror.Error is logged and hidden from the client.
func abortWithError(c *gin.Context, err error) {
	appError, ok := apperror.From(err)
	if !ok {
		AbortWithInternalError(c, err)
		return
	}
	body := api.ErrorBody{Code: appError.Code, Message: appError.Message, FieldErrors: appError.FieldErrors}
	if body.FieldErrors == nil {
		body.FieldErrors = map[string]string{}
	}
	if appError.Status == http.StatusRequestEntityTooLarge {
		// To keep the connection open, net/http would wait for more of the request body before it sends the reply.
		c.Header("Connection", "close")
	}
	c.AbortWithStatusJSON(appError.Status, body)
}

// AbortWithInternalError logs err and replies with status 500.
func AbortWithInternalError(c *gin.Context, err error) {
	_ = c.Error(err)
	abortWithError(c, apperror.New(http.StatusInternalServerError, "internal", "internal server error"))
}

// abortOnError replies with err unless it is nil, and reports whether it replied.
func abortOnError(c *gin.Context, err error) bool {
	if err != nil {
		abortWithError(c, err)
	}
	return err != nil
}

// mapItems converts each item. The result is never nil, so it encodes as a JSON array.
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// toNullableString returns nil for the empty string.
func toNullableString[Text ~string](text Text) *string {
	if text == "" {
		return nil
	}
	return new(string(text))
}

// getCreationStatus returns 201 for a new row, and 200 for one that already existed.
func getCreationStatus(isCreated bool) int {
	if isCreated {
		return http.StatusCreated
	}
	return http.StatusOK
}
