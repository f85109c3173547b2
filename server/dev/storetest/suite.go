// Package storetest is the contract that every app.Store must pass.
package storetest

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/suite"

	"halbahi/server/internal/app"
	"halbahi/server/internal/auth"
)

const (
	ownerPhone      = "+919876543210"
	otherOwnerPhone = "+919876543211"
	goroutineCount  = 20
)

var baseTime = time.Date(2026, time.June, 15, 8, 30, 0, 0, time.UTC)

// Suite runs with suite.Run. NewStore returns an empty store for each test.
type Suite struct {
	suite.Suite
	NewStore func(t *testing.T) app.Store

	store        app.Store
	ownerID      string
	deviceID     string
	otherOwnerID string
}

// SetupTest creates two owners with one device each.
func (s *Suite) SetupTest() {
	s.store = s.NewStore(s.T())
	s.ownerID, s.deviceID = s.createDevice(ownerPhone, baseTime)
	s.otherOwnerID, _ = s.createDevice(otherOwnerPhone, baseTime)
}

func (s *Suite) createDevice(phone string, createdAt time.Time) (ownerID, deviceID string) {
	device := auth.Device{ID: uuid.NewString(), Name: "Redmi 9", CreatedAt: createdAt, LastSeenAt: createdAt}
	owner, err := s.store.CreateDevice(s.T().Context(), phone, device)
	s.Require().NoError(err)
	return owner.ID, device.ID
}

func runConcurrently(run func()) {
	var group sync.WaitGroup
	for range goroutineCount {
		group.Go(run)
	}
	group.Wait()
}
