// Package redact removes phone numbers from text with ASCII digits.
package redact

import "regexp"

const phoneLabel = `(?i)(^|\s)(mob|mobile|ph|phone|tel|contact|मो|मोबाइल|मोबाईल|फोन)`

var (
	mobileNumberPattern = regexp.MustCompile(`(?:\+91[ -]?|\b0?)[6-9]\d{4}[ -]?\d{5}\b`)
	// Nine or more digits in any grouping: the shortest full number in India or Spain.
	longDigitRunPattern   = regexp.MustCompile(`\+?\(?\d(?:[\s\p{Zs}\p{Pd}().]{0,3}\d){8,}`)
	phoneLabelPattern     = regexp.MustCompile(phoneLabel + `([^\pL\pM]|$)`)
	labelledNumberPattern = regexp.MustCompile(phoneLabel + `[ .:]*(no|नं)?[ .:]*\+?\d([ -]?\d){5,11}\b`)
)

// RemovePhoneNumbers removes Indian mobile numbers and labelled phone numbers, and keeps every other number.
func RemovePhoneNumbers(text string) string {
	return labelledNumberPattern.ReplaceAllString(mobileNumberPattern.ReplaceAllString(text, ","), ",")
}

// MaskPhoneNumbers masks everything that could be a phone number, at the cost of some adjacent amounts.
// It is for text that leaves the server.
func MaskPhoneNumbers(text string) string {
	return longDigitRunPattern.ReplaceAllString(text, "[number]")
}

// ContainsPhoneLabel reports whether text contains a printed label such as "Mob:".
func ContainsPhoneLabel(text string) bool {
	return phoneLabelPattern.MatchString(text)
}

// MentionsPhoneNumber reports whether text contains a mobile number or the label of one.
func MentionsPhoneNumber(text string) bool {
	return ContainsPhoneLabel(text) || mobileNumberPattern.MatchString(text)
}
