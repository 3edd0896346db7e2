package console

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

const claimsPath = basePath + "/claims"

var claimStates = []model.ClaimState{
	model.ClaimSubmitted, model.ClaimApproved, model.ClaimReimbursed, model.ClaimRejected, model.ClaimWithdrawn,
}

// claimQueue is a page of the claims that the URL's filters select.
type claimQueue struct {
	paging.Page[claim.ProviderRow]
	queuePosition
	Selection leaseSelection
	Filter    claim.Filter
}

type claimReview struct {
	claim.Review
	account
	Checks []check
}

// IsUndecided reports whether staff can approve or reject the claim.
func (c claimReview) IsUndecided() bool { return c.State == model.ClaimSubmitted }

type claimsPage struct {
	Queue  claimQueue
	Review *claimReview
}

func (r *request) loadClaimQueue() (queue claimQueue, err error) {
	if queue.Selection, err = r.findLeaseSelection(); err != nil {
		return queue, err
	}
	queue.Filter = claim.Filter{
		State:        getStateFilter(r, claimStates),
		CategoryName: r.query.Get("category"),
		LeaseIDs:     queue.Selection.LeaseIDs,
	}
	listClaims := r.Claims.ListQueue
	if queue.IsHistory() {
		listClaims = r.Claims.ListHistory
	}
	if queue.Page, err = listClaims(r.ctx, r.provider.ID, queue.Filter, r.getPage()); err != nil {
		return queue, err
	}
	claimIDs := make([]uuid.UUID, len(queue.Items))
	for index, row := range queue.Items {
		claimIDs[index] = row.ID
	}
	queue.queuePosition = r.findQueuePosition("claim", claimIDs)
	return queue, nil
}

// IsHistory reports whether the claims are settled, and so listed newest first.
func (q claimQueue) IsHistory() bool {
	return !slices.Contains(model.PendingClaimStates, q.Filter.State)
}

// IsAllSubmitted reports whether the queue is the one that the sidebar counts.
func (q claimQueue) IsAllSubmitted() bool {
	return q.Filter.State == model.ClaimSubmitted && q.Filter.CategoryName == "" && q.Filter.LeaseIDs == nil
}

// StateOptions lists the choices of the state filter.
func (claimQueue) StateOptions() []option { return listStateOptions(claimStates) }

// CategoryOptions lists the categories on this page. Each lease names its own, so there is no provider-wide list.
func (q claimQueue) CategoryOptions() []option {
	names := map[string]bool{"": true, q.Filter.CategoryName: true}
	for _, row := range q.Items {
		names[row.CategoryName] = true
	}
	var options []option
	for _, name := range slices.Sorted(maps.Keys(names)) {
		options = append(options, option{Value: name, Label: cmp.Or(name, "All categories")})
	}
	return options
}

func showClaims(r *request) (err error) {
	var page claimsPage
	if page.Queue, err = r.loadClaimQueue(); err != nil {
		return err
	}
	if page.Queue.OpenID != nil {
		if page.Review, err = r.loadClaimReview(*page.Queue.OpenID); err != nil {
			return err
		}
	}
	return r.renderPage("claims", page)
}

func (r *request) loadClaimReview(claimID uuid.UUID) (*claimReview, error) {
	review, err := r.Claims.GetForReview(r.ctx, r.provider.ID, claimID)
	if err != nil {
		return nil, err
	}
	leaseAccount, err := r.loadAccount(review.LeaseID, review.CategoryID)
	if err != nil {
		return nil, err
	}
	return &claimReview{Review: review, account: leaseAccount, Checks: listClaimChecks(review.ProviderRow, leaseAccount)}, nil
}

func sendClaimImage(r *request) error {
	image, err := r.Claims.OpenImageForProvider(r.ctx, r.provider.ID, r.getID("claim"))
	if err != nil {
		return err
	}
	return r.sendFile(image, "image/jpeg")
}

func decideClaim(r *request) error {
	// The queue is read first, while this claim still has its position in it.
	queue, err := r.loadClaimQueue()
	if err != nil {
		return err
	}
	decision := claim.Decision{State: model.ClaimState(r.form.Get("state")), Reason: r.getReason()}
	row, err := r.Claims.Decide(r.ctx, r.provider, r.staff.Actor(), r.getID("claim"), decision)
	if apperror.HasCode(err, "claim_state_conflict") {
		err = newAlreadyDecidedError("claim", string(row.State))
	}
	if err != nil {
		return r.showRefusal(err, showClaims)
	}
	return r.redirectWithNotice(r.buildNextItemURL(claimsPath, queue.queuePosition),
		"%s %s for %s.", formatLabel(row.State), row.Amount.FormatCurrency(), getDriverName(row.Identity))
}
