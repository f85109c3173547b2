package auth

import (
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v2"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

// RegisterRoutes implements httpapi.RouteGroup.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	router.Handle("requestOtp", s.handleRequestOTP)
	router.Handle("verifyOtp", s.handleVerifyOTP)
	router.Handle("refreshToken", s.handleRefreshToken)
	router.Handle("signOut", s.handleSignOut)
	router.Handle("listDevices", s.handleListDevices)
	router.Handle("revokeDevice", s.handleRevokeDevice)
}

func (s *Service) handleRequestOTP(c *fiber.Ctx) error {
	request, err := httpapi.DecodeJSON[api.OtpRequest](c)
	if err != nil {
		return err
	}
	if err := s.SendCode(c.UserContext(), request.Phone, httpapi.GetClientAddress(c)); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *Service) handleVerifyOTP(c *fiber.Ctx) error {
	request, err := httpapi.DecodeJSON[api.OtpVerification](c)
	if err != nil {
		return err
	}
	phone, err := s.VerifyPhone(c.UserContext(), request.Phone, request.Code, httpapi.GetClientAddress(c))
	if err != nil {
		return err
	}
	var deviceName string
	if request.DeviceName != nil {
		deviceName = *request.DeviceName
	}
	response, err := s.SignInDevice(c.UserContext(), phone, deviceName)
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func (s *Service) handleRefreshToken(c *fiber.Ctx) error {
	token, err := s.issueToken(httpapi.GetIdentity(c))
	if err != nil {
		return err
	}
	return c.JSON(api.RefreshResponse{Token: token})
}

func (s *Service) handleSignOut(c *fiber.Ctx) error {
	return s.revokeDevice(c, httpapi.GetIdentity(c).DeviceID)
}

func (s *Service) handleRevokeDevice(c *fiber.Ctx) error {
	return s.revokeDevice(c, strings.ToLower(c.Params("deviceId")))
}

func (s *Service) revokeDevice(c *fiber.Ctx, deviceID string) error {
	if err := s.Store.DeleteDevice(c.UserContext(), httpapi.GetIdentity(c).OwnerID, deviceID); err != nil {
		return err
	}
	return c.SendStatus(http.StatusNoContent)
}

func (s *Service) handleListDevices(c *fiber.Ctx) error {
	identity := httpapi.GetIdentity(c)
	devices, err := s.Store.ListDevices(c.UserContext(), identity.OwnerID)
	if err != nil {
		return err
	}
	response := api.DeviceList{Devices: make([]api.Device, len(devices))}
	for index, device := range devices {
		response.Devices[index] = api.Device{
			ID:         device.ID,
			Name:       device.Name,
			CreatedAt:  api.FormatTimestamp(device.CreatedAt),
			LastSeenAt: api.FormatTimestamp(device.LastSeenAt),
			IsCurrent:  device.ID == identity.DeviceID,
		}
	}
	return c.JSON(response)
}
