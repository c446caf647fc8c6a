package postgres_test

import (
	"testing"

	"setcall/server/internal/servertest"
)

func TestMain(m *testing.M) {
	servertest.RunTests(m)
}
