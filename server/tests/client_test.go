package tests

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

type object = map[string]any

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// Without keep-alives, no unused connection delays a server's graceful shutdown.
var httpClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

// sendRequest sends body as JSON, or as it is when it is a reader, and fails the test when the
// response breaks the contract.
func sendRequest(t *testing.T, method, url string, header http.Header, body any) response {
	t.Helper()
	content, isReader := body.(io.Reader)
	if !isReader && body != nil {
		content = bytes.NewReader(encodeJSON(t, body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, url, content)
	require.NoError(t, err)
	if header != nil {
		request.Header = header
	}
	request.Header.Set("Content-Type", "application/json")
	reply, err := httpClient.Do(request)
	require.NoError(t, err)
	defer reply.Body.Close()
	replyBody, err := io.ReadAll(reply.Body)
	require.NoError(t, err)

	router, err := loadContractRouter()
	require.NoError(t, err)
	if route, _, err := router.FindRoute(request); err == nil {
		input := &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 reply.StatusCode, Header: reply.Header,
		}
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(replyBody)))
	}
	return response{t: t, status: reply.StatusCode, header: reply.Header, body: replyBody}
}

func (r response) requireSuccess() response {
	r.t.Helper()
	require.Contains(r.t, []int{http.StatusOK, http.StatusNoContent}, r.status, "%s", r.body)
	return r
}

// getProblemCode returns "" for a successful response.
func (r response) getProblemCode() api.ProblemCode {
	r.t.Helper()
	if r.status < http.StatusBadRequest {
		return ""
	}
	return decodeJSON[api.Problem](r.t, r.body).Code
}

func (r response) requireProblem(expected api.ProblemCode) {
	r.t.Helper()
	require.Equal(r.t, expected, r.getProblemCode(), "%s", r.body)
}

func decodeBody[T any](r response) T {
	r.t.Helper()
	return decodeJSON[T](r.t, r.requireSuccess().body)
}

func decodeJSON[T any](t *testing.T, content []byte) (value T) {
	t.Helper()
	require.NoError(t, json.Unmarshal(content, &value))
	return value
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return content
}

type eventSocket struct {
	t          *testing.T
	connection *websocket.Conn
}

func dialSocket(t *testing.T, serverURL, token string) eventSocket {
	t.Helper()
	connection, reply, err := websocket.DefaultDialer.Dial(strings.Replace(serverURL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	reply.Body.Close()
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, connection.WriteJSON(api.SocketLogin{Token: token}))
	return eventSocket{t: t, connection: connection}
}

// readEventsUntil returns the events up to and including the first one of a type.
func (s eventSocket) readEventsUntil(eventType api.InvalidationEventType) (events []api.InvalidationEvent) {
	s.t.Helper()
	for {
		var event api.InvalidationEvent
		require.NoError(s.t, s.connection.ReadJSON(&event))
		if events = append(events, event); event.Type == eventType {
			return events
		}
	}
}

func (s eventSocket) waitForEvent(eventType api.InvalidationEventType) api.InvalidationEvent {
	s.t.Helper()
	events := s.readEventsUntil(eventType)
	return events[len(events)-1]
}

func (s eventSocket) requireClosed(expectedCode int) {
	s.t.Helper()
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			require.True(s.t, websocket.IsCloseError(err, expectedCode), "%v", err)
			return
		}
	}
}
