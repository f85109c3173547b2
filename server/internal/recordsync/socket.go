package recordsync

import (
	"context"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

const (
	// pingInterval is below the 60 s idle timeout of common proxies.
	pingInterval       = 50 * time.Second
	pongTimeout        = 2 * pingInterval
	socketWriteTimeout = 10 * time.Second
	maxIncomingBytes   = 128
	// deviceCheckInterval saves a query per notification. A revoked device learns only that something has changed.
	deviceCheckInterval = time.Minute
)

func (s *Service) serveSocket(socket *websocket.Conn) {
	identity := socket.Locals(httpapi.IdentityKey).(httpapi.Identity)
	notifications := s.Hub.subscriptions.add(identity)
	defer s.Hub.subscriptions.remove(identity, notifications)

	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	var reader sync.WaitGroup
	reader.Go(func() {
		defer cancel()
		readUntilClosed(socket)
	})
	s.writeNotifications(ctx, socket, identity, notifications)

	// The library reuses socket after this function returns, so the reader has to stop first.
	// Both calls fail only on a broken connection, which also stops the reader.
	deadline := time.Now().Add(socketWriteTimeout)
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""), deadline)
	_ = socket.NetConn().SetReadDeadline(deadline)
	reader.Wait()
}

// readUntilClosed processes control frames and discards messages, until the peer closes or stops answering pings.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxIncomingBytes)
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
}

// writeNotifications returns when ctx ends, notifications is closed, the device is revoked or a write fails.
func (s *Service) writeNotifications(ctx context.Context, socket *websocket.Conn, identity httpapi.Identity, notifications <-chan struct{}) {
	pings := time.Tick(pingInterval)
	checkedAt := s.Now()
	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case <-pings:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case _, isOpen := <-notifications:
			if !isOpen {
				return
			}
			if now := s.Now(); now.Sub(checkedAt) >= deviceCheckInterval {
				if s.CheckDevice(ctx, identity) != nil {
					return
				}
				checkedAt = now
			}
			err = writeNotification(socket)
		}
	}
}

func writeNotification(socket *websocket.Conn) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(api.ChangeNotification{Type: api.ChangeNotificationTypeChanged})
}
