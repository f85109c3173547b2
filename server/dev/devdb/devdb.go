// Package devdb creates and drops the PostgreSQL databases of development, tests and load runs.
package devdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maintenanceDatabase = "postgres"
	connectTimeout      = 10 * time.Second

	invalidRoleCode       = "28000"
	undefinedDatabaseCode = "3D000"
	duplicateDatabaseCode = "42P04"
	uniqueViolationCode   = "23505"
)

// ResolveURL returns the environment variable variableName or, if it is empty, the URL of database on the local server.
// The role is postgres or, where that role does not exist (Homebrew), the operating system's user.
func ResolveURL(ctx context.Context, variableName, database string) string {
	if databaseURL := os.Getenv(variableName); databaseURL != "" {
		return databaseURL
	}
	localURL := url.URL{Scheme: "postgres", User: url.User("postgres"), Host: "127.0.0.1:5432", RawQuery: "sslmode=disable"}
	if err := executeStatement(ctx, replaceDatabase(localURL, maintenanceDatabase), "SELECT 1"); getErrorCode(err) == invalidRoleCode {
		localURL.User = nil
	}
	return replaceDatabase(localURL, database)
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	parsedURL, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	if err := executeStatement(ctx, databaseURL, "SELECT 1"); getErrorCode(err) != undefinedDatabaseCode {
		return err
	}
	name := pgx.Identifier{strings.TrimPrefix(parsedURL.Path, "/")}.Sanitize()
	err = executeStatement(ctx, replaceDatabase(*parsedURL, maintenanceDatabase), "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'")
	// Either code means that a concurrent process has created it.
	if code := getErrorCode(err); code == duplicateDatabaseCode || code == uniqueViolationCode {
		return nil
	}
	return err
}

// CreateTemporary creates an empty database on the server of TEST_DATABASE_URL.
func CreateTemporary(ctx context.Context) (databaseURL string, dropDatabase func() error, err error) {
	serverURL, err := parseURL(ResolveURL(ctx, "TEST_DATABASE_URL", maintenanceDatabase))
	if err != nil {
		return "", nil, fmt.Errorf("TEST_DATABASE_URL: %w", err)
	}
	name := "halbahi_test_" + strings.ToLower(rand.Text())
	databaseURL = replaceDatabase(*serverURL, name)
	if err := CreateIfMissing(ctx, databaseURL); err != nil {
		return "", nil, fmt.Errorf("start PostgreSQL, or set PGPASSWORD or TEST_DATABASE_URL: %w", err)
	}
	dropDatabase = func() error {
		return executeStatement(context.WithoutCancel(ctx), serverURL.String(), "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return databaseURL, dropDatabase, nil
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func parseURL(databaseURL string) (*url.URL, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsedURL.Scheme, "postgres") {
		return nil, errors.New("expected a URL of the form postgres://user:password@host:port/database")
	}
	return parsedURL, nil
}

func replaceDatabase(serverURL url.URL, name string) string {
	serverURL.Path = "/" + name
	return serverURL.String()
}

func getErrorCode(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
