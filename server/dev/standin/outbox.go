package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"halbahi/server/internal/backup"
)

// Message is a recorded SMS or mail.
type Message struct {
	Subject        string `json:"subject,omitempty"`
	Body           string `json:"body"`
	AttachmentName string `json:"attachmentName,omitempty"`
	Attachment     string `json:"attachment,omitempty"`
}

// Outbox implements auth.SMSGateway and backup.Mailer. It prints and records each message, and sends nothing.
type Outbox struct {
	mutex               sync.Mutex
	output              io.Writer
	messagesByRecipient map[string][]Message
}

// NewOutbox returns an Outbox that prints to output.
func NewOutbox(output io.Writer) *Outbox {
	return &Outbox{output: output, messagesByRecipient: map[string][]Message{}}
}

// SendSMS implements auth.SMSGateway.
func (o *Outbox) SendSMS(_ context.Context, phone, text string) error {
	return o.recordMessage("SMS", phone, Message{Body: text})
}

// SendMail implements backup.Mailer.
func (o *Outbox) SendMail(_ context.Context, mail backup.Mail) error {
	return o.recordMessage("Mail", mail.To, Message{
		Subject:        mail.Subject,
		Body:           mail.Body,
		AttachmentName: mail.AttachmentName,
		Attachment:     string(mail.Attachment),
	})
}

// ListMessages returns the messages to a phone number or an email address, oldest first.
func (o *Outbox) ListMessages(recipient string) []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return append([]Message{}, o.messagesByRecipient[recipient]...)
}

func (o *Outbox) recordMessage(kind, recipient string, message Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messagesByRecipient[recipient] = append(o.messagesByRecipient[recipient], message)
	_, err := fmt.Fprintf(o.output, "%s to %s: %s\n", kind, recipient, message.Body)
	return err
}
