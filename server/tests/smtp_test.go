package tests

import (
	"context"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"net/url"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"kindose/server/internal/mail"
)

// smtpSession accepts the user "kindose" with the password "p@ss" and hands each message to onMessage.
type smtpSession struct {
	onMessage       func(mail.Message) error
	isAuthenticated bool
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "kindose" && password == "p@ss"
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	text, textErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	return errors.Join(subjectErr, textErr, s.onMessage(mail.Message{To: message.Header.Get("To"), Subject: subject, Text: string(text)}))
}

func startSMTPServer(t *testing.T, onMessage func(mail.Message) error) *url.URL {
	t.Helper()
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{onMessage: onMessage}, nil }))
	server.AllowInsecureAuth = true
	listener := listenOnLoopback(t)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return &url.URL{Scheme: "smtp", User: url.UserPassword("kindose", "p@ss"), Host: listener.Addr().String()}
}

func sendMail(t *testing.T, serverURL *url.URL, timeout time.Duration, subject string) error {
	t.Helper()
	sender := mail.SMTPSender{URL: serverURL, FromAddress: "no-reply@example.com", Timeout: timeout}
	return sender.Send(t.Context(), mail.Message{To: "dana@example.com", Subject: subject, Text: "Zoë = <b>low</b>\r\n"})
}

func TestSMTP_NamesStayText(t *testing.T) {
	t.Parallel()
	received := make(chan mail.Message, 1)
	serverURL := startSMTPServer(t, func(message mail.Message) error {
		received <- message
		return nil
	})
	const subject = "Zoë\r\nBcc: other@example.com"

	require.NoError(t, sendMail(t, serverURL, waitTimeout, subject))

	require.Equal(t, mail.Message{To: "dana@example.com", Subject: subject, Text: "Zoë = <b>low</b>\r\n"}, <-received)
}

func TestSMTP_RefusalIsAnError(t *testing.T) {
	t.Parallel()
	serverURL := startSMTPServer(t, func(mail.Message) error { return errors.New("mailbox full") })

	require.ErrorContains(t, sendMail(t, serverURL, waitTimeout, "Subject"), "mailbox full")
}

func TestSMTP_ServerThatNeverGreetsTimesOut(t *testing.T) {
	t.Parallel()
	listener := listenOnLoopback(t)
	defer listener.Close()

	err := sendMail(t, &url.URL{Scheme: "smtp", Host: listener.Addr().String()}, 50*time.Millisecond, "Subject")

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestSMTP_ServerThatStallsAfterTheMessageTimesOut(t *testing.T) {
	t.Parallel()
	serverURL := startSMTPServer(t, func(mail.Message) error {
		<-t.Context().Done()
		return nil
	})

	require.ErrorIs(t, sendMail(t, serverURL, 200*time.Millisecond, "Subject"), context.DeadlineExceeded)
}

func TestSMTP_ImplicitTLSRefusesPlainServer(t *testing.T) {
	t.Parallel()
	serverURL := startSMTPServer(t, func(mail.Message) error { return nil })
	serverURL.Scheme = "smtps"

	require.ErrorContains(t, sendMail(t, serverURL, waitTimeout, "Subject"), "tls")
}
