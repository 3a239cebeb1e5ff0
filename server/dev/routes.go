package main

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"kindose/server/dev/fakes"
)

// registerDevRoutes exposes the fakes to the simulator panel and the end-to-end tests, and lets
// the browser preview call the API from its own origin.
func registerDevRoutes(router *echo.Echo, gateway *fakes.FakePushGateway, mailbox *fakes.FakeMailbox) {
	router.Pre(middleware.CORSWithConfig(middleware.CORSConfig{MaxAge: 3600}))
	router.GET("/dev/mailbox", func(c echo.Context) error {
		return c.JSON(http.StatusOK, mailbox.ListMails(c.QueryParam("to")))
	})
	router.GET("/dev/pushes", func(c echo.Context) error {
		var accountID uuid.UUID
		if err := echo.QueryParamsBinder(c).TextUnmarshaler("accountId", &accountID).BindError(); err != nil {
			return echo.NewHTTPError(http.StatusBadRequest, "accountId must be a UUID")
		}
		return c.JSON(http.StatusOK, gateway.ListPushes(accountID))
	})
	router.PUT("/dev/push-gateway", func(c echo.Context) error {
		var behavior fakes.PushBehavior
		if err := c.Bind(&behavior); err != nil {
			return err
		}
		gateway.SetBehavior(behavior)
		return c.NoContent(http.StatusNoContent)
	})
}
