package httpapi

import (
	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
)

// minCompressedBytes excludes the responses that fit in one TCP segment together with their headers.
const minCompressedBytes = 1 << 10

var compressBody = fasthttp.CompressHandlerBrotliLevel(func(*fasthttp.RequestCtx) {}, fasthttp.CompressBrotliBestSpeed, fasthttp.CompressBestSpeed)

// compressLargeResponse replaces Fiber's compress middleware, whose minimum size of 200 bytes is not configurable.
func compressLargeResponse(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	// Body would read a stream into memory.
	if response := c.Response(); response.IsBodyStream() || len(response.Body()) >= minCompressedBytes {
		compressBody(c.Context())
	}
	return nil
}
