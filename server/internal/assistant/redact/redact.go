// Package redact removes phone numbers from text with ASCII digits.
package redact

import "regexp"

var (
	mobileNumberPattern = regexp.MustCompile(`(?:\+91[ -]?|\b0?)[6-9]\d{4}[ -]?\d{5}\b`)
	// Nine or more digits in any grouping: the shortest full number in India or Spain.
	longDigitRunPattern = regexp.MustCompile(`\+?\(?\d(?:[\s\p{Zs}\p{Pd}().]{0,3}\d){8,}`)
)

// RemoveMobileNumbers removes Indian mobile numbers in their usual forms and keeps every other number.
func RemoveMobileNumbers(text string) string {
	return mobileNumberPattern.ReplaceAllString(text, ",")
}

// MaskPhoneNumbers masks everything that could be a phone number, at the cost of some adjacent amounts.
// It is for text that leaves the server.
func MaskPhoneNumbers(text string) string {
	return longDigitRunPattern.ReplaceAllString(text, "[number]")
}
