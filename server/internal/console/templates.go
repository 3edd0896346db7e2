package console

import (
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"slices"
	"strings"
)

//go:embed templates
var templateFiles embed.FS

var templateFunctions = template.FuncMap{
	"dict":           buildDictionary,
	"listOptions":    listOptions,
	"formatCount":    formatCount,
	"formatDate":     formatDate,
	"formatFileSize": formatFileSize,
	"formatLabel":    formatLabel,
	"formatNumber":   formatNumber,
	"formatQuantity": formatQuantity,
	"formatSentence": formatSentence,
	"formatSigned":   formatSigned,
	"formatValue":    formatValue,
	"getStateTone":   getStateTone,
}

// parsePages returns a template for each file in templates/pages, by the file's name without its extension.
func parsePages() (map[string]*template.Template, error) {
	shared, err := template.New("").Funcs(templateFunctions).ParseFS(templateFiles, "templates/layouts/*.html", "templates/partials/*.html")
	if err != nil {
		return nil, fmt.Errorf("parse console layouts and partials: %w", err)
	}
	filePaths, err := fs.Glob(templateFiles, "templates/pages/*.html")
	if err != nil {
		return nil, err
	}
	pages := make(map[string]*template.Template, len(filePaths))
	for _, filePath := range filePaths {
		page, err := shared.Clone()
		if err == nil {
			page, err = page.ParseFS(templateFiles, filePath)
		}
		if err != nil {
			return nil, fmt.Errorf("parse console page %s: %w", filePath, err)
		}
		pages[strings.TrimSuffix(path.Base(filePath), ".html")] = page
	}
	return pages, nil
}

// buildDictionary turns alternating keys and values into the named arguments of a partial.
func buildDictionary(keysAndValues ...any) map[string]any {
	dictionary := make(map[string]any, len(keysAndValues)/2)
	for pair := range slices.Chunk(keysAndValues, 2) {
		dictionary[pair[0].(string)] = pair[1]
	}
	return dictionary
}

// listOptions turns alternating values and labels into options.
func listOptions(valuesAndLabels ...string) (options []option) {
	for pair := range slices.Chunk(valuesAndLabels, 2) {
		options = append(options, option{Value: pair[0], Label: pair[1]})
	}
	return options
}
