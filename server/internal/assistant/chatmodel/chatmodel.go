// Package chatmodel adds a self-hosted language model, through the OpenAI-compatible chat protocol, to the
// built-in assistant. The model is asked only for what the built-in assistant cannot do, and its replies are
// validated. When it fails, the built-in answer is returned if there is one.
package chatmodel

import (
	"log/slog"
	"strings"

	openai "github.com/sashabaranov/go-openai"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/builtin"
)

// Settings locates the model. There is no default host.
type Settings struct {
	// BaseURL is the part before /chat/completions.
	BaseURL string `env:"BASE_URL"`
	Name    string `env:"NAME"`
	APIKey  string `env:"API_KEY"`
}

// modelAssistant implements the four interfaces of assistant.Services.
type modelAssistant struct {
	client    *openai.Client
	modelName string
	builtIn   builtin.Assistant
	logger    *slog.Logger
}

// NewServices returns builtIn extended by the model at settings.BaseURL.
func NewServices(settings Settings, builtIn builtin.Assistant, logger *slog.Logger) assistant.Services {
	config := openai.DefaultConfig(settings.APIKey)
	config.BaseURL = strings.TrimSuffix(settings.BaseURL, "/")
	model := &modelAssistant{client: openai.NewClientWithConfig(config), modelName: settings.Name, builtIn: builtIn, logger: logger}
	return assistant.Services{VoiceParser: model, Scanner: model, Advisor: model, Auditor: model}
}
