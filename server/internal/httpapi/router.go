// Package httpapi implements the contract's routes on Echo.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"kindose/server/api"
	"kindose/server/internal/account"
	"kindose/server/internal/alert"
	"kindose/server/internal/ingest"
	"kindose/server/internal/push"
	"kindose/server/internal/realtime"
	"kindose/server/internal/share"
)

const (
	maxBodyBytes   = 1 << 20
	requestTimeout = 30 * time.Second
	// Holds the context that ends when the client disconnects.
	clientContextKey = "clientContext"
)

// Handlers implements api.StrictServerInterface.
type Handlers struct {
	DB       *gorm.DB
	Logger   *slog.Logger
	Hub      *realtime.Hub
	Gateway  push.Gateway
	Accounts *account.Service
	Shares   *share.Service
	Alerts   *alert.Service
	Ingest   *ingest.Service
}

// NewRouter registers every route of the contract. It fails when one has no access rule.
func NewRouter(handlers *Handlers, contract *openapi3.T, trustedProxies []*net.IPNet, registry prometheus.Registerer) (*echo.Echo, error) {
	pool, err := handlers.DB.DB()
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.HTTPErrorHandler = newErrorHandler(handlers.Logger)
	router.IPExtractor = newAddressExtractor(trustedProxies)
	router.Use(
		measureRequests(registry),
		middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true, LogErrorFunc: wrapPanic}),
		prepareRequest,
	)

	authenticate := newAuthenticator(handlers.Accounts)
	middlewares := map[string][]echo.MiddlewareFunc{}
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			var chain []echo.MiddlewareFunc
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				rule, hasRule := accessRules[operation.OperationID]
				if !hasRule {
					return nil, fmt.Errorf("operation %s has no entry in accessRules", operation.OperationID)
				}
				chain = append(chain, authenticate, rule.authorize)
			}
			// An upload's records are validated one by one, so that a bad one fails alone.
			if operation.RequestBody != nil && operation.OperationID != "syncRecords" {
				chain = append(chain, validateBody(operation.RequestBody.Value.GetMediaType(echo.MIMEApplicationJSON).Schema.Value))
			}
			middlewares[operation.OperationID] = chain
		}
	}
	strictHandler := api.NewStrictHandler(handlers, []api.StrictMiddlewareFunc{limitReads(pool.Stats().MaxOpenConnections / 2)})
	api.RegisterHandlersWithOptions(router, strictHandler, api.RegisterHandlersOptions{OperationMiddlewares: middlewares})
	return router, nil
}

type echoContextKey struct{}

// prepareRequest bounds a request's size and duration, and lets strict handlers reach the Echo context.
func prepareRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		// A disconnect does not cancel the work. Clients abort requests routinely, and a cancelled query
		// closes its database connection; a cancelled commit may also succeed without its events.
		c.Set(clientContextKey, c.Request().Context())
		ctx := context.WithValue(context.WithoutCancel(c.Request().Context()), echoContextKey{}, c)
		ctx, cancel := context.WithTimeout(ctx, requestTimeout)
		defer cancel()
		request := c.Request().WithContext(ctx)
		// Refusing by Content-Length would reset the connection before a sending client reads the answer.
		request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, maxBodyBytes)
		c.SetRequest(request)
		return next(c)
	}
}

func getEchoContext(ctx context.Context) echo.Context {
	return ctx.Value(echoContextKey{}).(echo.Context)
}

// newAddressExtractor reads X-Forwarded-For only from the listed proxies, since anyone can send that header.
func newAddressExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, network := range trustedProxies {
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// getClientAddress returns the subject of per-address rate limits. One IPv6 subscriber holds a whole /64.
func getClientAddress(ctx context.Context) string {
	address := net.ParseIP(getEchoContext(ctx).RealIP())
	if address.To4() == nil {
		address = address.Mask(net.CIDRMask(64, 128))
	}
	return address.String()
}

func wrapPanic(_ echo.Context, err error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", err, stack)
}
