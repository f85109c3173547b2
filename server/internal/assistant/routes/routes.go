// Package routes serves the four /ai operations.
package routes

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/assistant"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/ratelimit"
)

// responseTimeout is below the app's 20 s, so that the app receives a reason instead of timing out.
const responseTimeout = 18 * time.Second

var (
	voiceLimit   = ratelimit.Rule{Name: "ai_voice", Limit: 300, Window: time.Hour}
	scanLimit    = ratelimit.Rule{Name: "ai_scan", Limit: 60, Window: time.Hour}
	advisorLimit = ratelimit.Rule{Name: "ai_advisor", Limit: 120, Window: time.Hour}
	auditLimit   = ratelimit.Rule{Name: "ai_audit", Limit: 60, Window: time.Hour}
)

var errorResponses = []struct {
	cause  error
	status int
	code   api.ErrorCode
}{
	{assistant.ErrUnsupportedLanguage, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{assistant.ErrTextTooLong, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{assistant.ErrImageTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	{assistant.ErrUnsupportedImage, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType},
	{assistant.ErrOCRNotInstalled, http.StatusNotFound, api.ErrorCodeFeatureUnavailable},
	{assistant.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable},
}

// Group is the httpapi.RouteGroup of the assistant.
type Group struct {
	Services assistant.Services
}

// RegisterRoutes implements httpapi.RouteGroup.
func (group Group) RegisterRoutes(router *httpapi.Router) {
	services := group.Services
	router.Handle("parseVoice", router.LimitPerOwner(voiceLimit),
		newHandler(httpapi.DecodeJSON[assistant.VoiceRequest], services.VoiceParser.ParseVoice))
	router.Handle("scanDocument", router.LimitPerOwner(scanLimit),
		newHandler(decodeScanRequest, group.scanDocument))
	router.Handle("askAdvisor", router.LimitPerOwner(advisorLimit),
		newHandler(httpapi.DecodeJSON[assistant.AdvisorRequest], services.Advisor.AnswerQuestion))
	router.Handle("auditBusiness", router.LimitPerOwner(auditLimit),
		newHandler(httpapi.DecodeJSON[assistant.AuditRequest], services.Auditor.AuditBusiness))
}

func newHandler[Request, Response any](
	decodeRequest func(*fiber.Ctx) (Request, error),
	callService func(context.Context, Request) (Response, error),
) fiber.Handler {
	return func(c *fiber.Ctx) error {
		request, err := decodeRequest(c)
		if err != nil {
			return err
		}
		ctx, cancel := context.WithTimeout(c.UserContext(), responseTimeout)
		defer cancel()
		response, err := callService(ctx, request)
		if err != nil {
			return convertError(err)
		}
		return c.JSON(response)
	}
}

// scanResponse has a fuel bill's fields at the top level, and again in fuelBill, where the app reads them.
type scanResponse struct {
	*assistant.FuelBill
	assistant.ScanResult
}

func (group Group) scanDocument(ctx context.Context, request assistant.ScanRequest) (scanResponse, error) {
	result, err := group.Services.Scanner.ScanDocument(ctx, request)
	return scanResponse{FuelBill: result.FuelBill, ScanResult: result}, err
}

func decodeScanRequest(c *fiber.Ctx) (assistant.ScanRequest, error) {
	documentType := assistant.DocumentType(c.FormValue("documentType"))
	if documentType != assistant.DocumentFuelBill && documentType != assistant.DocumentJobSlip {
		return assistant.ScanRequest{}, httpapi.NewFieldError("documentType", "must be fuel_bill or job_slip")
	}
	language := c.FormValue("language", string(api.LanguageEn))
	if !api.Language(language).Valid() {
		return assistant.ScanRequest{}, httpapi.NewFieldError("language", "is not a supported language code")
	}
	image, err := httpapi.ReadFormFile(c, "image")
	return assistant.ScanRequest{Image: image, DocumentType: documentType, Language: language}, err
}

// convertError sends the client only the sentinel's text; the details go to the log.
func convertError(err error) error {
	for _, response := range errorResponses {
		if errors.Is(err, response.cause) {
			return httpapi.NewError(response.status, response.code, response.cause.Error()).WithCause(err)
		}
	}
	return err
}
