package chatmodel_test

import (
	"cmp"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	openai "github.com/sashabaranov/go-openai"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/builtin"
	"halbahi/server/internal/assistant/chatmodel"
)

// mockReply is what the mock answers. The zero status is 200, and the zero finishReason is "stop".
type mockReply struct {
	status       int
	content      string
	refusal      string
	finishReason openai.FinishReason
}

// mockModel is a loopback server for the chat protocol, with the services that call it.
type mockModel struct {
	assistant.Services
	requests chan openai.ChatCompletionRequest
}

func startMockModel(t *testing.T, reply mockReply) mockModel {
	t.Helper()
	requests := make(chan openai.ChatCompletionRequest, 1)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
		var body openai.ChatCompletionRequest
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		requests <- body

		writer.WriteHeader(cmp.Or(reply.status, http.StatusOK))
		assert.NoError(t, json.NewEncoder(writer).Encode(openai.ChatCompletionResponse{Choices: []openai.ChatCompletionChoice{{
			Message:      openai.ChatCompletionMessage{Role: openai.ChatMessageRoleAssistant, Content: reply.content, Refusal: reply.refusal},
			FinishReason: cmp.Or(reply.finishReason, openai.FinishReasonStop),
		}}}))
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	settings := chatmodel.Settings{BaseURL: server.URL + "/v1/", Name: "test-model", APIKey: "test-key"}
	return mockModel{Services: chatmodel.NewServices(settings, builtin.New(builtin.Settings{}), slog.New(slog.DiscardHandler)), requests: requests}
}

func (model mockModel) getRequest(t *testing.T) openai.ChatCompletionRequest {
	t.Helper()
	require.Len(t, model.requests, 1)
	return <-model.requests
}

func (model mockModel) getUserMessage(t *testing.T) openai.ChatCompletionMessage {
	t.Helper()
	return model.getRequest(t).Messages[1]
}
