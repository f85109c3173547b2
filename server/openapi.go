// Package server embeds the OpenAPI document, which go:embed can only reach from this directory.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
