package account

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/i18n"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

//go:embed page.gohtml
var pageSource string

var pageTemplate = template.Must(template.New("page").Funcs(template.FuncMap{"getMessages": i18n.GetMessages}).Parse(pageSource))

// page is the data of page.gohtml.
type page struct {
	Language    api.Language
	Languages   []api.Language
	Text        i18n.Messages
	Phone       string
	IsCodeStep  bool
	ErrorText   string
	OutcomeText string
}

func newPage(c *fiber.Ctx) page {
	language := api.Language(c.Query("language"))
	if !language.Valid() {
		language = i18n.MatchLanguage(c.Get(fiber.HeaderAcceptLanguage))
	}
	return page{Language: language, Languages: i18n.Languages, Text: i18n.GetMessages(language)}
}

func handleGetPage(c *fiber.Ctx) error {
	return renderPage(c, newPage(c))
}

func (s *Service) handleSubmitForm(c *fiber.Ctx) error {
	form := c.Request().PostArgs()
	next := newPage(c)
	next.Phone = string(form.Peek("phone"))

	var err error
	if form.Has("code") {
		next.IsCodeStep = true
		next.OutcomeText, err = s.deleteVerifiedAccount(c, next.Phone, string(form.Peek("code")), next.Text)
	} else {
		err = s.Auth.SendCode(c.UserContext(), next.Phone, httpapi.GetClientAddress(c))
		next.IsCodeStep = err == nil
	}

	if err != nil {
		clientError := httpapi.ConvertError(err)
		if clientError.Status >= http.StatusInternalServerError {
			s.Logger.Error("submit account deletion form", "error", err)
		}
		c.Status(clientError.Status)
		next.ErrorText = getErrorText(clientError.Body.Code, next.Text)
	}
	return renderPage(c, next)
}

// deleteVerifiedAccount reveals whether phoneInput has an account only after code has been verified.
func (s *Service) deleteVerifiedAccount(c *fiber.Ctx, phoneInput, code string, text i18n.Messages) (outcomeText string, err error) {
	phone, err := s.Auth.VerifyPhone(c.UserContext(), phoneInput, code, httpapi.GetClientAddress(c))
	if err != nil {
		return "", err
	}
	ownerID, isFound, err := s.Store.FindOwnerID(c.UserContext(), phone)
	if err != nil {
		return "", err
	}
	if !isFound {
		return text.AccountNotFound, nil
	}
	if err := s.Store.DeleteAccount(c.UserContext(), ownerID); err != nil {
		return "", err
	}
	return text.AccountDeleted, nil
}

func getErrorText(code api.ErrorCode, text i18n.Messages) string {
	switch code {
	case api.ErrorCodeInvalidPhone, api.ErrorCodeCountryNotAllowed:
		return text.InvalidPhone
	case api.ErrorCodeCodeIncorrect:
		return text.IncorrectCode
	case api.ErrorCodeCodeExpired:
		return text.ExpiredCode
	case api.ErrorCodeCodeLocked, api.ErrorCodeRateLimited:
		return text.TooManyAttempts
	default:
		return text.UnexpectedError
	}
}

func renderPage(c *fiber.Ctx, data page) error {
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	return pageTemplate.Execute(c, data)
}
