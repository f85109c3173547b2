package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"slices"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
)

const maxDiscardedBytes = 64 << 20

// bufferBody reads the streamed request body into memory. It runs after authentication, so an anonymous client
// cannot make the server hold a large body.
func bufferBody(maxBytes int) fiber.Handler {
	errTooLarge := NewError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, fmt.Sprintf("body exceeds %d bytes", maxBytes))
	return func(c *fiber.Ctx) error {
		request := c.Request()
		// Fiber would decompress the body without a size limit.
		if len(request.Header.ContentEncoding()) > 0 {
			return NewError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType, "Content-Encoding is not supported")
		}
		if request.Header.ContentLength() > maxBytes {
			return errTooLarge
		}
		if !request.IsBodyStream() {
			return c.Next()
		}
		body, err := io.ReadAll(io.LimitReader(request.BodyStream(), int64(maxBytes)+1))
		if errors.Is(err, os.ErrDeadlineExceeded) {
			return fiber.ErrRequestTimeout
		}
		if err != nil {
			return NewFieldError("body", "transfer is incomplete")
		}
		if len(body) > maxBytes {
			return errTooLarge
		}
		request.SetBodyRaw(body)
		return c.Next()
	}
}

// discardUnreadBody consumes the body of a refused request. Otherwise a client that is still sending would get a
// connection reset in place of the response.
func discardUnreadBody(c *fiber.Ctx) error {
	handlerErr := c.Next()
	if request := c.Request(); request.IsBodyStream() {
		if _, err := io.CopyN(io.Discard, request.BodyStream(), maxDiscardedBytes); !errors.Is(err, io.EOF) {
			c.Response().SetConnectionClose()
		}
	}
	return handlerErr
}

// DecodeJSON decodes the request body, which the Router has already validated against openapi.yaml.
// encoding/json would let unvalidated values in, since it ignores the case of keys and merges repeated ones.
func DecodeJSON[Body any](c *fiber.Ctx) (Body, error) {
	var body Body
	err := json.Unmarshal(c.Request().Body(), &body, jsontext.AllowInvalidUTF8(true))
	if typeError, ok := errors.AsType[*json.SemanticError](err); ok {
		field := strings.Join(slices.Collect(typeError.JSONPointer.Tokens()), ".")
		return body, NewFieldError(field, "value has the wrong type or is out of range")
	}
	if err != nil {
		return body, NewFieldError("body", "JSON is malformed or repeats a key")
	}
	return body, nil
}

// ReadFormFile returns the content of the file in the multipart field named field.
func ReadFormFile(c *fiber.Ctx, field string) ([]byte, error) {
	header, err := c.FormFile(field)
	if err != nil {
		return nil, NewFieldError(field, "multipart file is missing or malformed")
	}
	file, err := header.Open()
	if err != nil {
		return nil, fmt.Errorf("open multipart file %s: %w", field, err)
	}
	defer file.Close()
	return io.ReadAll(file)
}
