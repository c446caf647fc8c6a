package apierror

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// FromValidationError converts a failure to validate or decode a request to
// InvalidInput. For a schema violation it names the field and the rule, since the
// library's own text repeats the schema and the whole value.
func FromValidationError(err error) *Error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return InvalidInput.WithMessage("%.300s", err.Error())
	}
	var path []string
	var reason string
	// An allOf failure wraps the error of the schema inside it.
	for isSchemaError {
		if pointer := schemaError.JSONPointer(); len(pointer) > len(path) {
			path = pointer
		}
		reason = schemaError.Reason
		schemaError, isSchemaError = errors.AsType[*openapi3.SchemaError](schemaError.Origin)
	}
	if len(path) == 0 {
		return InvalidInput.WithMessage("%.300s", reason)
	}
	field := strings.Join(path, ".")
	return InvalidInput.WithMessage("%s: %.300s", field, reason).WithField(field)
}
