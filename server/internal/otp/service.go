// Package otp issues and verifies the one-time codes for sign-in and email verification.
package otp

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"golang.org/x/crypto/bcrypt"

	"halbahi/server/internal/api"
	"halbahi/server/internal/httpapi"
)

// Generator returns a 6-digit code for recipient.
type Generator func(recipient string) (string, error)

// GenerateRandomCode is the production Generator.
func GenerateRandomCode(string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// Service keeps at most one valid code per subject.
type Service struct {
	Store        Store
	GenerateCode Generator
	// HashCost is the bcrypt cost. Zero selects bcrypt.DefaultCost.
	HashCost int
	Now      func() time.Time
}

// IssueCode replaces subject's code and returns the new one, which the caller delivers to recipient.
func (s *Service) IssueCode(ctx context.Context, subject, recipient string) (string, error) {
	code, err := s.GenerateCode(recipient)
	if err != nil {
		return "", err
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.HashCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	err = s.Store.UpdateChallenge(ctx, subject, func(challenge *Challenge) error {
		return challenge.replaceCode(recipient, string(codeHash), s.Now())
	})
	return code, err
}

// VerifyCode consumes subject's code and returns the recipient that it was issued for.
func (s *Service) VerifyCode(ctx context.Context, subject, code string) (recipient string, err error) {
	// The attempt is committed before the slow comparison, so parallel guesses cannot exceed maxAttempts.
	var attempted Challenge
	err = s.Store.UpdateChallenge(ctx, subject, func(challenge *Challenge) error {
		err := challenge.countAttempt(s.Now())
		attempted = *challenge
		return err
	})
	if err != nil {
		return "", err
	}

	if bcrypt.CompareHashAndPassword([]byte(attempted.CodeHash), []byte(code)) != nil {
		errIncorrect := httpapi.NewError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect, "code is incorrect")
		errIncorrect.Body.RemainingAttempts = new(maxAttempts - attempted.AttemptCount)
		return "", errIncorrect
	}

	err = s.Store.UpdateChallenge(ctx, subject, func(challenge *Challenge) error {
		return challenge.consumeCode(attempted.CodeHash)
	})
	return attempted.Recipient, err
}

// DeleteExpiredCodes removes the challenges that can neither be verified nor be locked any more.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	return s.Store.DeleteChallengesExpiredBefore(ctx, s.Now().Add(-lockDuration))
}
