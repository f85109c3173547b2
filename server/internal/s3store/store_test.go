package s3store_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/photo"
	"halbahi/server/internal/s3store"
)

func TestStoredObjectIsReadBack(t *testing.T) {
	store := s3store.New(testserver.StartS3(t))
	require.NoError(t, store.PutObject(t.Context(), "photos/a/1", []byte(testserver.JPEGHeader)))

	content, err := store.GetObject(t.Context(), "photos/a/1")

	require.NoError(t, err)
	assert.Equal(t, testserver.JPEGHeader, string(content))
}

func TestMissingBucketIsNotReportedAsAMissingObject(t *testing.T) {
	settings := testserver.StartS3(t)
	settings.Bucket = "missing"

	_, err := s3store.New(settings).GetObject(t.Context(), "photos/a/1")

	assert.ErrorContains(t, err, "NoSuchBucket")
}

func TestDeletionKeepsObjectsOutsideThePrefix(t *testing.T) {
	store := s3store.New(testserver.StartS3(t))
	require.NoError(t, store.PutObject(t.Context(), "photos/ab/1", nil))

	require.NoError(t, store.DeleteObjects(t.Context(), "photos/a/"))

	_, err := store.GetObject(t.Context(), "photos/ab/1")
	assert.NoError(t, err)
}

func TestDeletionContinuesAfterTheFirstPageOf1000Objects(t *testing.T) {
	store := s3store.New(testserver.StartS3(t))
	for index := range 1001 {
		require.NoError(t, store.PutObject(t.Context(), fmt.Sprintf("photos/a/%04d", index), nil))
	}

	require.NoError(t, store.DeleteObjects(t.Context(), "photos/a/"))

	_, err := store.GetObject(t.Context(), "photos/a/1000")
	assert.ErrorIs(t, err, photo.ErrObjectNotFound)
}
