package feed

import (
	"io"

	"novalane/server/internal/csvexport"
	"novalane/server/internal/feed/tabular"
	"novalane/server/internal/live"
	"novalane/server/internal/model"
)

// Kinds lists the imports in the order in which they depend on each other.
var Kinds = []model.ImportKind{model.ImportLeases, model.ImportBalances, model.ImportBudgets, model.ImportTransactions}

// importer validates and writes the rows of one kind. It reports a refused row through the row, and a failure as an error.
type importer interface {
	importBatch(rows []*row) error
	// finishFile applies the rules that depend on the whole file.
	finishFile() error
}

type definition struct {
	entityName   string
	columns      []Column
	topics       []live.Topic
	affectsSpend bool
	newImporter  func(*changeSet) importer
}

var definitions = map[model.ImportKind]definition{
	model.ImportLeases: {
		entityName: "lease", columns: leaseColumns, newImporter: newLeaseImporter,
		topics: []live.Topic{live.TopicLease, live.TopicBalance, live.TopicReadings},
	},
	model.ImportBalances: {
		entityName: "balance", columns: balanceColumns, newImporter: newBalanceImporter,
		topics: []live.Topic{live.TopicBalance},
	},
	model.ImportBudgets: {
		entityName: "budget", columns: budgetColumns, newImporter: newBudgetImporter, affectsSpend: true,
		topics: []live.Topic{live.TopicBudgets, live.TopicBalance},
	},
	model.ImportTransactions: {
		entityName: "transaction", columns: transactionColumns, newImporter: newTransactionImporter, affectsSpend: true,
		topics: []live.Topic{live.TopicBudgets, live.TopicBalance},
	},
}

// ListColumns returns the columns of kind, or nil for an unknown kind.
func ListColumns(kind model.ImportKind) []Column { return definitions[kind].columns }

// WriteTemplate writes a CSV file with the header of kind and one example row.
func WriteTemplate(output io.Writer, kind model.ImportKind) error {
	var names, examples []string
	for _, column := range ListColumns(kind) {
		names, examples = append(names, column.Name), append(examples, column.Example)
	}
	return csvexport.Write(output, [][]string{names, examples})
}

func listFileColumns(request Request) []tabular.Column {
	var columns []tabular.Column
	for _, column := range ListColumns(request.Kind) {
		isGivenForFile := column.Name == "as_of" && request.AsOf != ""
		columns = append(columns, tabular.Column{
			Name:       column.Name,
			Aliases:    append([]string{column.Label}, column.aliases...),
			IsRequired: column.IsRequired && !isGivenForFile,
			IsNumber:   column.Type == TypeAmount || column.Type == TypeInteger,
			IsDate:     column.Type == TypeDate || column.Type == TypeInstant,
		})
	}
	return columns
}
