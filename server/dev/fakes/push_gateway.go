// Package fakes holds the stand-ins for the push relay and the mail server.
package fakes

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"kindose/server/api"
	"kindose/server/internal/push"
)

// Push is one recorded send.
type Push struct {
	AccountID uuid.UUID     `json:"accountId"`
	Title     string        `json:"title"`
	Body      string        `json:"body"`
	Data      api.PushData  `json:"data"`
	IsUrgent  bool          `json:"isUrgent"`
	SentAt    api.Timestamp `json:"sentAt"`
}

// PushBehavior makes the gateway slow or failing.
type PushBehavior struct {
	DelayMs   int  `json:"delayMs"`
	IsFailing bool `json:"isFailing"`
	// AccountID limits the behaviour to one recipient, so parallel tests do not disturb each other.
	AccountID uuid.UUID `json:"accountId"`
}

// FakePushGateway records sends, whether or not the account has a push token.
type FakePushGateway struct {
	push.TokenStore
	Clock clockwork.Clock

	mutex     sync.Mutex
	behaviors map[uuid.UUID]PushBehavior
	pushes    []Push
}

// SetBehavior applies to later sends.
func (g *FakePushGateway) SetBehavior(behavior PushBehavior) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.behaviors == nil {
		g.behaviors = map[uuid.UUID]PushBehavior{}
	}
	g.behaviors[behavior.AccountID] = behavior
}

// Send implements push.Gateway.
func (g *FakePushGateway) Send(ctx context.Context, accountID uuid.UUID, notification push.Notification) error {
	behavior := g.getBehavior(accountID)
	if behavior.DelayMs > 0 {
		select {
		case <-g.Clock.After(time.Duration(behavior.DelayMs) * time.Millisecond):
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	if behavior.IsFailing {
		return errors.New("the fake push gateway is set to fail")
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.pushes = append(g.pushes, Push{
		AccountID: accountID, Title: notification.Title, Body: notification.Body, Data: notification.Data,
		IsUrgent: notification.IsUrgent, SentAt: api.Timestamp(g.Clock.Now()),
	})
	return nil
}

// ListPushes returns the sends to an account, or all for uuid.Nil, oldest first.
func (g *FakePushGateway) ListPushes(accountID uuid.UUID) []Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	matches := []Push{}
	for _, sent := range g.pushes {
		if accountID == uuid.Nil || sent.AccountID == accountID {
			matches = append(matches, sent)
		}
	}
	return matches
}

func (g *FakePushGateway) getBehavior(accountID uuid.UUID) PushBehavior {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if behavior, exists := g.behaviors[accountID]; exists {
		return behavior
	}
	return g.behaviors[uuid.Nil]
}
