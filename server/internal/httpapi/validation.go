package httpapi

import (
	"bytes"
	"encoding/json"
	"io"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"

	"kindose/server/api"
	"kindose/server/internal/problem"
)

// validateBody checks a JSON body against its schema; the generated binder checks only types.
func validateBody(schema *openapi3.Schema) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			content, err := io.ReadAll(request.Body)
			if err != nil {
				return echo.ErrBadRequest.WithInternal(err)
			}
			var body map[string]any
			if err := json.Unmarshal(content, &body); err != nil {
				return problem.New(api.ProblemCodeInvalidRequest, "the body must be a JSON object")
			}
			if err := schema.VisitJSON(body); err != nil {
				return problem.New(api.ProblemCodeInvalidRequest, "%s", api.DescribeSchemaError("body", err))
			}
			// The binder matches names without case, so an unvalidated "Role" could replace "role".
			for name := range body {
				if schema.Properties[name] == nil {
					delete(body, name)
				}
			}
			if content, err = json.Marshal(body); err != nil {
				return err
			}
			request.Body = io.NopCloser(bytes.NewReader(content))
			return next(c)
		}
	}
}
