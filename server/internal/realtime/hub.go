// Package realtime carries invalidation events to the WebSockets of every instance.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"kindose/server/api"
)

const outgoingBufferSize = 4096

// message travels between instances. Without an Event it asks the accounts' sockets to check
// that their logins still exist.
type message struct {
	InstanceID uuid.UUID              `json:"instanceId"`
	AccountIDs []uuid.UUID            `json:"accountIds"`
	Event      *api.InvalidationEvent `json:"event,omitempty"`
}

// Hub knows this instance's sockets. Publishing reaches them directly and the other instances
// through Redis, and never blocks the caller.
type Hub struct {
	redis      *redis.Client
	channel    string
	logger     *slog.Logger
	instanceID uuid.UUID
	outgoing   chan message

	mutex            sync.RWMutex
	socketsByAccount map[uuid.UUID]map[*socket]struct{}
	socketCount      int
	socketGroup      sync.WaitGroup
	closed           chan struct{}
}

// NewHub returns a hub on a Redis channel. Run must be called for events to cross instances.
func NewHub(client *redis.Client, channel string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:            client,
		channel:          channel,
		logger:           logger,
		instanceID:       uuid.New(),
		outgoing:         make(chan message, outgoingBufferSize),
		socketsByAccount: map[uuid.UUID]map[*socket]struct{}{},
		closed:           make(chan struct{}),
	}
}

// PublishEvent tells the accounts' clients that data of a wearer has changed.
func (h *Hub) PublishEvent(eventType api.InvalidationEventType, wearerID uuid.UUID, accountIDs ...uuid.UUID) {
	h.publishMessage(message{AccountIDs: accountIDs, Event: &api.InvalidationEvent{Type: eventType, WearerID: &wearerID}})
}

// PublishLoginsEnded closes those of the account's sockets whose login no longer exists.
func (h *Hub) PublishLoginsEnded(accountID uuid.UUID) {
	h.publishMessage(message{AccountIDs: []uuid.UUID{accountID}})
}

// CountSockets returns the number of authenticated sockets on this instance.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.socketCount
}

// Run relays messages through Redis until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.forwardMessages(ctx) })
	h.receiveMessages(ctx)
	group.Wait()

	h.mutex.Lock()
	close(h.closed)
	h.mutex.Unlock()
	h.socketGroup.Wait()
}

func (h *Hub) publishMessage(outgoing message) {
	outgoing.InstanceID = h.instanceID
	h.deliverMessage(outgoing)
	select {
	case h.outgoing <- outgoing:
	default:
		// Redis is down, which forwardMessages logs. Clients refetch when the subscriptions return.
	}
}

func (h *Hub) forwardMessages(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-h.outgoing:
			payload, err := json.Marshal(outgoing)
			if err == nil {
				err = h.redis.Publish(ctx, h.channel, payload).Err()
			}
			if err != nil && ctx.Err() == nil {
				h.logger.Warn("publish realtime event", "error", err)
			}
		}
	}
}

func (h *Hub) receiveMessages(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	defer context.AfterFunc(ctx, func() { subscription.Close() })()
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			h.requestRefetch()
		case *redis.Message:
			var incoming message
			if err := json.Unmarshal([]byte(received.Payload), &incoming); err != nil {
				h.logger.Warn("decode realtime event", "error", err)
			} else if incoming.InstanceID != h.instanceID {
				h.deliverMessage(incoming)
			}
		}
	}
}

// requestRefetch makes up for the events that were lost while the subscription was down.
func (h *Hub) requestRefetch() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByAccount {
		for client := range sockets {
			client.enqueueEvent(&api.InvalidationEvent{Type: api.InvalidationEventTypeReady})
		}
	}
}

func (h *Hub) deliverMessage(incoming message) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, accountID := range incoming.AccountIDs {
		for client := range h.socketsByAccount[accountID] {
			client.enqueueEvent(incoming.Event)
		}
	}
}

// addSocket reports false when the hub has closed.
func (h *Hub) addSocket(accountID uuid.UUID, client *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	select {
	case <-h.closed:
		return false
	default:
	}
	if h.socketsByAccount[accountID] == nil {
		h.socketsByAccount[accountID] = map[*socket]struct{}{}
	}
	h.socketsByAccount[accountID][client] = struct{}{}
	h.socketCount++
	h.socketGroup.Add(1)
	return true
}

func (h *Hub) removeSocket(accountID uuid.UUID, client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.socketsByAccount[accountID], client)
	if len(h.socketsByAccount[accountID]) == 0 {
		delete(h.socketsByAccount, accountID)
	}
	h.socketCount--
	h.socketGroup.Done()
}
