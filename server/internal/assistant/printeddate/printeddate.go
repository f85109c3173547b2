// Package printeddate finds a calendar date as Indian bills and slips print it: day first, or ISO.
package printeddate

import (
	"regexp"
	"strings"
	"time"
)

const (
	minYear = 2015
	maxYear = 2060
)

var (
	datePattern = regexp.MustCompile(`(?i)(?:^|\D)(` +
		`20\d\d[/-]\d\d[/-]\d\d|` +
		`\d\d? ?[/-] ?\d\d? ?[/-] ?(?:20)?\d\d|` +
		`\d\d?\.\d\d?\.(?:20)?\d\d|` +
		`\d\d?[ /-]{0,2}(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ /-]{0,2}(?:20)?\d\d` +
		`)(?:\D|$)`)
	componentPattern = regexp.MustCompile(`\d+|[A-Za-z]+`)
	layouts          = []string{"2 1 2006", "2 1 06", "2006 01 02", "2 Jan 2006", "2 Jan 06"}
)

// Extract returns the first valid date in text as YYYY-MM-DD, and text without it.
// The date is empty when text has none.
func Extract(text string) (date, remainder string) {
	for _, match := range datePattern.FindAllStringSubmatchIndex(text, -1) {
		start, end := match[2], match[3]
		components := strings.Join(componentPattern.FindAllString(text[start:end], -1), " ")
		for _, layout := range layouts {
			parsed, err := time.Parse(layout, components)
			if err == nil && parsed.Year() >= minYear && parsed.Year() <= maxYear {
				return parsed.Format(time.DateOnly), text[:start] + "," + text[end:]
			}
		}
	}
	return "", text
}
