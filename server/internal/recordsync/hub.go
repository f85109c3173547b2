package recordsync

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const (
	publishQueueSize = 4096
	// publishInterval lets the changes of concurrent pushes share one statement.
	publishInterval = 20 * time.Millisecond
	publishTimeout  = 5 * time.Second
	reconnectDelay  = time.Second
)

// Change reports that a device has written records.
type Change struct {
	OwnerID        string
	WriterDeviceID string
}

// ChangeBus carries changes to every server instance, the publishing one included.
type ChangeBus interface {
	PublishChanges(ctx context.Context, changes []Change) error
	// ListenForChanges calls onListening once it receives changes, and blocks until ctx ends or the connection fails.
	ListenForChanges(ctx context.Context, onListening func(), onChange func(Change)) error
}

// Hub connects this instance's WebSockets to the ChangeBus. Delivery is best effort: sync is correct without it.
type Hub struct {
	bus           ChangeBus
	logger        *slog.Logger
	publishQueue  chan Change
	subscriptions *subscriptionSet
}

// NewHub returns a Hub, which delivers nothing until Run is called.
func NewHub(bus ChangeBus, logger *slog.Logger) *Hub {
	return &Hub{
		bus:           bus,
		logger:        logger,
		publishQueue:  make(chan Change, publishQueueSize),
		subscriptions: newSubscriptionSet(),
	}
}

// Run publishes and receives changes until ctx ends, and then closes every subscription.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.runPublisher(ctx) })
	group.Go(func() { h.runListener(ctx) })
	group.Wait()
	h.subscriptions.removeAll()
}

func (h *Hub) publishChange(change Change) {
	select {
	case h.publishQueue <- change:
	default:
		h.logger.Warn("change notification dropped: publish queue is full")
	}
}

func (h *Hub) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-h.publishQueue:
			changes := []Change{first}
			for range len(h.publishQueue) {
				changes = append(changes, <-h.publishQueue)
			}
			publishCtx, cancel := context.WithTimeout(ctx, publishTimeout)
			if err := h.bus.PublishChanges(publishCtx, changes); err != nil && ctx.Err() == nil {
				h.logger.Warn("publish changes", "error", err)
			}
			cancel()
			time.Sleep(publishInterval)
		}
	}
}

func (h *Hub) runListener(ctx context.Context) {
	for {
		// Changes published while disconnected are lost, so every subscriber is notified on connection.
		err := h.bus.ListenForChanges(ctx, h.subscriptions.notifyAll, h.subscriptions.notifyOtherDevices)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.Warn("change listener reconnecting", "error", err)
		}
	}
}
