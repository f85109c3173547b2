package chatmodel_test

import (
	"net/http"
	"strings"
	"testing"

	openai "github.com/sashabaranov/go-openai"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/assistant"
)

var (
	openQuestion   = assistant.AdvisorRequest{Language: "en", Question: "When do I sow wheat?"}
	validTextReply = mockReply{content: `{"text": "In November."}`}
	auditRequest   = assistant.AuditRequest{Language: "hi", OutstandingPaise: 100, LargestDebtor: &assistant.Exposure{Name: "Ramesh 9876543210", AmountPaise: 100}}
)

func askAdvisor(t *testing.T, model mockModel, request assistant.AdvisorRequest) assistant.AdvisorAnswer {
	t.Helper()
	answer, err := model.Advisor.AnswerQuestion(t.Context(), request)
	require.NoError(t, err)
	return answer
}

func runAudit(t *testing.T, model mockModel) assistant.AuditReport {
	t.Helper()
	report, err := model.Auditor.AuditBusiness(t.Context(), auditRequest)
	require.NoError(t, err)
	return report
}

func TestAnOpenQuestionIsAnsweredByTheModel(t *testing.T) {
	assert.Equal(t, "In November.", askAdvisor(t, startMockModel(t, validTextReply), openQuestion).Text)
}

func TestTheRequestNamesTheModelAndAStrictSchema(t *testing.T) {
	model := startMockModel(t, validTextReply)
	askAdvisor(t, model, openQuestion)
	request := model.getRequest(t)
	assert.Equal(t, "test-model", request.Model)
	assert.True(t, request.ResponseFormat.JSONSchema.Strict)
}

func TestAReplyInAMarkdownFenceIsAccepted(t *testing.T) {
	model := startMockModel(t, mockReply{content: "```json\n" + validTextReply.content + "\n```"})
	assert.Equal(t, "In November.", askAdvisor(t, model, openQuestion).Text)
}

func TestABuiltInTopicDoesNotReachTheModel(t *testing.T) {
	model := startMockModel(t, validTextReply)
	askAdvisor(t, model, assistant.AdvisorRequest{Language: "en", Question: "Which rotavator suits 45 hp?"})
	assert.Empty(t, model.requests)
}

func TestAFailedOrInvalidReplyIsReportedAsUnavailable(t *testing.T) {
	for name, reply := range map[string]mockReply{
		"overloaded":  {status: http.StatusServiceUnavailable},
		"truncated":   {content: validTextReply.content, finishReason: openai.FinishReasonLength},
		"filtered":    {content: validTextReply.content, finishReason: openai.FinishReasonContentFilter},
		"refused":     {refusal: "No."},
		"not JSON":    {content: "In November."},
		"wrong shape": {content: `{"answer": "In November."}`},
		"blank":       {content: `{"text": " "}`},
		"too long":    {content: `{"text": "` + strings.Repeat("a", assistant.MaxTextLength+1) + `"}`},
	} {
		_, err := startMockModel(t, reply).Advisor.AnswerQuestion(t.Context(), openQuestion)
		assert.ErrorIs(t, err, assistant.ErrUnavailable, name)
	}
}

func TestTheBodyOfAnHTTPErrorIsNotQuoted(t *testing.T) {
	model := startMockModel(t, mockReply{status: http.StatusBadRequest, content: openQuestion.Question})
	_, err := model.Advisor.AnswerQuestion(t.Context(), openQuestion)
	require.ErrorContains(t, err, "status 400")
	assert.NotContains(t, err.Error(), openQuestion.Question)
}

func TestNoTextOfAnAdvisorRequestCarriesAPhoneNumber(t *testing.T) {
	model := startMockModel(t, validTextReply)
	askAdvisor(t, model, assistant.AdvisorRequest{
		Language:   "en",
		Question:   "Should I call ९८७६५ ४३२१०?",
		Tractors:   []assistant.Tractor{{Name: "Ramesh +919876543210", Horsepower: 45}},
		Implements: []assistant.Implement{{Kind: "plough", Size: "9876543210"}},
		History:    []assistant.ChatTurn{{Question: "98765-43210", Answer: "098765 43210"}},
	})
	assert.NotRegexp(t, "43210|४३२१०", model.getUserMessage(t).Content)
}

func TestTheQuestionStaysOutOfTheSystemMessage(t *testing.T) {
	model := startMockModel(t, validTextReply)
	askAdvisor(t, model, openQuestion)
	assert.NotContains(t, model.getRequest(t).Messages[0].Content, openQuestion.Question)
}

func TestTheAuditGainsTheModelsSummary(t *testing.T) {
	assert.Equal(t, "In November.", runAudit(t, startMockModel(t, validTextReply)).Summary)
}

func TestTheAuditSendsTheModelNoFarmer(t *testing.T) {
	model := startMockModel(t, validTextReply)
	runAudit(t, model)
	assert.NotRegexp(t, "Ramesh|43210", model.getUserMessage(t).Content)
}

func TestTheAuditKeepsItsTipsWhenTheModelFails(t *testing.T) {
	assert.Len(t, runAudit(t, startMockModel(t, mockReply{status: http.StatusTooManyRequests})).Tips, 3)
}
