package record

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"kindose/server/api"
)

// field is one property of an object schema.
type field struct {
	name       string
	schema     *openapi3.Schema
	isRequired bool
	// itemFields is set for an array of objects.
	itemFields []field
}

// listFields flattens a schema and its allOf parts, sorted by name.
func listFields(schema *openapi3.Schema) []field {
	var fields []field
	for _, part := range schema.AllOf {
		fields = append(fields, listFields(part.Value)...)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		property := field{name: name, schema: schema.Properties[name].Value, isRequired: slices.Contains(schema.Required, name)}
		if items := property.schema.Items; items != nil {
			property.itemFields = listFields(items.Value)
		}
		fields = append(fields, property)
	}
	return fields
}

// normalizeObject validates input and returns its canonical form: defaults filled in, unknown
// fields dropped, times in UTC and ids in lower case. Equal records then have equal JSON.
func normalizeObject(fields []field, input object) (object, error) {
	output := make(object, len(fields))
	for _, property := range fields {
		value := input[property.name]
		switch {
		case value != nil:
			normalized, err := property.normalizeValue(value)
			if err != nil {
				return nil, err
			}
			output[property.name] = normalized
		case !property.isRequired:
		case property.schema.Default != nil || property.schema.Nullable:
			output[property.name] = property.schema.Default
		case property.schema.Type.Is(openapi3.TypeBoolean):
			output[property.name] = false
		default:
			return nil, fmt.Errorf("%s is required", property.name)
		}
	}
	return output, nil
}

func (f field) normalizeValue(value any) (any, error) {
	text, isText := value.(string)
	switch {
	case isText && f.schema.Format == "date-time":
		parsed, err := time.Parse(time.RFC3339, text)
		if year := parsed.UTC().Year(); err != nil || year < 1 || year > 9999 {
			return nil, fmt.Errorf("%s must be an RFC 3339 time", f.name)
		}
		return parsed.UTC().Format(api.TimestampLayout), nil
	case isText && f.schema.Format == "uuid":
		parsed, err := uuid.Parse(text)
		if err != nil {
			return nil, fmt.Errorf("%s must be a UUID", f.name)
		}
		return parsed.String(), nil
	case strings.ContainsRune(text, 0):
		// PostgreSQL refuses it, which would fail the whole batch.
		return nil, fmt.Errorf("%s must not contain U+0000", f.name)
	}
	if err := f.schema.VisitJSON(value); err != nil {
		return nil, errors.New(api.DescribeSchemaError(f.name, err))
	}
	if f.itemFields == nil {
		return value, nil
	}
	items := value.([]any)
	for index, item := range items {
		var err error
		if items[index], err = normalizeObject(f.itemFields, item.(object)); err != nil {
			return nil, fmt.Errorf("%s[%d].%w", f.name, index, err)
		}
	}
	return items, nil
}
