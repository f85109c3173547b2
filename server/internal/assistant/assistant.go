// Package assistant declares the four operations behind the /ai routes and the values they exchange.
// Package builtin implements them without a language model; package chatmodel adds one.
package assistant

import (
	"context"
	"errors"
)

// Errors that the HTTP layer maps to a status code.
var (
	ErrUnsupportedLanguage = errors.New("unsupported language")
	ErrTextTooLong         = errors.New("text exceeds the length limit")
	ErrImageTooLarge       = errors.New("image exceeds 8 MiB or 40 megapixels")
	ErrUnsupportedImage    = errors.New("file is not a JPEG, PNG or WebP image")
	ErrOCRNotInstalled     = errors.New("scanning requires the tesseract executable, which is not installed on the server")
	ErrUnavailable         = errors.New("assistant is temporarily unavailable")
)

// VoiceParser extracts the fields of a work session from a transcript.
type VoiceParser interface {
	ParseVoice(ctx context.Context, request VoiceRequest) (Session, error)
}

// Scanner extracts the fields of a fuel bill or a job slip from an image.
type Scanner interface {
	ScanDocument(ctx context.Context, request ScanRequest) (ScanResult, error)
}

// Advisor answers a question about the owner's tractors and implements.
type Advisor interface {
	AnswerQuestion(ctx context.Context, request AdvisorRequest) (AdvisorAnswer, error)
}

// Auditor turns the owner's figures into ranked tips.
type Auditor interface {
	AuditBusiness(ctx context.Context, request AuditRequest) (AuditReport, error)
}

// Services holds one implementation per route.
type Services struct {
	VoiceParser VoiceParser
	Scanner     Scanner
	Advisor     Advisor
	Auditor     Auditor
}
