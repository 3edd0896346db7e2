package console

import (
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/budgetrequest"
	"novalane/server/internal/feed/cell"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/paging"
)

const budgetRequestsPath = basePath + "/budget-requests"

var requestStates = []model.RequestState{model.RequestPending, model.RequestApproved, model.RequestDeclined}

type requestQueue struct {
	paging.Page[budgetrequest.ProviderRow]
	queuePosition
}

// StateOptions lists the choices of the state filter.
func (requestQueue) StateOptions() []option { return listStateOptions(requestStates) }

type requestReview struct {
	budgetrequest.ProviderRow
	account
	CategoryCheck check
}

// IsUndecided reports whether staff can approve or decline the request.
func (r requestReview) IsUndecided() bool { return r.State == model.RequestPending }

type budgetRequestsPage struct {
	Queue  requestQueue
	Review *requestReview
}

func (r *request) loadRequestQueue() (queue requestQueue, err error) {
	state := getStateFilter(r, requestStates)
	listRequests := r.BudgetRequests.ListQueue
	if state != model.RequestPending {
		listRequests = r.BudgetRequests.ListHistory
	}
	if queue.Page, err = listRequests(r.ctx, r.provider.ID, state, r.getPage()); err != nil {
		return queue, err
	}
	requestIDs := make([]uuid.UUID, len(queue.Items))
	for index, row := range queue.Items {
		requestIDs[index] = row.ID
	}
	queue.queuePosition = r.findQueuePosition("request", requestIDs)
	return queue, nil
}

func showBudgetRequests(r *request) (err error) {
	var page budgetRequestsPage
	if page.Queue, err = r.loadRequestQueue(); err != nil {
		return err
	}
	if page.Queue.OpenID != nil {
		if page.Review, err = r.loadRequestReview(*page.Queue.OpenID); err != nil {
			return err
		}
		r.form.setDefaults(map[string]string{
			"next_deduction_amount": page.Review.EstimatedDeduction().String(), "expected_deduction": page.Review.CurrentDeduction.String(),
		})
	}
	return r.renderPage("budget_requests", page)
}

func (r *request) loadRequestReview(requestID uuid.UUID) (*requestReview, error) {
	row, err := r.BudgetRequests.GetForProvider(r.ctx, r.provider.ID, requestID)
	if err != nil {
		return nil, err
	}
	leaseAccount, err := r.loadAccount(row.LeaseID, row.CategoryID)
	if err != nil {
		return nil, err
	}
	return &requestReview{ProviderRow: row, account: leaseAccount, CategoryCheck: checkCategory(leaseAccount.Category)}, nil
}

func decideBudgetRequest(r *request) error {
	// The queue is read first, while this request still has its position in it.
	queue, err := r.loadRequestQueue()
	if err != nil {
		return err
	}
	decision := budgetrequest.Decision{State: model.RequestState(r.form.Get("state"))}
	switch decision.State {
	case model.RequestDeclined:
		decision.Reason = r.getReason()
	case model.RequestApproved:
		deduction, err := parseField(r.form, "next_deduction_amount", cell.ParseAmount)
		if err != nil {
			return r.showRefusal(err, showBudgetRequests)
		}
		decision.NextDeductionAmount = &deduction
		if expected, err := money.Parse(r.form.Get("expected_deduction")); err == nil {
			decision.ExpectedDeduction = &expected
		}
	}
	row, err := r.BudgetRequests.Decide(r.ctx, r.provider, r.staff.Actor(), r.getID("request"), decision)
	if apperror.HasCode(err, "request_state_conflict") {
		err = newAlreadyDecidedError("request", string(row.State))
	}
	if apperror.HasCode(err, "stale_deduction") {
		// An empty form is filled with the new estimate.
		r.form = newForm()
	}
	if err != nil {
		return r.showRefusal(err, showBudgetRequests)
	}
	return r.redirectWithNotice(r.buildNextItemURL(budgetRequestsPath, queue.queuePosition),
		"%s the %s budget change for %s.", formatLabel(row.State), row.CategoryName, getDriverName(row.Identity))
}
