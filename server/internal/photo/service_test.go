package photo_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/dev/testserver"
	"halbahi/server/internal/api"
	"halbahi/server/internal/app"
)

const photoID = "0b8f1c1e-6f0a-4c56-9a53-3d2f6a7b8c9d"

func TestPhotoOfTheMaximumSizeAppearsOnTheSecondDevice(t *testing.T) {
	server := testserver.Start(t)
	content := strings.Repeat(testserver.JPEGHeader, 1<<20)
	server.SignIn(testserver.OwnerPhone).UploadPhoto(photoID, content).RequireStatus(http.StatusNoContent)

	response := server.SignIn(testserver.OwnerPhone).Get("/photos/" + photoID)

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.True(t, content == string(response.Body), "content differs")
}

func TestOwnerCannotReadThePhotoOfAnotherOwner(t *testing.T) {
	server := testserver.Start(t)
	server.SignIn(testserver.OwnerPhone).UploadPhoto(photoID, testserver.JPEGHeader).RequireStatus(http.StatusNoContent)

	server.SignIn(testserver.OtherOwnerPhone).Get("/photos/"+photoID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOwnerCannotOverwriteThePhotoOfAnotherOwner(t *testing.T) {
	server := testserver.Start(t)
	owner := server.SignIn(testserver.OwnerPhone)
	owner.UploadPhoto(photoID, testserver.JPEGHeader)

	server.SignIn(testserver.OtherOwnerPhone).UploadPhoto(photoID, testserver.JPEGHeader+"other")

	assert.Equal(t, testserver.JPEGHeader, string(owner.Get("/photos/"+photoID).Body))
}

func TestFileThatIsNotAnImageIsRefused(t *testing.T) {
	client := testserver.Start(t).SignIn(testserver.OwnerPhone)

	client.UploadPhoto(photoID, "<html></html>").RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestUploadIsUnavailableWithoutStorage(t *testing.T) {
	server := testserver.Start(t, func(dependencies *app.Dependencies) { dependencies.Objects = nil })

	server.SignIn(testserver.OwnerPhone).UploadPhoto(photoID, testserver.JPEGHeader).RequireError(http.StatusNotFound, api.ErrorCodeFeatureUnavailable)
}
