// Package kannel sends SMS through the HTTP API of Kannel's smsbox.
package kannel

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode"
)

const requestTimeout = 10 * time.Second

// Settings selects the smsbox and the sender.
type Settings struct {
	// URL ends with /cgi-bin/sendsms.
	URL      string `env:"URL,notEmpty"`
	Username string `env:"USERNAME,notEmpty"`
	Password string `env:"PASSWORD,notEmpty"`
	SenderID string `env:"SENDER_ID,notEmpty"`
	// MetaData carries India's DLT ids, such as "?smpp?PE_ID=1&TEMPLATE_ID=2".
	MetaData string `env:"META_DATA"`
}

// Gateway implements auth.SMSGateway.
type Gateway struct {
	settings Settings
	client   *http.Client
}

// NewGateway returns a Gateway for settings.
func NewGateway(settings Settings) *Gateway {
	// A redirect would pass the password and the code to another host in the Referer header.
	refuseRedirect := func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	return &Gateway{settings: settings, client: &http.Client{Timeout: requestTimeout, CheckRedirect: refuseRedirect}}
}

// SendSMS returns once Kannel has accepted or queued the message.
func (g *Gateway) SendSMS(ctx context.Context, phone, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, g.settings.URL, nil)
	if err != nil {
		return fmt.Errorf("build Kannel request: %w", err)
	}
	request.URL.RawQuery = g.buildQuery(phone, text).Encode()

	response, err := g.client.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, which holds the password and the code.
		return fmt.Errorf("send Kannel request: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("unexpected Kannel status %d, expected 202", response.StatusCode)
	}
	return nil
}

func (g *Gateway) buildQuery(phone, text string) url.Values {
	query := url.Values{
		"username": {g.settings.Username},
		"password": {g.settings.Password},
		"from":     {g.settings.SenderID},
		"to":       {phone},
		"text":     {text},
		"charset":  {"UTF-8"},
	}
	if strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		const ucs2Coding = "2"
		query.Set("coding", ucs2Coding)
	}
	if g.settings.MetaData != "" {
		query.Set("meta-data", g.settings.MetaData)
	}
	return query
}
