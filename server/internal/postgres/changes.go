package postgres

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"

	"halbahi/server/internal/recordsync"
)

// changeChannel carries payloads of the form "ownerID writerDeviceID".
const changeChannel = "record_changes"

// PublishChanges implements recordsync.ChangeBus. It is separate from the push's transaction, because NOTIFY takes a
// server-wide lock until its transaction has committed.
func (s *Store) PublishChanges(ctx context.Context, changes []recordsync.Change) error {
	payloads := make([]string, len(changes))
	for index, change := range changes {
		payloads[index] = change.OwnerID + " " + change.WriterDeviceID
	}
	return s.orm.WithContext(ctx).Exec("SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload", changeChannel, newArray(payloads)).Error
}

// ListenForChanges implements recordsync.ChangeBus on a connection outside the pool.
func (s *Store) ListenForChanges(ctx context.Context, onListening func(), onChange func(recordsync.Change)) error {
	connection, err := pgx.ConnectConfig(ctx, s.connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+changeChannel); err != nil {
		return err
	}
	onListening()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		ownerID, writerDeviceID, _ := strings.Cut(notification.Payload, " ")
		onChange(recordsync.Change{OwnerID: ownerID, WriterDeviceID: writerDeviceID})
	}
}
