package vocabulary

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Unicode lays out the Indic scripts in parallel blocks, so one offset names the same letter in each.
const (
	firstIndicRune = 0x0900
	lastIndicRune  = 0x0CFF
	indicBlockSize = 0x80

	offsetCandrabindu = 0x01
	offsetNukta       = 0x3C
	offsetVirama      = 0x4D
	offsetDigitZero   = 0x66

	gurmukhiBindi = '\u0A02'
	gurmukhiTippi = '\u0A70'
	gurmukhiAddak = '\u0A71'
)

// The first code point of each supported script.
const (
	blockDevanagari = 0x0900
	blockBengali    = 0x0980
	blockGurmukhi   = 0x0A00
	blockGujarati   = 0x0A80
	blockTamil      = 0x0B80
	blockTelugu     = 0x0C00
	blockKannada    = 0x0C80
)

// splitIndicRune returns the script block of character and its offset there, or (0, -1) for other scripts.
func splitIndicRune(character rune) (block, offset rune) {
	if character < firstIndicRune || character > lastIndicRune {
		return 0, -1
	}
	offset = character % indicBlockSize
	return character - offset, offset
}

// NormalizeDigits replaces Indic digits with ASCII digits and drops invisible format characters.
func NormalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		if _, offset := splitIndicRune(character); offset >= offsetDigitZero && offset <= offsetDigitZero+9 {
			return '0' + offset - offsetDigitZero
		}
		return character
	}, text)
}

// NormalizeWord removes the differences that never change a word: case, accents, nukta and nasal signs.
func NormalizeWord(word string) string {
	return norm.NFC.String(strings.Map(func(character rune) rune {
		_, offset := splitIndicRune(character)
		switch {
		case offset == offsetNukta, character == gurmukhiAddak, unicode.Is(unicode.Inherited, character):
			return -1
		case offset == offsetCandrabindu:
			return character + 1
		case character == gurmukhiTippi:
			return gurmukhiBindi
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFD.String(word)))
}
