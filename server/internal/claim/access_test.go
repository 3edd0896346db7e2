package claim_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/model"
	"novalane/server/internal/testsupport/apitest"
)

func TestImageIsServedToDriverAndProvider(t *testing.T) {
	f := newFixture(t)
	photo := apitest.GenerateJPEG(t)
	body := f.buildClaim("82.40", "2027-01-09")
	body.ImageKey = f.Client.UploadImage(photo)
	path := "/claims/" + f.submitClaim(body).ID.String() + "/image"

	require.Equal(t, photo, f.Client.Get(path).Body)
	require.Equal(t, photo, f.Feed.Get("/feed"+path).Body)
}

func TestColleagueCannotReachClaim(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()
	colleague := f.CreateDriver(f.Provider)
	f.CreateLease(colleague)
	client, path := f.SignIn(colleague), "/claims/"+claimID.String()

	client.Get(path).RequireError(http.StatusNotFound, "not_found")
	client.Get(path+"/image").RequireError(http.StatusNotFound, "not_found")
	client.Post(path+"/withdraw", nil).RequireError(http.StatusNotFound, "not_found")
	client.Get("/claims?lease_id="+f.Lease.ID.String()).RequireError(http.StatusNotFound, "not_found")
	require.Equal(t, model.ClaimSubmitted, f.getClaim(claimID).State)
}

func TestOtherProviderCannotReachClaim(t *testing.T) {
	f := newFixture(t)
	claimID := f.createClaim()
	other := addAccount(f.Server)

	other.changeState(claimID, "approved").RequireError(http.StatusNotFound, "not_found")
	other.Feed.Get("/feed/claims/"+claimID.String()+"/image").RequireError(http.StatusNotFound, "not_found")
	require.Empty(t, apitest.Get[api.FeedClaimList](other.Feed, "/feed/claims").Items)
	require.Equal(t, model.ClaimSubmitted, f.getClaim(claimID).State)
}

func TestCreateClaimRefusesImageOfAnotherDriver(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	body.ImageKey = addAccount(f.Server).Client.UploadImage(apitest.GenerateJPEG(t))

	f.Client.Post("/claims", body).RequireError(http.StatusUnprocessableEntity, "unknown_image")
}

func TestCreateClaimRefusesCategoryOfAnotherDriver(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	body.CategoryID = addAccount(f.Server).fuel.ID

	f.Client.Post("/claims", body).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateClaimRefusesIDOfAnotherDriver(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	body.ID = addAccount(f.Server).createClaim()

	f.Client.Post("/claims", body).RequireError(http.StatusNotFound, "not_found")
}

func TestClaimRoutesNeedClaimsFeature(t *testing.T) {
	f := newFixture(t)
	body := f.buildClaim("82.40", "2027-01-09")
	require.NoError(t, f.DB.Model(&f.Provider).Update("features", model.Features{model.FeatureKilometres}).Error)

	f.Client.Get("/claims").RequireError(http.StatusForbidden, "feature_off")
	f.Client.Post("/claims", body).RequireError(http.StatusForbidden, "feature_off")
	f.postMedia(apitest.GenerateJPEG(t)).RequireError(http.StatusForbidden, "feature_off")
}
