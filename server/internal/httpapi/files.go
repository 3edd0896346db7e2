package httpapi

import (
	"errors"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"

	"novalane/server/internal/apperror"
)

// maxFormMemoryBytes holds a photo. A larger file goes to a temporary file, which net/http removes after the reply.
const maxFormMemoryBytes = 4 << 20

// openFormFile parses a multipart body and opens its field "file". When ok is false it has already replied.
func openFormFile(c *gin.Context) (file multipart.File, ok bool) {
	err := c.Request.ParseMultipartForm(maxFormMemoryBytes)
	if err == nil {
		file, _, err = c.Request.FormFile("file")
	}
	if _, isServerFault := errors.AsType[*fs.PathError](err); err != nil && !isServerFault && !apperror.HasCode(err, "too_large") {
		err = apperror.InvalidField("file", codeInvalidRequest, "body is not a multipart form with the field file: %v", err)
	}
	return file, !abortOnError(c, err)
}

// sendFile streams file and closes it.
func sendFile(c *gin.Context, file *os.File, contentType string) {
	defer file.Close()
	info, err := file.Stat()
	if !abortOnError(c, err) {
		c.DataFromReader(http.StatusOK, info.Size(), contentType, file, nil)
	}
}
