package importer

import (
	"slices"
	"time"

	"setcall/server/internal/api"
	"setcall/server/internal/instant"
)

// existingSet is a set of the show with the name of its stage.
type existingSet struct {
	api.StageSet
	stageName string
}

type matchKey struct {
	artist    string
	stageName string
	start     instant.Instant
}

func getRowKey(row *row) matchKey {
	key := matchKey{artist: foldName(row.Artist), stageName: foldName(row.StageName)}
	if row.PlannedStart != nil {
		key.start = *row.PlannedStart
	}
	return key
}

func getSetKey(set *existingSet) matchKey {
	return matchKey{foldName(set.Artist), foldName(set.stageName), set.PlannedStart}
}

func (k matchKey) omitStart() matchKey {
	return matchKey{artist: k.artist, stageName: k.stageName}
}

func (k matchKey) omitArtist() matchKey {
	return matchKey{stageName: k.stageName, start: k.start}
}

func (k matchKey) keepArtist() matchKey {
	return matchKey{artist: k.artist}
}

// matchRows pairs an artist's nth row with that artist's nth set, first within
// a stage and then across stages. It also returns the sets left without a row.
func matchRows(rows []*row, sets []*existingSet) (matches map[*row]*existingSet, unmatchedSets []*existingSet) {
	rowKeys, setKeys := map[*row]matchKey{}, map[*existingSet]matchKey{}
	countDifferences := map[matchKey]int{}
	// A row with no start sorts right after the artist's row above it in the file.
	sortTimes, previousStarts := map[*row]time.Time{}, map[matchKey]time.Time{}
	for _, row := range rows {
		rowKeys[row] = getRowKey(row)
		key := rowKeys[row].omitStart()
		if !row.isRepeated {
			countDifferences[key]++
		}
		if row.PlannedStart != nil {
			previousStarts[key] = row.PlannedStart.Time
		}
		sortTimes[row] = previousStarts[key]
	}
	rows = slices.SortedStableFunc(slices.Values(rows), func(a, b *row) int { return sortTimes[a].Compare(sortTimes[b]) })
	sets = slices.SortedStableFunc(slices.Values(sets), func(a, b *existingSet) int {
		return a.PlannedStart.Compare(b.PlannedStart.Time)
	})
	for _, set := range sets {
		setKeys[set] = getSetKey(set)
		countDifferences[setKeys[set].omitStart()]--
	}

	matches = map[*row]*existingSet{}
	isMatched := map[*existingSet]bool{}
	matchBy := func(reduceKey func(matchKey) matchKey, isEligible func(*row) bool) {
		queues := map[matchKey][]*existingSet{}
		for _, set := range sets {
			if key := reduceKey(setKeys[set]); !isMatched[set] {
				queues[key] = append(queues[key], set)
			}
		}
		for _, row := range rows {
			if key := reduceKey(rowKeys[row]); matches[row] == nil && len(queues[key]) > 0 && isEligible(row) {
				matches[row], queues[key] = queues[key][0], queues[key][1:]
				isMatched[matches[row]] = true
			}
		}
	}
	isInvalid := func(row *row) bool { return !row.isValid() && !row.isRepeated }

	matchBy(matchKey.omitStart, func(row *row) bool { return !row.isRepeated && countDifferences[rowKeys[row].omitStart()] == 0 })
	// When an occurrence is added or removed, the indexes of the later ones
	// shift, so those that kept their start are paired first.
	matchBy(func(key matchKey) matchKey { return key }, func(*row) bool { return true })
	matchBy(matchKey.omitStart, (*row).isValid)
	// An invalid row keeps its set, so that a typing error does not delete it.
	matchBy(matchKey.omitStart, isInvalid)
	matchBy(matchKey.keepArtist, (*row).isValid)
	matchBy(matchKey.keepArtist, isInvalid)
	matchBy(matchKey.omitArtist, isInvalid)

	return matches, slices.DeleteFunc(sets, func(set *existingSet) bool { return isMatched[set] })
}
