package postgres

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"setcall/server/internal/apierror"
	"setcall/server/internal/instant"
)

const (
	historyPageSize = 50
	cursorSeparator = "_"
)

// pageKey is the sort key of a history that is listed newest first.
type pageKey struct {
	time instant.Instant
	id   uuid.UUID
}

var firstPageKey = pageKey{time: instant.New(time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC))}

// pageQuery describes a history that belongs to a parent row.
type pageQuery[T any] struct {
	// parentSQL selects a row if organization $1 owns parent $2.
	parentSQL string
	// rowsSQL selects the rows of parent $1 whose key is less than ($2, $3), in descending order.
	rowsSQL string
	scan    pgx.RowToFunc[T]
	getKey  func(T) pageKey
}

func readPage[T any](ctx context.Context, store *Store, query pageQuery[T], organizationID, parentID uuid.UUID, cursor *string) (page []T, nextCursor *string, err error) {
	key, err := parsePageKey(cursor)
	if err != nil {
		return nil, nil, err
	}
	var hasParent bool
	err = store.readConsistently(ctx, func(reads *pgx.Batch) {
		queueValue(reads, &hasParent, `SELECT EXISTS (`+query.parentSQL+`)`, organizationID, parentID)
		queueRows(reads, &page, query.scan, query.rowsSQL+` LIMIT $4`, parentID, key.time, key.id, historyPageSize+1)
	})
	switch {
	case err != nil:
		return nil, nil, err
	case !hasParent:
		return nil, nil, apierror.NotFound
	case len(page) <= historyPageSize:
		return page, nil, nil
	}
	lastKey := query.getKey(page[historyPageSize-1])
	return page[:historyPageSize], new(lastKey.time.String() + cursorSeparator + lastKey.id.String()), nil
}

func parsePageKey(cursor *string) (pageKey, error) {
	if cursor == nil {
		return firstPageKey, nil
	}
	timeText, idText, _ := strings.Cut(*cursor, cursorSeparator)
	keyTime, timeErr := time.Parse(time.RFC3339, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return pageKey{}, apierror.InvalidInput.WithMessage("cursor must be the nextCursor of a previous page").WithField("cursor")
	}
	return pageKey{instant.New(keyTime), id}, nil
}
