package i18n_test

import (
	"fmt"
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/api"
	"halbahi/server/internal/i18n"
)

func TestEveryAPILanguageIsListed(t *testing.T) {
	assert.Equal(t, fmt.Sprint(api.GetSpec().Components.Schemas["Language"].Value.Enum), fmt.Sprint(i18n.Languages))
}

func TestEveryMessageIsTranslated(t *testing.T) {
	english := reflect.ValueOf(i18n.GetMessages(api.LanguageEn))
	for _, language := range i18n.Languages {
		for field, message := range reflect.ValueOf(i18n.GetMessages(language)).Fields() {
			assert.NotEmpty(t, message.String(), "%s: %s", language, field.Name)
			isEnglish := message.Equal(english.FieldByIndex(field.Index))
			assert.Equal(t, language == api.LanguageEn, isEnglish, "%s: %s", language, field.Name)
		}
	}
}

func TestEveryVerificationMailHasTheCodePlaceholder(t *testing.T) {
	for _, language := range i18n.Languages {
		assert.Contains(t, i18n.GetMessages(language).VerificationBody, "{code}", language)
	}
}
