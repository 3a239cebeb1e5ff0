package fakes

import (
	"context"
	"errors"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/jonboulle/clockwork"

	"kindose/server/api"
	"kindose/server/internal/mail"
)

var codePattern = regexp.MustCompile(`Code=(\w+)`)

// Mail is one recorded message.
type Mail struct {
	To      string        `json:"to"`
	Subject string        `json:"subject"`
	Text    string        `json:"text"`
	SentAt  api.Timestamp `json:"sentAt"`
}

// FakeMailbox records messages instead of sending them.
type FakeMailbox struct {
	Clock     clockwork.Clock
	IsFailing atomic.Bool

	mutex sync.Mutex
	mails []Mail
}

// Send implements mail.Sender.
func (m *FakeMailbox) Send(_ context.Context, message mail.Message) error {
	if m.IsFailing.Load() {
		return errors.New("the fake mailbox is set to fail")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mails = append(m.mails, Mail{To: message.To, Subject: message.Subject, Text: message.Text, SentAt: api.Timestamp(m.Clock.Now())})
	return nil
}

// ListMails returns the messages to an address, or all for "", oldest first.
func (m *FakeMailbox) ListMails(to string) []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []Mail{}
	for _, sent := range m.mails {
		if to == "" || strings.EqualFold(sent.To, to) {
			matches = append(matches, sent)
		}
	}
	return matches
}

// FindLatestCode returns the last invite or reset code that was mailed to an address, or "".
func (m *FakeMailbox) FindLatestCode(to string) string {
	code := ""
	for _, sent := range m.ListMails(to) {
		if match := codePattern.FindStringSubmatch(sent.Text); match != nil {
			code = match[1]
		}
	}
	return code
}
