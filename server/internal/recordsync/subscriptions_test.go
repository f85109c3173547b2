package recordsync

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/httpapi"
)

var subscriber = httpapi.Identity{OwnerID: "owner", DeviceID: "subscriber"}

func TestChangeReachesOnlyTheOtherDevicesOfItsOwner(t *testing.T) {
	subscriptions := newSubscriptionSet()
	otherDevice := subscriptions.add(subscriber)
	writer := subscriptions.add(httpapi.Identity{OwnerID: "owner", DeviceID: "writer"})
	otherOwner := subscriptions.add(httpapi.Identity{OwnerID: "other", DeviceID: "other"})

	subscriptions.notifyOtherDevices(Change{OwnerID: "owner", WriterDeviceID: "writer"})

	assert.Equal(t, []int{1, 0, 0}, []int{len(otherDevice), len(writer), len(otherOwner)})
}

func TestUnreadNotificationsCoalesce(t *testing.T) {
	subscriptions := newSubscriptionSet()
	notifications := subscriptions.add(subscriber)

	subscriptions.notifyAll()
	subscriptions.notifyAll()

	assert.Len(t, notifications, 1)
}

func TestNewSubscriptionOfADeviceClosesItsPreviousOne(t *testing.T) {
	subscriptions := newSubscriptionSet()
	previous := subscriptions.add(subscriber)

	subscriptions.add(subscriber)

	_, isOpen := <-previous
	assert.False(t, isOpen)
}

func TestRemovingAReplacedSubscriptionKeepsItsReplacement(t *testing.T) {
	subscriptions := newSubscriptionSet()
	previous, replacement := subscriptions.add(subscriber), subscriptions.add(subscriber)

	subscriptions.remove(subscriber, previous)
	subscriptions.notifyAll()

	assert.Len(t, replacement, 1)
}
