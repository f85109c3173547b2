package memorystore_test

import (
	"testing"

	"github.com/stretchr/testify/suite"

	"halbahi/server/dev/memorystore"
	"halbahi/server/dev/storetest"
	"halbahi/server/internal/app"
)

func TestStoreContract(t *testing.T) {
	suite.Run(t, &storetest.Suite{NewStore: func(*testing.T) app.Store { return memorystore.New() }})
}
