package storetest

import (
	"time"

	"halbahi/server/internal/auth"
	"halbahi/server/internal/otp"
	"halbahi/server/internal/recordsync"
)

func (s *Suite) TestSecondDeviceJoinsTheOwnerOfItsPhone() {
	ownerID, _ := s.createDevice(ownerPhone, baseTime)

	s.Equal(s.ownerID, ownerID)
}

func (s *Suite) TestOwnerIsFoundByPhone() {
	ownerID, isFound, err := s.store.FindOwnerID(s.T().Context(), otherOwnerPhone)

	s.Require().NoError(err)
	s.True(isFound)
	s.Equal(s.otherOwnerID, ownerID)
}

func (s *Suite) TestDevicesAreListedOldestFirst() {
	_, newerDeviceID := s.createDevice(ownerPhone, baseTime.Add(time.Hour))

	devices := s.listDevices(s.ownerID)

	s.Require().Len(devices, 2)
	s.Equal([]string{s.deviceID, newerDeviceID}, []string{devices[0].ID, devices[1].ID})
}

func (s *Suite) TestDeviceIsNotFoundUnderAnotherOwner() {
	_, isFound, err := s.store.FindDevice(s.T().Context(), s.otherOwnerID, s.deviceID)

	s.Require().NoError(err)
	s.False(isFound)
}

func (s *Suite) TestDeviceKeepsItsLastSeenTime() {
	lastSeenAt := baseTime.Add(time.Hour)
	s.Require().NoError(s.store.SetDeviceLastSeen(s.T().Context(), s.ownerID, s.deviceID, lastSeenAt))

	device, _, err := s.store.FindDevice(s.T().Context(), s.ownerID, s.deviceID)

	s.Require().NoError(err)
	s.Equal(lastSeenAt, device.LastSeenAt.UTC())
}

func (s *Suite) TestDeviceIsDeletedOnlyByItsOwner() {
	s.Require().NoError(s.store.DeleteDevice(s.T().Context(), s.otherOwnerID, s.deviceID))
	s.Len(s.listDevices(s.ownerID), 1)

	s.Require().NoError(s.store.DeleteDevice(s.T().Context(), s.ownerID, s.deviceID))
	s.Empty(s.listDevices(s.ownerID))
}

func (s *Suite) TestDeletedAccountLeavesNoData() {
	s.writeRecords(s.ownerID, newRecord(1))
	s.saveSubscription(s.ownerID, ownerEmail)
	s.saveChallenge(ownerPhone, otp.Challenge{AttemptCount: 3})
	s.incrementCounter(s.ownerID, baseTime)

	s.Require().NoError(s.store.DeleteAccount(s.T().Context(), s.ownerID))

	s.Empty(s.listDevices(s.ownerID))
	_, err := s.store.ReadPage(s.T().Context(), s.ownerID, time.Time{}, 1)
	s.ErrorIs(err, recordsync.ErrOwnerNotFound)
	s.Empty(s.listDueOwnerIDs(baseTime))
	s.Zero(s.loadChallenge(ownerPhone).AttemptCount)
	s.Equal(1, s.incrementCounter(s.ownerID, baseTime).RequestCount)
}

func (s *Suite) TestRepeatedDeletionKeepsOtherAccounts() {
	s.writeRecords(s.otherOwnerID, newRecord(1))

	for range 2 {
		s.Require().NoError(s.store.DeleteAccount(s.T().Context(), s.ownerID))
	}

	s.Len(s.listDevices(s.otherOwnerID), 1)
	s.Len(s.listRecords(s.otherOwnerID), 1)
}

func (s *Suite) listDevices(ownerID string) []auth.Device {
	devices, err := s.store.ListDevices(s.T().Context(), ownerID)
	s.Require().NoError(err)
	return devices
}
