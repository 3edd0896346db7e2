package faults

import (
	"fmt"
	"net"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"novalane/server/api"
	"novalane/server/internal/bootstrap"
	"novalane/server/internal/config"
	"novalane/server/internal/mail"
	"novalane/server/internal/testsupport"
	"novalane/server/internal/testsupport/apitest"
)

func (f *fixture) requireAcknowledged(write request, baseURL string) {
	f.T.Helper()
	answer := write.send(f.T, baseURL)
	require.True(f.T, answer.isAcknowledged(), answer)
}

func TestPushThatHangsUntilInstanceDiesIsSentByAnother(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	claimID := f.CreateClaim(owner.Lease, owner.fuel, "82.40").ID
	f.Stop()
	f.requireAcknowledged(owner.buildClaimDecision(claimID, "approved"), instance.url)
	f.waitUntil("the push is being sent", func() bool { return f.countRows("push_deliveries WHERE attempt_count > 0") == 1 })
	f.requireAcknowledged(owner.buildClaimDecision(claimID, "reimbursed"), instance.url)

	instance.kill()
	f.Server = f.StartSecondInstance()

	f.requireEveryNotificationPushed(owner, 2)
}

func TestPushThatHangsTimesOutAndIsRetried(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	claimID := f.CreateClaim(owner.Lease, owner.fuel, "82.40").ID
	f.Stop()

	f.requireAcknowledged(owner.buildClaimDecision(claimID, "approved"), instance.url)
	f.waitUntil("the retry is scheduled", func() bool {
		return f.countRows("push_deliveries WHERE next_attempt_at = ?", testsupport.DefaultNow.Add(10*time.Second)) == 1
	})

	f.Server = f.StartSecondInstance()
	f.requireEveryNotificationPushed(owner, 1)
}

func TestHangingMailServerBlocksOnlySignInsOfItsInstance(t *testing.T) {
	silentListener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer silentListener.Close()
	require.NoError(t, silentListener.SetDeadline(time.Now().Add(waitTimeout)))
	mailer, err := mail.NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: silentListener.Addr().(*net.TCPAddr).AddrPort().Port(), From: "no-reply@example.com"})
	require.NoError(t, err)
	f := newFixture(t, func(_ *config.Server, adapters *bootstrap.Adapters) { adapters.Mailer = mailer })
	owner, second := f.addAccount(), f.StartSecondInstance()
	claim := owner.buildClaim(t, uuid.New())
	startSignIn := func(server *apitest.Server, index int) apitest.Response {
		return server.NewClient("").Post("/auth/email/start", api.EmailSignInStart{Email: fmt.Sprintf("driver-%d@example.com", index)})
	}

	// More sign-ins hang than the pool has connections.
	const signInCount = testsupport.PoolSize + 2
	statuses := make(chan []int, 1)
	go func() {
		statuses <- apitest.SendConcurrently(signInCount, func(index int) apitest.Response { return startSignIn(f.Server, index) })
	}()
	for range signInCount {
		connection, err := silentListener.Accept()
		require.NoError(t, err)
		defer connection.Close()
	}

	require.Zero(t, f.countRows("pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"))
	f.requireAcknowledged(claim, f.URL)
	require.Equal(t, slices.Repeat([]int{http.StatusServiceUnavailable}, signInCount), <-statuses)
	startSignIn(second, 0).RequireStatus(http.StatusAccepted)
}

func TestUploadRefusedByUnwritableMediaSucceedsOnRetry(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	photo := apitest.GenerateJPEG(t)
	restore := f.BlockMediaDirectory()
	owner.Client.PostFile("/media?ocr=false", nil, "receipt.jpg", photo).RequireError(http.StatusInternalServerError, "internal")

	restore()
	apitest.NewClient(t, instance.url, owner.Client.Token).UploadImage(photo)

	require.Equal(t, 1, f.countRows("uploads"))
	require.Len(t, f.ListMediaFiles(), 1)
}

func TestUnwritableMediaLeavesOtherWritesWorking(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	claimID := uuid.New()
	claim := owner.buildClaim(t, claimID)

	f.BlockMediaDirectory()

	for _, write := range []request{claim, owner.buildClaimDecision(claimID, "approved"), owner.buildReading(1), owner.buildImport(0)} {
		f.requireAcknowledged(write, instance.url)
	}
}

func TestAcknowledgedPhotoOutlivesItsInstance(t *testing.T) {
	f := newFixture(t)
	owner, instance := f.addAccount(), f.startProcess()
	survivorClient, claimID := owner.Client, uuid.New()
	owner.Client = apitest.NewClient(t, instance.url, owner.Client.Token)
	f.requireAcknowledged(owner.buildClaim(t, claimID), instance.url)
	imagePath := "/claims/" + claimID.String() + "/image"
	photo := owner.Client.Get(imagePath).RequireStatus(http.StatusOK).Body

	instance.kill()

	require.Equal(t, photo, survivorClient.Get(imagePath).Body)
}
