// Package api holds the OpenAPI contract and the types and routes generated from it.
package api

import (
	_ "embed"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
}

// DescribeSchemaError names the invalid field below root and the rule that it breaks. The error's
// own text would repeat the value, which may be a password.
func DescribeSchemaError(root string, err error) string {
	schemaErr, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return root + ": the value does not match its schema"
	}
	return strings.Join(append([]string{root}, schemaErr.JSONPointer()...), ".") + ": " + schemaErr.Reason
}
