// Package mailcode issues and verifies the one-time codes of invite and password-reset mails.
package mailcode

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"time"
	"unicode"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

const (
	// 32 symbols without 0, 1, I and O, which readers confuse.
	alphabet              = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength            = 8
	maxFailedAttemptCount = 5
)

// AppScheme starts every link that opens the phone app.
const AppScheme = "kindose://"

// LinkPath is the path of the web pages that forward to AppScheme links.
const LinkPath = "/links/"

// Issuer creates codes and the links that carry them.
type Issuer struct {
	// Secret keys the hash, since a code of 40 bits could be recovered from a plain one.
	Secret    []byte
	PublicURL string
}

// Stored is what the database keeps of a code.
type Stored struct {
	Hash               []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// GenerateCode returns a random code and its hash.
func (i Issuer) GenerateCode() (code string, hash []byte) {
	symbols := make([]byte, codeLength)
	rand.Read(symbols)
	for index, value := range symbols {
		symbols[index] = alphabet[int(value)%len(alphabet)]
	}
	return string(symbols), i.hashCode(string(symbols))
}

// VerifyCode returns a code_expired or invalid_code problem unless input is the stored code.
// Letter case, spaces and hyphens are ignored.
func (i Issuer) VerifyCode(input string, stored Stored, now time.Time) error {
	if stored.FailedAttemptCount >= maxFailedAttemptCount || !now.Before(stored.ExpiresAt) {
		return problem.New(api.ProblemCodeCodeExpired, "the code has expired or has had %d failed attempts", maxFailedAttemptCount)
	}
	groups := strings.FieldsFunc(input, func(symbol rune) bool { return unicode.IsSpace(symbol) || unicode.Is(unicode.Pd, symbol) })
	if !hmac.Equal(i.hashCode(strings.ToUpper(strings.Join(groups, ""))), stored.Hash) {
		return problem.New(api.ProblemCodeInvalidCode, "the code does not match")
	}
	return nil
}

// FormatLinks returns mail text with two links to an app route. Many mail programs make only the
// web link clickable; the app link works without a browser.
func (i Issuer) FormatLinks(route, query string) string {
	target := route + "?" + query
	return "Open this link on your phone:\n" + i.PublicURL + LinkPath + target +
		"\n\nOr go straight to the app:\n" + AppScheme + target
}

// FormatCode groups a code for reading.
func FormatCode(code string) string {
	return code[:codeLength/2] + "-" + code[codeLength/2:]
}

func (i Issuer) hashCode(code string) []byte {
	mac := hmac.New(sha256.New, i.Secret)
	mac.Write([]byte("mail code\n" + code))
	return mac.Sum(nil)
}
