package console

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/balance"
	"novalane/server/internal/budget"
)

// account is what staff weigh a claim or a budget request against.
type account struct {
	Balance  balance.Figures
	Category budget.Figures
}

func (r *request) loadAccount(leaseID, categoryID uuid.UUID) (account, error) {
	scope, err := r.Leases.FindForProvider(r.ctx, r.provider, leaseID)
	if err != nil {
		return account{}, err
	}
	categories, err := r.Budgets.List(r.ctx, scope)
	if err != nil {
		return account{}, err
	}
	index := slices.IndexFunc(categories, func(figures budget.Figures) bool { return figures.Category.ID == categoryID })
	if index < 0 {
		return account{}, apperror.NotFound("category %s not found", categoryID)
	}
	figures, err := r.Balances.Get(r.ctx, scope)
	return account{Balance: figures, Category: categories[index]}, err
}

// queuePosition is the open item of a queue and its neighbours. An ID that does not apply is nil.
type queuePosition struct{ OpenID, PreviousID, NextID *uuid.UUID }

// findQueuePosition opens the item that the path parameter name gives, or else the first of queueIDs.
func (r *request) findQueuePosition(name string, queueIDs []uuid.UUID) queuePosition {
	getIDAt := func(index int) *uuid.UUID {
		if index < 0 || index >= len(queueIDs) {
			return nil
		}
		return &queueIDs[index]
	}
	if r.gin.Param(name) == "" {
		return queuePosition{OpenID: getIDAt(0), NextID: getIDAt(1)}
	}
	openID := r.getID(name)
	index := slices.Index(queueIDs, openID)
	return queuePosition{OpenID: &openID, PreviousID: getIDAt(index - 1), NextID: getIDAt(index + 1)}
}

// buildNextItemURL returns the URL of the item after the open one, or else of the start of the queue at queuePath.
func (r *request) buildNextItemURL(queuePath string, position queuePosition) string {
	if position.NextID == nil {
		r.query.Del("cursor")
		return buildURL(queuePath, r.query.Values)
	}
	return buildURL(queuePath+"/"+position.NextID.String(), r.query.Values)
}

// getStateFilter returns the query parameter "state", which it sets to the first of states unless it is one of them.
func getStateFilter[State ~string](r *request, states []State) State {
	if !slices.Contains(states, State(r.query.Get("state"))) {
		r.query.Set("state", string(states[0]))
	}
	return State(r.query.Get("state"))
}

func listStateOptions[State ~string](states []State) (options []option) {
	for _, state := range states {
		options = append(options, option{Value: string(state), Label: formatLabel(state)})
	}
	return options
}

// getReason undoes the CRLF line ends of a submitted textarea, so that the length is what the browser counted.
func (r *request) getReason() string { return strings.ReplaceAll(r.form.Get("reason"), "\r\n", "\n") }
