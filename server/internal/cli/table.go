package cli

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
)

// printTable aligns rows in columns.
func printTable(output io.Writer, rows [][]string) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		if _, err := fmt.Fprintln(table, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return table.Flush()
}
