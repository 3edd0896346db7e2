package apitest

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
)

// GenerateJPEG returns a small image of noise, which differs on each call.
func GenerateJPEG(t testing.TB) []byte {
	noise := image.NewGray(image.Rect(0, 0, 16, 16))
	_, _ = rand.Read(noise.Pix)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, noise, nil))
	return encoded.Bytes()
}

// GeneratePDF returns a file with the header and the trailer of a PDF around text.
func GeneratePDF(text string) []byte { return []byte("%PDF-1.7\n% " + text + "\n%%EOF\n") }

// EncodeForm returns a multipart form of fields, and content as the field "file".
func EncodeForm(t testing.TB, fields map[string]string, fileName string, content []byte) (contentType string, body []byte) {
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), encoded.Bytes()
}

// UploadImage uploads a JPEG without reading it, and returns its image_key.
func (c *Client) UploadImage(content []byte) string {
	c.t.Helper()
	return Decode[api.Upload](c.PostFile("/media?ocr=false", nil, "receipt.jpg", content), http.StatusCreated).ImageKey
}

// ListMediaFiles returns the paths of the files in the media directory.
func (s *Server) ListMediaFiles() []string {
	paths, err := filepath.Glob(filepath.Join(s.MediaDir, "*", "*"))
	require.NoError(s.T, err)
	return paths
}

// BlockMediaDirectory makes every write fail until restore is called.
// It puts a file in the directory's path, because permissions do not stop root.
func (s *Server) BlockMediaDirectory() (restore func()) {
	backupPath := filepath.Join(s.T.TempDir(), "media")
	require.NoError(s.T, os.Rename(s.MediaDir, backupPath))
	require.NoError(s.T, os.WriteFile(s.MediaDir, nil, 0o600))
	return func() {
		require.NoError(s.T, os.Remove(s.MediaDir))
		require.NoError(s.T, os.Rename(backupPath, s.MediaDir))
	}
}
