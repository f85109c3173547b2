package standin

import (
	"cmp"
	"net"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

// The values of Fault.Drop. Both close the connection without a response.
const (
	// DropRequest does not run the handler.
	DropRequest = "request"
	// DropResponse runs the handler, so its changes are committed.
	DropResponse = "response"
)

// Fault describes how matching requests fail. The delay comes first, and may be the only effect.
type Fault struct {
	// Path is a path prefix. Empty matches every route outside /dev/.
	Path string `json:"path"`
	// Count is the number of requests to affect. Zero affects all until the faults are cleared.
	Count   int    `json:"count"`
	DelayMs int    `json:"delayMs"`
	Status  int    `json:"status"`
	Drop    string `json:"drop"`
}

var errorCodesByStatus = map[int]api.ErrorCode{
	http.StatusUnauthorized:          api.ErrorCodeUnauthorized,
	http.StatusRequestEntityTooLarge: api.ErrorCodePayloadTooLarge,
	http.StatusUpgradeRequired:       api.ErrorCodeUpgradeRequired,
	http.StatusTooManyRequests:       api.ErrorCodeRateLimited,
	http.StatusServiceUnavailable:    api.ErrorCodeServiceUnavailable,
}

// FaultInjector applies to each request the first added fault that matches it.
type FaultInjector struct {
	mutex  sync.Mutex
	faults []Fault
}

// AddFault queues fault, or returns an error that names its invalid field.
func (i *FaultInjector) AddFault(fault Fault) error {
	if fault.Status != 0 && (fault.Status < 400 || fault.Status > 599) {
		return httpapi.NewFieldError("status", "must be 400 to 599")
	}
	if !slices.Contains([]string{"", DropRequest, DropResponse}, fault.Drop) {
		return httpapi.NewFieldError("drop", "must be request or response")
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.faults = append(i.faults, fault)
	return nil
}

// ClearFaults removes every fault.
func (i *FaultInjector) ClearFaults() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.faults = nil
}

// InjectFault is the middleware.
func (i *FaultInjector) InjectFault(c *fiber.Ctx) error {
	if strings.HasPrefix(c.Path(), "/dev/") {
		return c.Next()
	}
	fault := i.takeFault(c.Path())
	time.Sleep(time.Duration(fault.DelayMs) * time.Millisecond)
	switch {
	case fault.Status != 0:
		return httpapi.NewError(fault.Status, cmp.Or(errorCodesByStatus[fault.Status], api.ErrorCodeInternalError), "injected fault")
	case fault.Drop == DropRequest:
		closeWithoutResponse(c)
		return nil
	case fault.Drop == DropResponse:
		defer closeWithoutResponse(c)
	}
	return c.Next()
}

// takeFault returns the zero Fault if none matches path.
func (i *FaultInjector) takeFault(path string) Fault {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	index := slices.IndexFunc(i.faults, func(fault Fault) bool { return strings.HasPrefix(path, fault.Path) })
	if index < 0 {
		return Fault{}
	}
	fault := i.faults[index]
	if fault.Count == 1 {
		i.faults = slices.Delete(i.faults, index, index+1)
	} else if fault.Count > 1 {
		i.faults[index].Count--
	}
	return fault
}

func closeWithoutResponse(c *fiber.Ctx) {
	c.Context().HijackSetNoResponse(true)
	c.Context().Hijack(func(net.Conn) {})
}
