package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

// CloseUnauthorized is the close code for an invalid token or an ended login.
const CloseUnauthorized = 4401

const (
	maxMessageBytes   = 2048
	eventBufferSize   = 64
	loginTimeout      = 10 * time.Second
	writeTimeout      = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 3 * heartbeatInterval
	// Covers a login that ends while Redis is down.
	loginCheckInterval = 5 * time.Minute
)

// Authenticator returns the account of a token, or an unauthorized problem.
type Authenticator func(ctx context.Context, token string) (uuid.UUID, error)

type socket struct {
	connection *websocket.Conn
	// A nil event asks for a login check.
	events chan *api.InvalidationEvent
}

// ServeSocket authenticates an upgraded connection by its first message and writes events to it
// until either side closes it.
func (h *Hub) ServeSocket(connection *websocket.Conn, authenticate Authenticator) {
	defer connection.Close()
	client := &socket{connection: connection, events: make(chan *api.InvalidationEvent, eventBufferSize)}

	token, err := client.readToken()
	if err != nil {
		client.writeClose(websocket.ClosePolicyViolation)
		return
	}
	checkLogin := func() (uuid.UUID, bool) {
		ctx, cancel := context.WithTimeout(context.Background(), loginTimeout)
		defer cancel()
		accountID, err := authenticate(ctx, token)
		if problem.HasCode(err, api.ProblemCodeUnauthorized) {
			client.writeClose(CloseUnauthorized)
		} else if err != nil {
			h.logger.Error("authenticate socket", "error", err)
			client.writeClose(websocket.CloseInternalServerErr)
		}
		return accountID, err == nil
	}
	accountID, isValid := checkLogin()
	if !isValid || !h.addSocket(accountID, client) {
		return
	}
	defer h.removeSocket(accountID, client)

	disconnected := make(chan struct{})
	go client.readUntilClosed(disconnected)
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	loginCheck := time.NewTicker(loginCheckInterval)
	defer loginCheck.Stop()

	// The socket is registered before `ready`, so the client's refetch misses no change.
	for isOpen := client.writeEvent(&api.InvalidationEvent{Type: api.InvalidationEventTypeReady}); isOpen; {
		select {
		case event := <-client.events:
			if event == nil {
				_, isOpen = checkLogin()
			} else {
				isOpen = client.writeEvent(event)
			}
		case <-heartbeat.C:
			isOpen = client.writeHeartbeat()
		case <-loginCheck.C:
			_, isOpen = checkLogin()
		case <-h.closed:
			client.writeClose(websocket.CloseGoingAway)
			return
		case <-disconnected:
			return
		}
	}
}

// enqueueEvent drops a client that cannot keep up; it reconnects and refetches.
func (s *socket) enqueueEvent(event *api.InvalidationEvent) {
	select {
	case s.events <- event:
	default:
		s.connection.Close()
	}
}

func (s *socket) readToken() (string, error) {
	s.connection.SetReadLimit(maxMessageBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(loginTimeout)); err != nil {
		return "", err
	}
	var login api.SocketLogin
	err := s.connection.ReadJSON(&login)
	return login.Token, err
}

// readUntilClosed discards messages; reading is what processes pongs and the close frame.
func (s *socket) readUntilClosed(disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

func (s *socket) writeEvent(event *api.InvalidationEvent) bool {
	return s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil && s.connection.WriteJSON(event) == nil
}

// writeHeartbeat sends a ping for the server's liveness check and an event for the client's, since
// JavaScript cannot observe pings.
func (s *socket) writeHeartbeat() bool {
	return s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) == nil &&
		s.writeEvent(&api.InvalidationEvent{Type: api.InvalidationEventTypeHeartbeat})
}

func (s *socket) writeClose(code int) {
	// The connection closes next whether or not the peer gets the frame.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
}
