package vocabulary

import (
	"strings"

	"halbahi/server/internal/assistant/decimal"
)

const (
	minPartLength    = 2
	maxCompoundParts = 4
)

// wordIndex maps one kind of key to the meaning of its word.
type wordIndex map[string]Entry

func (index wordIndex) findWord(key string) []Entry {
	if entry, isFound := index[key]; isFound {
		return []Entry{entry}
	}
	return nil
}

// findStem restores the final "u" that Dravidian words lose before a vowel: rend(u) + ekaralu.
func (index wordIndex) findStem(stem string) (Entry, bool) {
	entry, isFound := index[stem]
	if !isFound && !strings.HasSuffix(stem, "a") { // "au" is one vowel.
		entry, isFound = index[stem+"u"]
	}
	return entry, isFound
}

func (index wordIndex) findCompound(key string) []Entry {
	return index.splitCompound(key, maxCompoundParts)
}

// splitCompound splits key into at most partLimit words, trying the longest first word first.
func (index wordIndex) splitCompound(key string, partLimit int) []Entry {
	if partLimit < 2 {
		return nil
	}
	for length := len(key) - minPartLength; length >= minPartLength; length-- {
		head, isFound := index.findStem(key[:length])
		if !isFound {
			continue
		}
		tail := index.findWord(key[length:])
		if tail == nil {
			tail = index.splitCompound(key[length:], partLimit-1)
		}
		if tail != nil && canJoin(head, tail[0]) {
			return append([]Entry{head}, tail...)
		}
	}
	return nil
}

// canJoin reports whether next can follow head inside one written word.
// Two numbers join only if they add up to one, so the name Satish is not "sat" (7) and "tis" (30).
func canJoin(head, next Entry) bool {
	const ten = 10 * decimal.One
	switch head.Kind {
	case Number:
		if next.Kind == Number {
			return next.Value < decimal.One || head.Value > ten && head.Value%ten == 0 && (next.Value < ten || head.Value >= 10*ten)
		}
		return next.Kind == Multiplier || next.Kind == FractionSuffix || next.Kind == Unit || next.Kind == Currency
	case Multiplier:
		return next.Kind == Currency || next.Kind == Number && next.Value >= ten
	case FractionPrefix:
		return next.Kind == Number || next.Kind == Multiplier
	default:
		return head.Kind == Unit && next.Kind == FractionSuffix
	}
}
