package storetest

import (
	"time"

	"halbahi/server/internal/api"
	"halbahi/server/internal/backup"
)

const ownerEmail = "owner@example.com"

func (s *Suite) TestNewSubscriptionReplacesTheOldOne() {
	s.saveSubscription(s.ownerID, ownerEmail)
	s.Require().NoError(s.store.SetSubscriptionLastSent(s.T().Context(), s.ownerID, ownerEmail, baseTime))

	expected := s.saveSubscription(s.ownerID, "new@example.com")

	actual, isFound, err := s.store.FindSubscription(s.T().Context(), s.ownerID)
	s.Require().NoError(err)
	s.True(isFound)
	s.Equal(expected, actual)
}

func (s *Suite) TestSubscriptionIsDueUnlessSentAfterTheCutoff() {
	s.saveSubscription(s.ownerID, ownerEmail)
	s.saveSubscription(s.otherOwnerID, ownerEmail)

	s.Require().NoError(s.store.SetSubscriptionLastSent(s.T().Context(), s.ownerID, ownerEmail, baseTime))

	s.ElementsMatch([]string{s.otherOwnerID}, s.listDueOwnerIDs(baseTime.Add(-time.Second)))
	s.ElementsMatch([]string{s.ownerID, s.otherOwnerID}, s.listDueOwnerIDs(baseTime))
}

func (s *Suite) TestBackupToAReplacedAddressLeavesTheSubscriptionDue() {
	s.saveSubscription(s.ownerID, ownerEmail)

	s.Require().NoError(s.store.SetSubscriptionLastSent(s.T().Context(), s.ownerID, "old@example.com", baseTime))

	s.Equal([]string{s.ownerID}, s.listDueOwnerIDs(baseTime.Add(-time.Second)))
}

func (s *Suite) TestDeletedSubscriptionIsNotFound() {
	s.saveSubscription(s.ownerID, ownerEmail)

	s.Require().NoError(s.store.DeleteSubscription(s.T().Context(), s.ownerID))

	_, isFound, err := s.store.FindSubscription(s.T().Context(), s.ownerID)
	s.Require().NoError(err)
	s.False(isFound)
}

func (s *Suite) saveSubscription(ownerID, email string) backup.Subscription {
	subscription := backup.Subscription{OwnerID: ownerID, Email: email, Language: api.LanguageHi}
	s.Require().NoError(s.store.SaveSubscription(s.T().Context(), subscription))
	return subscription
}

func (s *Suite) listDueOwnerIDs(cutoff time.Time) []string {
	ownerIDs, err := s.store.ListDueOwnerIDs(s.T().Context(), cutoff)
	s.Require().NoError(err)
	return ownerIDs
}
