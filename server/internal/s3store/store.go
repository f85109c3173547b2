// Package s3store keeps objects in one bucket of an S3-compatible service.
package s3store

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"halbahi/server/internal/photo"
)

// Settings selects the service and an existing private bucket.
type Settings struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Store implements photo.ObjectStore.
type Store struct {
	client *s3.Client
	bucket *string
}

// New returns a Store that uses only settings, and none of the SDK's default credential sources.
func New(settings Settings) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}, nil
		}),
		// Self-hosted services often lack bucket subdomains and the optional checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: &settings.Bucket}
}

// PutObject implements photo.ObjectStore.
func (s *Store) PutObject(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      s.bucket,
		Key:         &key,
		Body:        bytes.NewReader(content),
		ContentType: new(http.DetectContentType(content)),
	})
	return err
}

// GetObject implements photo.ObjectStore.
func (s *Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, photo.ErrObjectNotFound
	}
	if err != nil {
		return nil, err
	}
	defer output.Body.Close()
	return io.ReadAll(output.Body)
}

// DeleteObjects implements photo.ObjectStore. It deletes one object per request, because services disagree on the
// checksum that the batch operation requires.
func (s *Store) DeleteObjects(ctx context.Context, prefix string) error {
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects with prefix %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: object.Key}); err != nil {
				return fmt.Errorf("delete object %s: %w", aws.ToString(object.Key), err)
			}
		}
	}
	return nil
}
