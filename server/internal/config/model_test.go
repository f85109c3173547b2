package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"halbahi/server/internal/config"
)

func TestAModelKeyWithoutABaseURLIsRefused(t *testing.T) {
	_, err := config.Load(map[string]string{"MODEL_API_KEY": "key", "MODEL_NAME": "model"})
	assert.ErrorContains(t, err, "MODEL_BASE_URL")
}

func TestAModelBaseURLWithoutANameIsRefused(t *testing.T) {
	_, err := config.Load(map[string]string{"MODEL_BASE_URL": "http://127.0.0.1:8000/v1"})
	assert.ErrorContains(t, err, "MODEL_NAME")
}
