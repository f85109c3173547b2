// Package smtpmail sends mail through an SMTP server.
package smtpmail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"halbahi/server/internal/backup"
)

// The values of Settings.Encryption.
const (
	EncryptionSTARTTLS = "starttls"
	EncryptionTLS      = "tls"
	EncryptionNone     = "none"
)

const defaultTimeout = 2 * time.Minute

// Settings selects the server and the sender.
type Settings struct {
	Host       string `env:"HOST"`
	Port       int    `env:"PORT" envDefault:"587"`
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
	// Username is empty for a relay without authentication.
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// Mailer implements backup.Mailer.
type Mailer struct {
	Settings Settings
}

// SendMail sends mail over a new connection.
func (m Mailer) SendMail(ctx context.Context, mail backup.Mail) error {
	message, err := m.buildMessage(mail)
	if err != nil {
		return fmt.Errorf("build message: %w", err)
	}
	// The library applies ctx only to dialling.
	timeout := defaultTimeout
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		timeout = min(timeout, time.Until(deadline))
	}
	client, err := gomail.NewClient(m.Settings.Host, m.buildClientOptions(timeout)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return removeRecipient(client.DialAndSendWithContext(ctx, message))
}

// removeRecipient keeps only the failed step and the reply codes of a refusal. The library's error and the server's
// reply quote the address, which would outlive a deleted account in the log and in the failed job.
func removeRecipient(err error) error {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("%s failed: reply code %d, enhanced status %q", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	}
	return err
}

func (m Mailer) buildMessage(mail backup.Mail) (*gomail.Msg, error) {
	message := gomail.NewMsg()
	if err := message.From(m.Settings.From); err != nil {
		return nil, err
	}
	if err := message.To(mail.To); err != nil {
		return nil, err
	}
	message.Subject(mail.Subject)
	message.SetBodyString(gomail.TypeTextPlain, mail.Body)
	if mail.AttachmentName == "" {
		return message, nil
	}
	return message, message.AttachReader(mail.AttachmentName, bytes.NewReader(mail.Attachment), gomail.WithFileContentType("application/json"))
}

func (m Mailer) buildClientOptions(timeout time.Duration) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(m.Settings.Port), gomail.WithTimeout(timeout)}
	switch m.Settings.Encryption {
	case EncryptionTLS:
		options = append(options, gomail.WithSSL())
	case EncryptionNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if m.Settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthPlain),
			gomail.WithUsername(m.Settings.Username), gomail.WithPassword(m.Settings.Password))
	}
	return options
}
