// Package problem defines the errors that clients may see, each with a code from the contract.
package problem

import (
	"errors"
	"fmt"

	"kindose/server/api"
)

// Error is a refusal whose Detail is safe to send to the client.
type Error struct {
	Code   api.ProblemCode
	Detail string
}

func (e *Error) Error() string { return e.Detail }

// New returns an Error with a formatted detail.
func New(code api.ProblemCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// HasCode reports whether err wraps an Error with the code.
func HasCode(err error, code api.ProblemCode) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}
