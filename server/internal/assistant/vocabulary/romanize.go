package vocabulary

import (
	"slices"
	"strings"
)

// maxSpellingCount bounds the spellings of one word, which multiply at each optional vowel.
const maxSpellingCount = 36

// Latin spellings by offset within an Indic block.
var (
	consonants = map[rune]string{
		0x15: "k", 0x16: "kh", 0x17: "g", 0x18: "gh", 0x19: "n", 0x1A: "ch", 0x1B: "chh", 0x1C: "j", 0x1D: "jh", 0x1E: "n",
		0x1F: "t", 0x20: "th", 0x21: "d", 0x22: "dh", 0x23: "n", 0x24: "t", 0x25: "th", 0x26: "d", 0x27: "dh", 0x28: "n",
		0x29: "n", 0x2A: "p", 0x2B: "ph", 0x2C: "b", 0x2D: "bh", 0x2E: "m", 0x2F: "y", 0x30: "r", 0x31: "r", 0x32: "l",
		0x33: "l", 0x34: "zh", 0x35: "v", 0x36: "sh", 0x37: "sh", 0x38: "s", 0x39: "h", 0x5C: "r",
	}
	vowelSigns = map[rune]string{
		0x3E: "a", 0x3F: "i", 0x40: "i", 0x41: "u", 0x42: "u", 0x43: "ri", 0x45: "e", 0x46: "e", 0x47: "e", 0x48: "ai",
		0x49: "o", 0x4A: "o", 0x4B: "o", 0x4C: "au", offsetVirama: "",
	}
	otherLetters = map[rune]string{
		0x05: "a", 0x06: "a", 0x07: "i", 0x08: "i", 0x09: "u", 0x0A: "u", 0x0B: "ri", 0x0D: "e", 0x0E: "e", 0x0F: "e",
		0x10: "ai", 0x11: "o", 0x12: "o", 0x13: "o", 0x14: "au", 0x03: "h", 0x4E: "t",
	}
)

const offsetAnusvara = offsetCandrabindu + 1

var latinVariantReplacer = strings.NewReplacer(
	"chchh", "ch", "chch", "ch", "ee", "i", "oo", "u", "ou", "au", "w", "v", "ph", "f", "zh", "l", "z", "j",
	"mb", "nb", "mp", "np",
)

// buildPhoneticKeys returns the Latin keys of a normalised word, so that "पच्चीस" and "pachees" share one.
func buildPhoneticKeys(word string) []string {
	characters := []rune(word)
	spellings := []string{""}
	for index := range characters {
		alternatives := romanizeCharacter(characters, index)
		if len(spellings)*len(alternatives) > maxSpellingCount {
			alternatives = alternatives[:1]
		}
		extended := make([]string, 0, len(spellings)*len(alternatives))
		for _, spelling := range spellings {
			for _, alternative := range alternatives {
				extended = append(extended, spelling+alternative)
			}
		}
		spellings = extended
	}
	for index, spelling := range spellings {
		spellings[index] = collapseRepeats(latinVariantReplacer.Replace(spelling))
	}
	return spellings
}

func romanizeCharacter(characters []rune, index int) []string {
	block, offset := splitIndicRune(characters[index])
	if block == 0 {
		return []string{string(characters[index])}
	}
	if consonant, isConsonant := consonants[offset]; isConsonant {
		var syllables []string
		for _, vowel := range listInherentVowels(characters, index) {
			syllables = append(syllables, consonant+vowel)
		}
		return syllables
	}
	switch {
	case offset != offsetAnusvara:
		return []string{vowelSigns[offset] + otherLetters[offset]}
	case index < len(characters)-1:
		return []string{"n"}
	case block >= blockTamil:
		return []string{"m"}
	default:
		return []string{"", "n"}
	}
}

// listInherentVowels returns the ways that the unwritten vowel after a consonant is romanised.
// Dravidian scripts always sound it; northern scripts drop it at the end and often in the middle.
func listInherentVowels(characters []rune, index int) []string {
	block, _ := splitIndicRune(characters[index])
	isLast := index == len(characters)-1 || characters[index+1] == ' '
	isSounded := index == 0
	if !isLast {
		_, nextOffset := splitIndicRune(characters[index+1])
		if _, hasVowelSign := vowelSigns[nextOffset]; hasVowelSign {
			return []string{""}
		}
		isSounded = isSounded || consonants[nextOffset] == ""
	}
	switch {
	case block == blockBengali && isSounded:
		return []string{"o", "a"}
	case block == blockBengali && isLast:
		return []string{"", "o"}
	case block == blockBengali:
		return []string{"o", "a", ""}
	case block >= blockTamil || isSounded:
		return []string{"a"}
	case isLast:
		return []string{""}
	default:
		return []string{"a", ""}
	}
}

func collapseRepeats(spelling string) string {
	return string(slices.Compact([]rune(spelling)))
}
