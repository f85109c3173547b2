package otp_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/dev/memorystore"
	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
	"halbahi/server/internal/otp"
)

const (
	phone         = "+919876543210"
	incorrectCode = "wrong"
)

type fixture struct {
	*otp.Service
	t   *testing.T
	now time.Time
}

func newFixture(t *testing.T) *fixture {
	codes := &fixture{t: t, now: time.Date(2026, time.June, 15, 8, 30, 0, 0, time.UTC)}
	codes.Service = &otp.Service{
		Store:        memorystore.New(),
		GenerateCode: otp.GenerateRandomCode,
		HashCost:     4,
		Now:          func() time.Time { return codes.now },
	}
	return codes
}

func (f *fixture) issueCode() string {
	code, err := f.IssueCode(f.t.Context(), phone, phone)
	require.NoError(f.t, err)
	return code
}

// getRefusal verifies code, and expects a failure.
func (f *fixture) getRefusal(code string) api.APIError {
	_, err := f.VerifyCode(f.t.Context(), phone, code)
	require.Error(f.t, err)
	return httpapi.ConvertError(err).Body
}

func (f *fixture) failAttempts(attemptCount int) {
	for range attemptCount {
		require.Equal(f.t, api.ErrorCodeCodeIncorrect, f.getRefusal(incorrectCode).Code)
	}
}

func (f *fixture) requireAccepted(code string) {
	_, err := f.VerifyCode(f.t.Context(), phone, code)
	require.NoError(f.t, err)
}

func TestRandomCodesKeepTheirLeadingZeros(t *testing.T) {
	for range 200 {
		code, err := otp.GenerateRandomCode(phone)
		require.NoError(t, err)
		require.Regexp(t, `^\d{6}$`, code)
	}
}

func TestCodeWorksOnlyOnce(t *testing.T) {
	codes := newFixture(t)
	code := codes.issueCode()

	codes.requireAccepted(code)

	assert.Equal(t, api.ErrorCodeCodeExpired, codes.getRefusal(code).Code)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	codes := newFixture(t)
	code := codes.issueCode()

	codes.now = codes.now.Add(10 * time.Minute)

	assert.Equal(t, api.ErrorCodeCodeExpired, codes.getRefusal(code).Code)
}

func TestCorrectCodeOnTheFifthAttemptLeavesNoLock(t *testing.T) {
	codes := newFixture(t)
	code := codes.issueCode()
	codes.failAttempts(4)

	codes.requireAccepted(code)

	codes.requireAccepted(codes.issueCode())
}

func TestFiveIncorrectCodesLockOutTheCorrectOneForFifteenMinutes(t *testing.T) {
	codes := newFixture(t)
	code := codes.issueCode()

	codes.failAttempts(5)

	refusal := codes.getRefusal(code)
	assert.Equal(t, api.ErrorCodeCodeLocked, refusal.Code)
	assert.Equal(t, new(15*60), refusal.RetryAfterSeconds)
}

func TestNewCodeDoesNotResetTheAttemptCount(t *testing.T) {
	codes := newFixture(t)
	codes.issueCode()
	codes.failAttempts(3)

	codes.issueCode()

	assert.Equal(t, new(1), codes.getRefusal(incorrectCode).RemainingAttempts)
}

func TestLockedNumberGetsNoNewCode(t *testing.T) {
	codes := newFixture(t)
	codes.issueCode()
	codes.failAttempts(5)

	_, err := codes.IssueCode(t.Context(), phone, phone)

	assert.Equal(t, api.ErrorCodeCodeLocked, httpapi.ConvertError(err).Body.Code)
}

func TestNewCodeWorksAfterTheLock(t *testing.T) {
	codes := newFixture(t)
	codes.issueCode()
	codes.failAttempts(5)

	codes.now = codes.now.Add(15 * time.Minute)

	codes.requireAccepted(codes.issueCode())
}

func TestDeletingExpiredCodesKeepsAnActiveLock(t *testing.T) {
	codes := newFixture(t)
	code := codes.issueCode()
	codes.failAttempts(5)
	codes.now = codes.now.Add(14 * time.Minute)

	require.NoError(t, codes.DeleteExpiredCodes(t.Context()))

	assert.Equal(t, api.ErrorCodeCodeLocked, codes.getRefusal(code).Code)
}
