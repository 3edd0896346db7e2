package console

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"
)

//go:embed assets
var assetFiles embed.FS

// assetSources lists what is served. The files that a pattern matches are joined in the order of their names.
var assetSources = []struct{ name, contentType, pattern string }{
	{"console.css", "text/css; charset=utf-8", "assets/styles/*.css"},
	{"console.js", "text/javascript; charset=utf-8", "assets/scripts/*.js"},
	{"mark.svg", "image/svg+xml", "assets/mark.svg"},
	{"chevron.svg", "image/svg+xml", "assets/chevron.svg"},
}

type asset struct {
	contentType string
	content     []byte
}

// assets holds the static files. version is a hash of them all, and part of their URLs.
type assets struct {
	byName  map[string]asset
	version string
}

func loadAssets() (assets, error) {
	byName, hash := map[string]asset{}, sha256.New()
	for _, source := range assetSources {
		filePaths, err := fs.Glob(assetFiles, source.pattern)
		if err != nil {
			return assets{}, err
		}
		var joined []byte
		for _, filePath := range filePaths {
			content, err := assetFiles.ReadFile(filePath)
			if err != nil {
				return assets{}, fmt.Errorf("read console asset %s: %w", filePath, err)
			}
			joined = append(joined, content...)
		}
		byName[source.name] = asset{source.contentType, joined}
		hash.Write(joined)
	}
	return assets{byName: byName, version: hex.EncodeToString(hash.Sum(nil)[:6])}, nil
}

// serveFile answers for any version, so that pages keep their styles while instances of two releases run.
func (a assets) serveFile(c *gin.Context) {
	file, ok := a.byName[c.Param("name")]
	if !ok {
		c.Status(http.StatusNotFound)
		return
	}
	if c.Param("version") == a.version {
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
	}
	c.Data(http.StatusOK, file.contentType, file.content)
}
