package httpapi

import (
	"bufio"
	"context"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"kindose/server/api"
	"kindose/server/internal/record"
)

const pageBufferBytes = 64 << 10

// SyncRecords implements api.StrictServerInterface.
func (h *Handlers) SyncRecords(ctx context.Context, request api.SyncRecordsRequestObject) (api.SyncRecordsResponseObject, error) {
	results, err := h.Ingest.SyncRecords(ctx, getCaller(ctx).ID, *request.Body)
	return api.SyncRecords200JSONResponse{Results: results}, err
}

// ListRecords implements api.StrictServerInterface.
func (h *Handlers) ListRecords(ctx context.Context, request api.ListRecordsRequestObject) (api.ListRecordsResponseObject, error) {
	page, err := record.ReadPage(ctx, h.DB, getCaller(ctx).ID, request.ID, request.Params)
	return recordPageResponse(page), err
}

// recordPageResponse copies the stored payloads to the client. encoding/json would parse each one
// again and hold a second copy of the page.
type recordPageResponse api.RecordPage

func (page recordPageResponse) VisitListRecordsResponse(response http.ResponseWriter) error {
	response.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	// The writer keeps its first error for Flush. Table names and cursors need no escaping.
	writer := bufio.NewWriterSize(response, pageBufferBytes)
	fmt.Fprintf(writer, `{"nextCursor":"%s","hasMore":%t,"records":[`, page.NextCursor, page.HasMore)
	separator := ""
	for _, envelope := range page.Records {
		fmt.Fprintf(writer, `%s{"table":"%s","payload":%s}`, separator, envelope.Table, []byte(envelope.Payload))
		separator = ","
	}
	fmt.Fprint(writer, "]}")
	return writer.Flush()
}
