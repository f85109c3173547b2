package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":     "postgres://db.example.com/halbahi",
	"TOKEN_SECRET":     "9f2c4e6a8b0d1f3e5a7c9b2d4f6e8a0c",
	"SMS_TEMPLATE":     "{code} is your code",
	"KANNEL_URL":       "http://sms.example.com/cgi-bin/sendsms",
	"KANNEL_USERNAME":  "halbahi",
	"KANNEL_PASSWORD":  "secret",
	"KANNEL_SENDER_ID": "HLBAHI",
}

func loadWithOverrides(overrides map[string]string) (config.Config, error) {
	environment := maps.Clone(requiredVariables)
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestStorageAndMailAreOptional(t *testing.T) {
	settings, err := loadWithOverrides(nil)

	require.NoError(t, err)
	assert.False(t, settings.HasStorage())
	assert.False(t, settings.HasMail())
}

func TestCompleteGroupsEnableStorageAndMail(t *testing.T) {
	settings, err := loadWithOverrides(map[string]string{
		"S3_ENDPOINT": "https://s3.example.com", "S3_BUCKET": "photos", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
		"SMTP_HOST": "mail.example.com", "SMTP_FROM": "backup@example.com",
	})

	require.NoError(t, err)
	assert.True(t, settings.HasStorage())
	assert.True(t, settings.HasMail())
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestWeakSecretIsRefusedWithoutBeingQuoted(t *testing.T) {
	for _, secret := range []string{"9f2c4e6a8b0d", strings.Repeat("changeme", 8)} {
		_, err := loadWithOverrides(map[string]string{"TOKEN_SECRET": secret})

		require.ErrorContains(t, err, "TOKEN_SECRET")
		assert.NotContains(t, err.Error(), secret)
	}
}

func TestErrorNamesAnInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"SMS_TEMPLATE":             "Your code",
		"KANNEL_URL":               "sms.example.com",
		"TRUSTED_PROXIES":          "10.0.0.0/8,proxy",
		"DATABASE_MAX_CONNECTIONS": "0",
	} {
		_, err := loadWithOverrides(map[string]string{name: value})

		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesTheMissingPartOfAnOptionalGroup(t *testing.T) {
	for presentName, missingName := range map[string]string{"S3_BUCKET": "S3_ENDPOINT", "SMTP_HOST": "SMTP_FROM"} {
		_, err := loadWithOverrides(map[string]string{presentName: "value"})

		assert.ErrorContains(t, err, missingName)
	}
}
