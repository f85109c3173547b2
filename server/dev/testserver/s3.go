package testserver

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/s3store"
)

// StartS3 starts gofakes3 on loopback with one empty bucket, and returns the settings that reach it.
func StartS3(t testing.TB) s3store.Settings {
	const bucket = "halbahi"
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return s3store.Settings{Endpoint: server.URL, Region: "us-east-1", Bucket: bucket, AccessKeyID: "test", SecretAccessKey: "test"}
}
