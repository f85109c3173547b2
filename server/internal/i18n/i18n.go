// Package i18n holds the text that owners read in mails and on the account deletion page.
package i18n

import (
	"embed"
	"encoding/json"
	"fmt"

	"golang.org/x/text/language"

	"halbahi/server/internal/api"
)

// Messages is the content of one file in locales/.
type Messages struct {
	LanguageName        string `json:"languageName"`
	VerificationSubject string `json:"verificationSubject"`
	VerificationBody    string `json:"verificationBody"`
	BackupSubject       string `json:"backupSubject"`
	BackupBody          string `json:"backupBody"`
	DeletionTitle       string `json:"deletionTitle"`
	DeletionWarning     string `json:"deletionWarning"`
	LocalCopyNotice     string `json:"localCopyNotice"`
	PhoneLabel          string `json:"phoneLabel"`
	SendCodeButton      string `json:"sendCodeButton"`
	CodeLabel           string `json:"codeLabel"`
	DeleteButton        string `json:"deleteButton"`
	RestartLink         string `json:"restartLink"`
	AccountDeleted      string `json:"accountDeleted"`
	AccountNotFound     string `json:"accountNotFound"`
	InvalidPhone        string `json:"invalidPhone"`
	IncorrectCode       string `json:"incorrectCode"`
	ExpiredCode         string `json:"expiredCode"`
	TooManyAttempts     string `json:"tooManyAttempts"`
	UnexpectedError     string `json:"unexpectedError"`
}

// Languages lists every api.Language in display order.
var Languages = []api.Language{
	api.LanguageHi, api.LanguageEn, api.LanguageMr, api.LanguageGu, api.LanguagePa,
	api.LanguageBn, api.LanguageTa, api.LanguageTe, api.LanguageKn, api.LanguageEs,
}

//go:embed locales/*.json
var localeFiles embed.FS

var messagesByLanguage = mustLoadMessages()

// GetMessages returns the text in selected.
func GetMessages(selected api.Language) Messages {
	return messagesByLanguage[selected]
}

// MatchLanguage returns the first supported language of an Accept-Language header, or English.
func MatchLanguage(acceptLanguage string) api.Language {
	// A malformed header yields no tags.
	tags, _, _ := language.ParseAcceptLanguage(acceptLanguage)
	for _, tag := range tags {
		base, _ := tag.Base()
		if candidate := api.Language(base.String()); candidate.Valid() {
			return candidate
		}
	}
	return api.LanguageEn
}

func mustLoadMessages() map[api.Language]Messages {
	loaded := map[api.Language]Messages{}
	for _, code := range Languages {
		var messages Messages
		content, err := localeFiles.ReadFile(fmt.Sprintf("locales/%s.json", code))
		if err == nil {
			err = json.Unmarshal(content, &messages)
		}
		if err != nil {
			panic(fmt.Errorf("load locale %s: %w", code, err))
		}
		loaded[code] = messages
	}
	return loaded
}
