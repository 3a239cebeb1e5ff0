package httpapi

import (
	"context"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

var upgrader = websocket.Upgrader{
	// Messages are tiny, and an idle socket should hold no write buffer.
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	WriteBufferPool: &sync.Pool{},
	// The socket authenticates by token and never by cookie, so a foreign page gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// The router's error handler writes the problem document.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// OpenEventSocket implements api.StrictServerInterface.
func (h *Handlers) OpenEventSocket(ctx context.Context, _ api.OpenEventSocketRequestObject) (api.OpenEventSocketResponseObject, error) {
	c := getEchoContext(ctx)
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, problem.New(api.ProblemCodeInvalidRequest, "%v", err)
	}
	// Returning releases the HTTP server's buffers for this connection.
	go h.Hub.ServeSocket(connection, h.authenticateSocket)
	return nil, nil
}

func (h *Handlers) authenticateSocket(ctx context.Context, token string) (uuid.UUID, error) {
	caller, err := h.Accounts.Authenticate(ctx, token)
	return caller.ID, err
}
