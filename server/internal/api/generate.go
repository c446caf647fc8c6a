// Package api holds the types and the strict server generated from openapi.yaml,
// and the validators of its string formats.
package api

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
