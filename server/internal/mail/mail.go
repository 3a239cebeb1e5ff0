// Package mail sends plain-text mail.
package mail

import "context"

// Message is one mail. It has no HTML part, so names in it stay text.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
