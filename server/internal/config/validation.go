package config

import (
	"errors"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/smtpmail"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
	// maxSMSBytes is the limit of Android's SMS Retriever API.
	maxSMSBytes = 140
)

func (c Config) validate() error {
	return errors.Join(
		requireCondition(isStrongSecret(c.TokenSecret), "TOKEN_SECRET must be at least 32 random characters, such as the output of `openssl rand -hex 32`"),
		requireCondition(strings.Contains(c.SMSTemplate, auth.CodePlaceholder), "SMS_TEMPLATE must contain "+auth.CodePlaceholder),
		requireCondition(len(c.SMSTemplate) <= maxSMSBytes, "SMS_TEMPLATE must be at most 140 bytes"),
		requireCondition(isHTTPURL(c.Kannel.URL), "KANNEL_URL must be an http or https URL"),
		requireCondition(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2"),
		requireCondition(!slices.ContainsFunc(c.TrustedProxies, isInvalidProxy), "TRUSTED_PROXIES must be comma-separated IP addresses or CIDR ranges"),
		c.validateStorage(),
		c.validateMail(),
		c.validateModel(),
	)
}

func (c Config) validateStorage() error {
	if !c.HasStorage() {
		return nil
	}
	return errors.Join(
		requireCondition(isHTTPURL(c.S3.Endpoint), "S3_ENDPOINT must be an http or https URL"),
		requireCondition(c.S3.Bucket != "", "S3_BUCKET is required with the other S3 variables"),
		requireCondition(c.S3.AccessKeyID != "", "S3_ACCESS_KEY_ID is required with the other S3 variables"),
		requireCondition(c.S3.SecretAccessKey != "", "S3_SECRET_ACCESS_KEY is required with the other S3 variables"),
	)
}

func (c Config) validateMail() error {
	if !c.HasMail() {
		return nil
	}
	_, fromErr := mail.ParseAddress(c.SMTP.From)
	encryptions := []string{smtpmail.EncryptionSTARTTLS, smtpmail.EncryptionTLS, smtpmail.EncryptionNone}
	return errors.Join(
		requireCondition(c.SMTP.Host != "", "SMTP_HOST is required with the other SMTP variables"),
		requireCondition(fromErr == nil, "SMTP_FROM must be an email address"),
		requireCondition(slices.Contains(encryptions, c.SMTP.Encryption), "SMTP_ENCRYPTION must be starttls, tls or none"),
		requireCondition((c.SMTP.Username == "") == (c.SMTP.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
	)
}

func (c Config) validateModel() error {
	if !c.HasModel() {
		return nil
	}
	return errors.Join(
		requireCondition(isHTTPURL(c.Model.BaseURL), "MODEL_BASE_URL must be an http or https URL"),
		requireCondition(c.Model.Name != "", "MODEL_NAME is required with the other MODEL variables"),
	)
}

func requireCondition(isSatisfied bool, message string) error {
	if isSatisfied {
		return nil
	}
	return errors.New(message)
}

func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretLength && len(distinctBytes) >= minSecretDistinctBytes
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isInvalidProxy(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr != nil && prefixErr != nil
}
