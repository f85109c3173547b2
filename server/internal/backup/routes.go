package backup

import (
	"net/http"
	"net/mail"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/i18n"
	"halbahi/server/internal/ratelimit"
)

var codeRequestsPerOwner = ratelimit.Rule{Name: "email_code_requests_per_owner", Limit: 10, Window: 6 * time.Hour}

// RegisterRoutes implements httpapi.RouteGroup.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	requireMail := httpapi.RequireFeature("mail", s.IsAvailable())
	router.Handle("getBackupEmail", s.handleGetSubscription)
	router.Handle("deleteBackupEmail", s.handleDeleteSubscription)
	router.Handle("requestBackupEmailCode", requireMail, router.LimitPerOwner(codeRequestsPerOwner), s.handleRequestCode)
	router.Handle("verifyBackupEmailCode", requireMail, s.handleVerifyCode)
}

func (s *Service) handleGetSubscription(c *fiber.Ctx) error {
	subscription, isFound, err := s.Store.FindSubscription(c.UserContext(), httpapi.GetIdentity(c).OwnerID)
	if err != nil {
		return err
	}
	var status api.BackupEmailStatus
	if isFound {
		status.Email = &subscription.Email
	}
	if subscription.LastSentAt != nil {
		status.LastSentAt = new(api.FormatTimestamp(*subscription.LastSentAt))
	}
	return c.JSON(status)
}

func (s *Service) handleDeleteSubscription(c *fiber.Ctx) error {
	if err := s.Store.DeleteSubscription(c.UserContext(), httpapi.GetIdentity(c).OwnerID); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *Service) handleRequestCode(c *fiber.Ctx) error {
	request, err := httpapi.DecodeJSON[api.BackupEmailRequest](c)
	if err != nil {
		return err
	}
	if address, err := mail.ParseAddress(request.Email); err != nil || address.Address != request.Email {
		return httpapi.NewError(http.StatusBadRequest, api.ErrorCodeInvalidEmail, "email must be one address without a display name")
	}
	code, err := s.Codes.IssueCode(c.UserContext(), httpapi.GetIdentity(c).OwnerID, request.Email)
	if err != nil {
		return err
	}
	messages := i18n.GetMessages(request.Language)
	err = s.Mailer.SendMail(c.UserContext(), Mail{
		To:      request.Email,
		Subject: messages.VerificationSubject,
		Body:    strings.ReplaceAll(messages.VerificationBody, "{code}", code),
	})
	if err != nil {
		return httpapi.NewError(http.StatusServiceUnavailable, api.ErrorCodeDeliveryFailed, "mail server did not accept the message").WithCause(err)
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *Service) handleVerifyCode(c *fiber.Ctx) error {
	request, err := httpapi.DecodeJSON[api.BackupEmailVerification](c)
	if err != nil {
		return err
	}
	ownerID := httpapi.GetIdentity(c).OwnerID
	email, err := s.Codes.VerifyCode(c.UserContext(), ownerID, request.Code)
	if err != nil {
		return err
	}
	if err := s.Store.SaveSubscription(c.UserContext(), Subscription{OwnerID: ownerID, Email: email, Language: request.Language}); err != nil {
		return err
	}
	return c.JSON(api.BackupEmailStatus{Email: &email})
}
