// Package config reads the production settings from the environment. docs/deployment.md lists them.
package config

import (
	"errors"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"halbahi/server/internal/assistant/builtin"
	"halbahi/server/internal/assistant/chatmodel"
	"halbahi/server/internal/kannel"
	"halbahi/server/internal/s3store"
	"halbahi/server/internal/smtpmail"
)

// Config holds every setting of cmd/server.
type Config struct {
	Port                   uint16     `env:"PORT" envDefault:"8080"`
	MetricsAddress         string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	TokenSecret            string     `env:"TOKEN_SECRET"`
	SMSTemplate            string     `env:"SMS_TEMPLATE"`
	AllowedCountryCodes    []int      `env:"ALLOWED_COUNTRY_CODES" envDefault:"91"`

	Kannel kannel.Settings   `envPrefix:"KANNEL_"`
	S3     s3store.Settings  `envPrefix:"S3_"`
	SMTP   smtpmail.Settings `envPrefix:"SMTP_"`

	Assistant builtin.Settings
	Model     chatmodel.Settings `envPrefix:"MODEL_"`
}

// Load parses environment. Its error names every missing or invalid variable, and quotes no secret.
func Load(environment map[string]string) (Config, error) {
	var config Config
	parseErr := env.ParseWithOptions(&config, env.Options{Environment: environment})
	return config, errors.Join(parseErr, config.validate())
}

// HasStorage reports whether any S3 variable without a default is set.
func (c Config) HasStorage() bool {
	return c.S3 != s3store.Settings{Region: c.S3.Region}
}

// HasMail reports whether any SMTP variable without a default is set.
func (c Config) HasMail() bool {
	return c.SMTP != smtpmail.Settings{Port: c.SMTP.Port, Encryption: c.SMTP.Encryption}
}

// HasModel reports whether any MODEL variable is set.
func (c Config) HasModel() bool {
	return c.Model != chatmodel.Settings{}
}
