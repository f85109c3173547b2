package recordsync

import (
	"sync"

	"halbahi/server/internal/httpapi"
)

// subscriptionSet holds one notification channel per connected device, by owner id and device id.
type subscriptionSet struct {
	mutex           sync.Mutex
	channelsByOwner map[string]map[string]chan struct{}
}

func newSubscriptionSet() *subscriptionSet {
	return &subscriptionSet{channelsByOwner: map[string]map[string]chan struct{}{}}
}

// add closes the device's previous channel, which bounds the sockets that one token can hold open.
func (s *subscriptionSet) add(identity httpapi.Identity) <-chan struct{} {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	channels := s.channelsByOwner[identity.OwnerID]
	if channels == nil {
		channels = map[string]chan struct{}{}
		s.channelsByOwner[identity.OwnerID] = channels
	}
	if previous, isSubscribed := channels[identity.DeviceID]; isSubscribed {
		close(previous)
	}
	channels[identity.DeviceID] = make(chan struct{}, 1)
	return channels[identity.DeviceID]
}

func (s *subscriptionSet) remove(identity httpapi.Identity, channel <-chan struct{}) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	channels := s.channelsByOwner[identity.OwnerID]
	if channels[identity.DeviceID] == channel {
		delete(channels, identity.DeviceID)
	}
	if len(channels) == 0 {
		delete(s.channelsByOwner, identity.OwnerID)
	}
}

func (s *subscriptionSet) removeAll() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, channels := range s.channelsByOwner {
		for _, channel := range channels {
			close(channel)
		}
	}
	clear(s.channelsByOwner)
}

func (s *subscriptionSet) notifyOtherDevices(change Change) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for deviceID, channel := range s.channelsByOwner[change.OwnerID] {
		if deviceID != change.WriterDeviceID {
			notifyChannel(channel)
		}
	}
}

func (s *subscriptionSet) notifyAll() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, channels := range s.channelsByOwner {
		for _, channel := range channels {
			notifyChannel(channel)
		}
	}
}

// notifyChannel never blocks: one pending notification covers any number of changes.
func notifyChannel(channel chan struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}
