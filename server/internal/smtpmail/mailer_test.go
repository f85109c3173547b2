package smtpmail_test

import (
	"bytes"
	"context"
	"io"
	"mime"
	"net"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/backup"
	"halbahi/server/internal/smtpmail"
)

var backupMail = backup.Mail{
	To:             "owner@example.com",
	Subject:        "आपका बैकअप",
	Body:           "हिसाब की कॉपी",
	AttachmentName: "backup.json",
	Attachment:     []byte(`{"name":"रमेश"}`),
}

// inboxSession is an SMTP session that requires the password "secret" and has one mailbox.
type inboxSession struct {
	inbox           chan string
	isAuthenticated bool
}

func (s *inboxSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *inboxSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		s.isAuthenticated = password == "secret"
		return nil
	}), nil
}

func (s *inboxSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *inboxSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.inbox <- string(content)
	return err
}

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != backupMail.To {
		return &smtp.SMTPError{Code: 550, Message: recipient + " has no mailbox"}
	}
	return nil
}

func (s *inboxSession) Logout() error { return nil }
func (s *inboxSession) Reset()        {}

func startSMTPServer(t *testing.T) (smtpmail.Mailer, chan string) {
	inbox := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &inboxSession{inbox: inbox}, nil }))
	server.AllowInsecureAuth = true
	listener := testserver.Listen(t)
	testserver.RunInBackground(t, func(ctx context.Context) error {
		context.AfterFunc(ctx, func() { server.Close() })
		return server.Serve(listener)
	})
	return smtpmail.Mailer{Settings: smtpmail.Settings{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		Encryption: smtpmail.EncryptionNone,
		Username:   "halbahi",
		Password:   "secret",
		From:       "Halbahi <backup@example.com>",
	}}, inbox
}

func deliverMail(t *testing.T) *gomail.Msg {
	mailer, inbox := startSMTPServer(t)
	require.NoError(t, mailer.SendMail(t.Context(), backupMail))
	message, err := gomail.EMLToMsgFromString(<-inbox)
	require.NoError(t, err)
	return message
}

func TestAttachmentArrivesUnchanged(t *testing.T) {
	attachment := deliverMail(t).GetAttachments()[0]

	var content bytes.Buffer
	_, err := attachment.Writer(&content)

	require.NoError(t, err)
	assert.Equal(t, backupMail.AttachmentName, attachment.Name)
	assert.Equal(t, backupMail.Attachment, content.Bytes())
}

func TestDevanagariTextArrivesUnchanged(t *testing.T) {
	message := deliverMail(t)

	subject, err := new(mime.WordDecoder).DecodeHeader(message.GetGenHeader(gomail.HeaderSubject)[0])
	require.NoError(t, err)
	body, err := message.GetParts()[0].GetContent()
	require.NoError(t, err)

	assert.Equal(t, []string{backupMail.Subject, backupMail.Body}, []string{subject, string(body)})
}

func TestRefusalByTheServerIsAnError(t *testing.T) {
	mailer, _ := startSMTPServer(t)
	mailer.Settings.Password = "incorrect"

	assert.Error(t, mailer.SendMail(t.Context(), backupMail))
}

func TestErrorForARefusedRecipientOmitsTheAddress(t *testing.T) {
	mailer, _ := startSMTPServer(t)

	err := mailer.SendMail(t.Context(), backup.Mail{To: "unknown@example.com"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "unknown@example.com")
}

func TestEncryptedModeSendsNothingToAPlaintextServer(t *testing.T) {
	mailer, inbox := startSMTPServer(t)

	for _, encryption := range []string{smtpmail.EncryptionSTARTTLS, smtpmail.EncryptionTLS} {
		mailer.Settings.Encryption = encryption
		assert.Error(t, mailer.SendMail(t.Context(), backupMail), encryption)
	}

	assert.Empty(t, inbox)
}
