package recordsync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
)

// readWhilePushing pushes from writer until a read on socket returns. One push would race with the subscription.
func readWhilePushing(socket *websocket.Conn, writer *testserver.Client) (message []byte, err error) {
	readDone := make(chan struct{})
	go func() {
		defer close(readDone)
		_, message, err = socket.ReadMessage()
	}()
	for {
		writer.PushRecord(newFarmer("Ramesh"))
		select {
		case <-readDone:
			return message, err
		case <-time.After(100 * time.Millisecond):
		}
	}
}

// requireNotifications reads two, because the first can come from the listener's connection and not from a push.
func requireNotifications(t *testing.T, socket *websocket.Conn, writer *testserver.Client) {
	for range 2 {
		message, err := readWhilePushing(socket, writer)
		require.NoError(t, err)
		require.JSONEq(t, `{"type":"changed"}`, string(message))
	}
}

func TestPushNotifiesADeviceOnAnotherInstance(t *testing.T) {
	server := testserver.Start(t)
	socket := testserver.StartOnDatabase(t, server.DatabaseURL).SignIn(testserver.OwnerPhone).OpenSocket()

	requireNotifications(t, socket, server.SignIn(testserver.OwnerPhone))
}

func TestNotificationsResumeAfterTheListenerConnectionIsTerminated(t *testing.T) {
	server := testserver.Start(t)
	socket := server.SignIn(testserver.OwnerPhone).OpenSocket()

	testserver.WaitUntil(t, func() bool {
		return len(server.QueryColumn(`SELECT pg_terminate_backend(pid)::text FROM pg_stat_activity
			WHERE datname = current_database() AND query LIKE 'LISTEN%'`)) > 0
	})

	requireNotifications(t, socket, server.SignIn(testserver.OwnerPhone))
}

func TestSocketOfARevokedDeviceIsClosedAtItsNextCheck(t *testing.T) {
	server := testserver.Start(t)
	writer, revokedDevice := server.SignIn(testserver.OwnerPhone), server.SignIn(testserver.OwnerPhone)
	socket := revokedDevice.OpenSocket()

	revokedDevice.SendJSON(http.MethodPost, "/auth/sign-out", nil)

	var err error
	for err == nil {
		server.AdvanceClock(time.Minute)
		_, err = readWhilePushing(socket, writer)
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestRequestWithoutAHandshakeIsNotMistakenForAnOutdatedApp(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	client.Get("/sync/changes").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
