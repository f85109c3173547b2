package api

import (
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
)

const defaultMaxBodyBytes = 16 << 10

// ListRoutes returns every operation of openapi.yaml with its method and path, in no fixed order.
func ListRoutes() []*routers.Route {
	spec := GetSpec()
	var routes []*routers.Route
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation})
		}
	}
	return routes
}

// GetMaxBodyBytes returns the request body limit of operation.
func GetMaxBodyBytes(operation *openapi3.Operation) int {
	if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		return int(limit)
	}
	return defaultMaxBodyBytes
}
