// Package backup emails each subscribed owner a monthly copy of the ledger.
package backup

import (
	"context"
	"fmt"
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/i18n"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/recordsync"
)

// Subscription is a verified address that receives an owner's backup.
type Subscription struct {
	OwnerID    string
	Email      string
	Language   api.Language
	LastSentAt *time.Time
}

// IsDue reports whether no backup was sent after cutoff.
func (s Subscription) IsDue(cutoff time.Time) bool {
	return s.LastSentAt == nil || !s.LastSentAt.After(cutoff)
}

// Store persists subscriptions.
type Store interface {
	// SaveSubscription replaces the owner's subscription.
	SaveSubscription(ctx context.Context, subscription Subscription) error
	FindSubscription(ctx context.Context, ownerID string) (subscription Subscription, isFound bool, err error)
	// ListDueOwnerIDs returns the subscribers who have received no backup after cutoff.
	ListDueOwnerIDs(ctx context.Context, cutoff time.Time) ([]string, error)
	// SetSubscriptionLastSent does nothing if the owner's address is no longer email.
	SetSubscriptionLastSent(ctx context.Context, ownerID, email string, lastSentAt time.Time) error
	DeleteSubscription(ctx context.Context, ownerID string) error
}

// Mail is a plain-text message with an optional JSON attachment.
type Mail struct {
	To             string
	Subject        string
	Body           string
	AttachmentName string
	Attachment     []byte
}

// Mailer sends mail.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}

// Service implements the backup routes and sends the backups.
type Service struct {
	Store   Store
	Records recordsync.Store
	Codes   *otp.Service
	// Mailer is nil when the server has no mail.
	Mailer Mailer
	Now    func() time.Time
}

// IsAvailable reports whether the server has mail.
func (s *Service) IsAvailable() bool {
	return s.Mailer != nil
}

// ListDueOwnerIDs returns the subscribers who have received no backup in the last month.
func (s *Service) ListDueOwnerIDs(ctx context.Context) ([]string, error) {
	if !s.IsAvailable() {
		return nil, nil
	}
	return s.Store.ListDueOwnerIDs(ctx, s.getDueCutoff())
}

// SendDueBackup emails the backup of ownerID if one is due, so a repeated call sends nothing.
func (s *Service) SendDueBackup(ctx context.Context, ownerID string) error {
	subscription, isFound, err := s.Store.FindSubscription(ctx, ownerID)
	if err != nil {
		return fmt.Errorf("find subscription: %w", err)
	}
	if !isFound || !subscription.IsDue(s.getDueCutoff()) || !s.IsAvailable() {
		return nil
	}
	return s.SendBackup(ctx, subscription)
}

// SendBackup emails the current backup to subscription, whether or not it is due.
func (s *Service) SendBackup(ctx context.Context, subscription Subscription) error {
	now := s.Now()
	file, err := buildFile(ctx, s.Records, subscription.OwnerID, now)
	if err != nil {
		return fmt.Errorf("build backup file: %w", err)
	}
	messages := i18n.GetMessages(subscription.Language)
	err = s.Mailer.SendMail(ctx, Mail{
		To:             subscription.Email,
		Subject:        messages.BackupSubject,
		Body:           messages.BackupBody,
		AttachmentName: fmt.Sprintf("halbahi-backup-%s.json", now.UTC().Format(time.DateOnly)),
		Attachment:     file,
	})
	if err != nil {
		return fmt.Errorf("send backup mail: %w", err)
	}
	return s.Store.SetSubscriptionLastSent(ctx, subscription.OwnerID, subscription.Email, now)
}

func (s *Service) getDueCutoff() time.Time {
	return s.Now().AddDate(0, -1, 0)
}
