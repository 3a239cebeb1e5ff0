package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"

	"github.com/labstack/echo/v4"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

var statusByCode = map[api.ProblemCode]int{
	api.ProblemCodeInvalidRequest:     http.StatusBadRequest,
	api.ProblemCodeInvalidEmail:       http.StatusBadRequest,
	api.ProblemCodeInvalidPassword:    http.StatusBadRequest,
	api.ProblemCodeInvalidDisplayName: http.StatusBadRequest,
	api.ProblemCodeWrongPassword:      http.StatusBadRequest,
	api.ProblemCodeInvalidCode:        http.StatusBadRequest,
	api.ProblemCodeCodeExpired:        http.StatusBadRequest,
	api.ProblemCodeSelfInvite:         http.StatusBadRequest,
	api.ProblemCodeInvalidCredentials: http.StatusUnauthorized,
	api.ProblemCodeUnauthorized:       http.StatusUnauthorized,
	api.ProblemCodeForbidden:          http.StatusForbidden,
	api.ProblemCodeNotFound:           http.StatusNotFound,
	api.ProblemCodeEmailTaken:         http.StatusConflict,
	api.ProblemCodeOtherPhoneActive:   http.StatusConflict,
	api.ProblemCodeAlreadyInvited:     http.StatusConflict,
	api.ProblemCodeGuardianLimit:      http.StatusConflict,
	api.ProblemCodeWearerLimit:        http.StatusConflict,
	api.ProblemCodeShareNotPending:    http.StatusConflict,
	api.ProblemCodeRequestTooLarge:    http.StatusRequestEntityTooLarge,
	api.ProblemCodeRateLimited:        http.StatusTooManyRequests,
	api.ProblemCodeInternal:           http.StatusInternalServerError,
	api.ProblemCodeMailFailed:         http.StatusBadGateway,
	api.ProblemCodeUnavailable:        http.StatusServiceUnavailable,
}

func newErrorHandler(logger *slog.Logger) echo.HTTPErrorHandler {
	return func(err error, c echo.Context) {
		refusal := classifyError(err)
		// Clients cancel a read whenever a newer event makes it stale, which is no server fault.
		isClientGone := errors.Is(err, context.Canceled) || (c.Response().Committed && errors.As(err, new(*net.OpError)))
		if refusal.Code == api.ProblemCodeInternal && !isClientGone {
			// The route pattern, not the URL, whose query may hold a code.
			logger.Error("handle request", "method", c.Request().Method, "route", c.Path(), "error", err)
		}
		if c.Response().Committed {
			return
		}
		status := statusByCode[refusal.Code]
		c.Response().Header().Set(echo.HeaderContentType, "application/problem+json")
		if err := c.JSON(status, api.Problem{Title: http.StatusText(status), Status: status, Code: refusal.Code, Detail: refusal.Detail}); err != nil {
			logger.Debug("write problem", "error", err)
		}
	}
}

func classifyError(err error) problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return *refusal
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.Error{Code: api.ProblemCodeRequestTooLarge, Detail: fmt.Sprintf("the body exceeds %d bytes", sizeErr.Limit)}
	}
	httpErr, ok := errors.AsType[*echo.HTTPError](err)
	switch {
	case !ok || httpErr.Code >= http.StatusInternalServerError:
		return problem.Error{Code: api.ProblemCodeInternal, Detail: "the request failed on the server"}
	case httpErr.Code == http.StatusNotFound || httpErr.Code == http.StatusMethodNotAllowed:
		return problem.Error{Code: api.ProblemCodeNotFound, Detail: "no route has this method and path"}
	default:
		return problem.Error{Code: api.ProblemCodeInvalidRequest, Detail: fmt.Sprint(httpErr.Message)}
	}
}
