package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/ratelimit"
)

// Error is a failure that the client may see. Any other error from a handler is logged and answered as a bare 500.
type Error struct {
	Status int
	Body   api.APIError
	cause  error
}

// ErrUnauthorized answers a missing, invalid, expired or revoked token.
var ErrUnauthorized = NewError(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "bearer token is missing, invalid, expired or revoked")

// NewError returns an Error. The client receives message, so it must hold no internal text.
func NewError(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Body: api.APIError{Code: code, Message: message}}
}

// NewFieldError returns a 400 invalid_request that names field.
func NewFieldError(field, reason string) *Error {
	fieldError := NewError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, field+": "+reason)
	fieldError.Body.Field = &field
	return fieldError
}

// NewRetryError returns a 429 with a Retry-After header.
func NewRetryError(code api.ErrorCode, message string, retryAfter time.Duration) *Error {
	retryError := NewError(http.StatusTooManyRequests, code, message)
	retryError.Body.RetryAfterSeconds = new(max(1, int(math.Ceil(retryAfter.Seconds()))))
	return retryError
}

// WithCause returns a copy of e that carries cause to the log, and not to the client.
func (e *Error) WithCause(cause error) *Error {
	return &Error{Status: e.Status, Body: e.Body, cause: cause}
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %v", e.Body.Message, e.cause)
	}
	return e.Body.Message
}

func (e *Error) Unwrap() error {
	return e.cause
}

var errorCodesByStatus = map[int]api.ErrorCode{
	http.StatusNotFound:              api.ErrorCodeNotFound,
	http.StatusMethodNotAllowed:      api.ErrorCodeMethodNotAllowed,
	http.StatusRequestTimeout:        api.ErrorCodeTimeout,
	http.StatusRequestEntityTooLarge: api.ErrorCodePayloadTooLarge,
}

// ConvertError returns the Error that the client receives for err.
func ConvertError(err error) *Error {
	if clientError, ok := errors.AsType[*Error](err); ok {
		return clientError
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return NewRetryError(api.ErrorCodeRateLimited, exceeded.Error(), exceeded.RetryAfter)
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < http.StatusInternalServerError {
		code, isKnown := errorCodesByStatus[fiberError.Code]
		if !isKnown {
			code = api.ErrorCodeInvalidRequest
		}
		return NewError(fiberError.Code, code, strings.ToLower(http.StatusText(fiberError.Code)))
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return NewError(http.StatusGatewayTimeout, api.ErrorCodeTimeout, "request timed out")
	}
	return NewError(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal server error")
}

func writeError(c *fiber.Ctx, err error) error {
	clientError := ConvertError(err)
	if seconds := clientError.Body.RetryAfterSeconds; seconds != nil {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*seconds))
	}
	return c.Status(clientError.Status).JSON(clientError.Body)
}
