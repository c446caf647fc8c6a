package postgres

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"setcall/server/migrations"
)

// Migrate applies the embedded migrations that the database lacks.
func (s *Store) Migrate() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(s.pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err == nil {
		err = migrator.Up()
	}
	if errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	return errors.Join(err, driver.Close())
}

// CheckSchema fails unless every embedded migration has been applied. It accepts
// a newer schema, so that old processes can restart during a rolling upgrade.
func (s *Store) CheckSchema(ctx context.Context) error {
	// Migrations are numbered consecutively from 1.
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return err
	}
	// golang-migrate would create its table, so the version is read directly.
	var version int
	var isDirty bool
	err = s.pool.QueryRow(ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	switch {
	case err != nil && !errors.Is(err, pgx.ErrNoRows) && !hasErrorCode(err, pgerrcode.UndefinedTable):
		return fmt.Errorf("read schema version: %w", err)
	case isDirty:
		return fmt.Errorf("migration %d did not finish; restore the database from a backup", version)
	case version < len(fileNames):
		return fmt.Errorf("schema version is %d, expected %d; run `setcall migrate`", version, len(fileNames))
	}
	return nil
}
