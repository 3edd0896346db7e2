package console

import (
	"io"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/csvexport"
	"novalane/server/internal/feed"
	"novalane/server/internal/model"
)

const importsPath = basePath + "/imports"

// importKindOptions is in the order in which a new provider imports.
var importKindOptions = []option{
	{string(model.ImportLeases), "Leases", "Drivers, vehicles and terms"},
	{string(model.ImportBalances), "Balances", "What each driver has left"},
	{string(model.ImportBudgets), "Budgets", "Categories and spend so far"},
	{string(model.ImportTransactions), "Transactions", "Card spending and claims"},
}

func showImports(r *request) error {
	imports, err := r.Feed.ListImports(r.ctx, r.provider.ID, r.getPage())
	if err != nil {
		return err
	}
	r.form.setDefaults(map[string]string{"kind": r.query.Get("kind")})
	if feed.ListColumns(model.ImportKind(r.form.Get("kind"))) == nil {
		r.form.Set("kind", string(model.ImportLeases))
	}
	return r.renderPage("imports", gin.H{"Imports": imports, "Kinds": importKindOptions})
}

func sendImportTemplate(r *request) error {
	kind := model.ImportKind(r.gin.Param("kind"))
	if feed.ListColumns(kind) == nil {
		return apperror.NotFound("import kind %q not found", kind)
	}
	r.setDownloadName(string(kind) + "-template.csv")
	r.gin.Header("Content-Type", csvexport.ContentType)
	return feed.WriteTemplate(r.gin.Writer, kind)
}

func previewImport(r *request) error {
	var importID uuid.UUID
	err := r.readFiles(func(fileName string, content io.Reader) (err error) {
		kind := model.ImportKind(r.form.Get("kind"))
		if feed.ListColumns(kind) == nil {
			return apperror.InvalidField("kind", "invalid_value", "import kind %q is unknown", kind)
		}
		importRequest := feed.Request{Provider: r.provider, Actor: r.staff.Actor(), Kind: kind, FileName: fileName, AsOf: r.form.Get("as_of")}
		importID, err = r.Feed.StartPreview(r.ctx, importRequest, content)
		return err
	})
	if err != nil {
		return r.showRefusal(err, showImports)
	}
	return r.redirectTo(buildImportPath(importID))
}

type importPage struct {
	model.Import
	Columns []feed.Column
}

// ChangedRowCount returns the number of rows that SampleChanges is a sample of.
func (p importPage) ChangedRowCount() int { return p.CreatedCount + p.UpdatedCount }

func showImport(r *request) error {
	record, err := r.Feed.GetImport(r.ctx, r.provider.ID, r.getID("import"))
	if err != nil {
		return err
	}
	return r.renderPage("import", importPage{Import: record, Columns: feed.ListColumns(record.Kind)})
}

func confirmImport(r *request) error {
	if err := r.Feed.ConfirmImport(r.ctx, r.provider, r.staff.Actor(), r.getID("import")); err != nil {
		return r.showRefusal(err, showImport)
	}
	return r.redirectTo(buildImportPath(r.getID("import")))
}

func discardImport(r *request) error {
	if err := r.Feed.DiscardImport(r.ctx, r.provider.ID, r.getID("import")); err != nil {
		return r.showRefusal(err, showImport)
	}
	return r.redirectWithNotice(importsPath, "Import discarded. Nothing was changed.")
}

func buildImportPath(importID uuid.UUID) string { return importsPath + "/" + importID.String() }
