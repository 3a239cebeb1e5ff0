package mail

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/netip"
	"net/smtp"
	"net/url"
	"strings"
	"time"

	"gopkg.in/gomail.v2"
)

// SendTimeout bounds one SMTP session. It is below the app's request timeout of 15 s, so an invite
// gets a definite answer.
const SendTimeout = 10 * time.Second

// SMTPSender delivers through one SMTP server. gomail composes the message; the session is run
// here because gomail's dialer sets no deadline after connecting and does not insist on TLS.
type SMTPSender struct {
	// URL is smtps:// for implicit TLS or smtp:// for STARTTLS, which only a loopback host may lack.
	URL         *url.URL
	FromAddress string
	Timeout     time.Duration
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, s.Timeout)
	defer cancel()

	_, domain, _ := strings.Cut(s.FromAddress, "@")
	content := gomail.NewMessage()
	content.SetAddressHeader("From", s.FromAddress, "Kindose")
	content.SetHeader("To", message.To)
	content.SetHeader("Subject", message.Subject)
	content.SetHeader("Message-ID", "<"+rand.Text()+"@"+domain+">")
	content.SetHeader("Auto-Submitted", "auto-generated")
	content.SetBody("text/plain", message.Text)

	if err := s.runSession(ctx, domain, message.To, content); err != nil {
		return fmt.Errorf("send mail through %s: %w", s.URL.Host, cmp.Or(ctx.Err(), err))
	}
	return nil
}

func (s SMTPSender) runSession(ctx context.Context, domain, recipient string, content io.WriterTo) error {
	host := s.URL.Hostname()
	hasImplicitTLS := s.URL.Scheme == "smtps"
	defaultPort := "587"
	if hasImplicitTLS {
		defaultPort = "465"
	}
	socket, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(host, cmp.Or(s.URL.Port(), defaultPort)))
	if err != nil {
		return err
	}
	defer socket.Close()
	defer context.AfterFunc(ctx, func() { socket.Close() })()

	tlsConfig := &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}
	connection := socket
	if hasImplicitTLS {
		connection = tls.Client(socket, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return err
	}
	if err := client.Hello(domain); err != nil {
		return err
	}
	if !hasImplicitTLS && !IsLoopback(host) {
		if err := client.StartTLS(tlsConfig); err != nil {
			return fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if password, hasPassword := s.URL.User.Password(); hasPassword {
		if err := client.Auth(smtp.PlainAuth("", s.URL.User.Username(), password, host)); err != nil {
			return err
		}
	}
	return s.transferMessage(client, recipient, content)
}

func (s SMTPSender) transferMessage(client *smtp.Client, recipient string, content io.WriterTo) error {
	if err := client.Mail(s.FromAddress); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	// The server has accepted the message, so a failed QUIT must not cause a second copy.
	_ = client.Quit()
	return nil
}

// IsLoopback reports whether traffic to host stays on this machine.
func IsLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
