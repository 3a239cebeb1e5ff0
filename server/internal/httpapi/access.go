package httpapi

import (
	"context"
	"errors"

	echojwt "github.com/labstack/echo-jwt/v4"
	"github.com/labstack/echo/v4"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/problem"
)

const callerKey = "caller"

// accessRule says which logins may call an operation. Whose data they reach is decided by the services.
type accessRule struct {
	// role is empty when both roles may call.
	role         api.Role
	allowsPortal bool
}

var (
	anyLogin      = accessRule{allowsPortal: true}
	anyPhone      = accessRule{}
	wearerPhone   = accessRule{role: api.RoleWearer}
	guardianPhone = accessRule{role: api.RoleGuardian}
	guardianLogin = accessRule{role: api.RoleGuardian, allowsPortal: true}
)

// accessRules has an entry for each operation that needs a token.
var accessRules = map[string]accessRule{
	"refreshToken":           anyLogin,
	"logOut":                 anyLogin,
	"getAccount":             anyLogin,
	"deleteAccount":          anyPhone,
	"changePassword":         anyPhone,
	"getGuardianPreferences": guardianLogin,
	"putGuardianPreferences": guardianPhone,
	"registerPushToken":      anyPhone,
	"removePushToken":        anyPhone,
	"syncRecords":            wearerPhone,
	"listWearers":            anyLogin,
	"listRecords":            anyLogin,
	"listAlerts":             anyLogin,
	"acknowledgeAlarm":       anyPhone,
	"withdrawAlarmResponse":  guardianPhone,
	"markAlertSeen":          guardianPhone,
	"sendTestAlert":          anyPhone,
	"listShares":             anyLogin,
	"createShare":            wearerPhone,
	"acceptShare":            guardianPhone,
	"declineShare":           guardianPhone,
	"revokeShare":            anyPhone,
	"resendInvite":           wearerPhone,
}

func (r accessRule) authorize(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		caller := c.Get(callerKey).(account.Caller)
		if r.role != "" && r.role != caller.Role {
			return problem.New(api.ProblemCodeForbidden, "this route needs the role %s", r.role)
		}
		if !r.allowsPortal && caller.Client == api.LogInRequestClientPortal {
			return problem.New(api.ProblemCodeForbidden, "a portal login only reads")
		}
		return next(c)
	}
}

func newAuthenticator(accounts *account.Service) echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey: callerKey,
		ParseTokenFunc: func(c echo.Context, token string) (any, error) {
			return accounts.Authenticate(c.Request().Context(), token)
		},
		// The default answers 401 for any error, so a database outage would sign everybody out.
		ErrorHandler: func(_ echo.Context, err error) error {
			if parsingErr, ok := errors.AsType[*echojwt.TokenParsingError](err); ok {
				return parsingErr.Err
			}
			return problem.New(api.ProblemCodeUnauthorized, "the Authorization header has no bearer token")
		},
	})
}

func getCaller(ctx context.Context) account.Caller {
	return getEchoContext(ctx).Get(callerKey).(account.Caller)
}
