// Package auth signs owners in by phone and code, and manages their devices and tokens.
package auth

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/ratelimit"
)

// CodePlaceholder marks the position of the code in Settings.SMSTemplate.
const CodePlaceholder = "{code}"

// defaultRegion applies to a phone number written without a country code.
const defaultRegion = "IN"

// The address limits are generous because many phones share one carrier address.
var (
	requestsPerPhone        = ratelimit.Rule{Name: "otp_requests_per_phone", Limit: 5, Window: 15 * time.Minute}
	dailyRequestsPerPhone   = ratelimit.Rule{Name: "otp_daily_requests_per_phone", Limit: 15, Window: 24 * time.Hour}
	requestsPerAddress      = ratelimit.Rule{Name: "otp_requests_per_address", Limit: 300, Window: time.Hour}
	verificationsPerAddress = ratelimit.Rule{Name: "otp_verifications_per_address", Limit: 1000, Window: time.Hour}
)

// SMSGateway sends text messages. Its errors must not contain text, which holds a code.
type SMSGateway interface {
	SendSMS(ctx context.Context, phone, text string) error
}

// Settings is the operator's configuration of sign-in.
type Settings struct {
	TokenSecret         string
	SMSTemplate         string
	AllowedCountryCodes []int
}

// Service implements sign-in.
type Service struct {
	Settings Settings
	Store    Store
	Codes    *otp.Service
	SMS      SMSGateway
	Limiter  *ratelimit.Limiter
	Now      func() time.Time
}

// SendCode sends a new code to phoneInput by SMS.
func (s *Service) SendCode(ctx context.Context, phoneInput, clientAddress string) error {
	phone, err := s.normalizePhone(phoneInput)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, requestsPerAddress, clientAddress); err != nil {
		return err
	}
	for _, rule := range []ratelimit.Rule{requestsPerPhone, dailyRequestsPerPhone} {
		if err := s.Limiter.CountRequest(ctx, rule, phone); err != nil {
			return err
		}
	}
	code, err := s.Codes.IssueCode(ctx, phone, phone)
	if err != nil {
		return err
	}
	if err := s.SMS.SendSMS(ctx, phone, strings.ReplaceAll(s.Settings.SMSTemplate, CodePlaceholder, code)); err != nil {
		return httpapi.NewError(http.StatusServiceUnavailable, api.ErrorCodeDeliveryFailed, "SMS gateway did not accept the message").WithCause(err)
	}
	return nil
}

// VerifyPhone consumes the code sent to phoneInput, and returns the number in E.164 format.
func (s *Service) VerifyPhone(ctx context.Context, phoneInput, code, clientAddress string) (string, error) {
	phone, err := s.normalizePhone(phoneInput)
	if err != nil {
		return "", err
	}
	if err := s.Limiter.CountRequest(ctx, verificationsPerAddress, clientAddress); err != nil {
		return "", err
	}
	return s.Codes.VerifyCode(ctx, phone, code)
}

// SignInDevice adds a device to the account of verifiedPhone, which it creates if there is none.
func (s *Service) SignInDevice(ctx context.Context, verifiedPhone, deviceName string) (api.SignInResponse, error) {
	now := s.Now()
	device := Device{ID: uuid.NewString(), Name: deviceName, CreatedAt: now, LastSeenAt: now}
	owner, err := s.Store.CreateDevice(ctx, verifiedPhone, device)
	if err != nil {
		return api.SignInResponse{}, fmt.Errorf("create device: %w", err)
	}
	token, err := s.issueToken(httpapi.Identity{OwnerID: owner.ID, DeviceID: device.ID})
	response := api.SignInResponse{Token: token, OwnerID: owner.ID}
	if owner.RestoredAt != nil {
		response.RestoredAt = new(api.FormatTimestamp(*owner.RestoredAt))
	}
	return response, err
}

func (s *Service) normalizePhone(phoneInput string) (string, error) {
	number, err := phonenumbers.Parse(phoneInput, defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", httpapi.NewError(http.StatusBadRequest, api.ErrorCodeInvalidPhone, "phone is not a valid number")
	}
	if countryCode := int(number.GetCountryCode()); !slices.Contains(s.Settings.AllowedCountryCodes, countryCode) {
		return "", httpapi.NewError(http.StatusBadRequest, api.ErrorCodeCountryNotAllowed, fmt.Sprintf("country code %d is not allowed", countryCode))
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
