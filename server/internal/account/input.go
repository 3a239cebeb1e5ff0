package account

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

const (
	maxEmailBytes        = 254
	minPasswordLength    = 10
	maxPasswordBytes     = 72 // bcrypt reads no further.
	maxDisplayNameLength = 60
)

// ParseEmail returns the trimmed, lower-case form in which emails are stored and compared.
func ParseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || len(email) > maxEmailBytes || !strings.Contains(domain, ".") {
		return "", problem.New(api.ProblemCodeInvalidEmail, "email must have the form name@example.com")
	}
	return email, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return problem.New(api.ProblemCodeInvalidPassword,
			"password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	return nil
}

func parseDisplayName(input string) (string, error) {
	displayName := strings.TrimSpace(input)
	// A line break would let a name add its own lines to a mail or a push.
	hasControlCharacter := strings.ContainsFunc(displayName, func(symbol rune) bool {
		return unicode.In(symbol, unicode.Cc, unicode.Zl, unicode.Zp)
	})
	if displayName == "" || utf8.RuneCountInString(displayName) > maxDisplayNameLength || hasControlCharacter {
		return "", problem.New(api.ProblemCodeInvalidDisplayName,
			"displayName must have 1 to %d characters and no control characters", maxDisplayNameLength)
	}
	return displayName, nil
}
