// Package decimal provides the exact, non-negative, three-place numbers used for quantities and rupees.
package decimal

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// Decimal counts thousandths: 2.5 is Decimal(2500).
type Decimal int64

// One is the Decimal 1.
const One Decimal = 1000

const thousandthsPerPaisa = 10

var decimalPattern = regexp.MustCompile(`^(\d{1,9})(?:\.(\d{1,3}))?$`)

// Parse reads up to nine ASCII digits with up to three decimal places.
func Parse(text string) (Decimal, bool) {
	match := decimalPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	thousandths, err := strconv.ParseInt(match[1]+(match[2] + "000")[:3], 10, 64)
	return Decimal(thousandths), err == nil
}

// String formats the number without trailing zeros, such as "2.5".
func (d Decimal) String() string {
	text := fmt.Sprintf("%d.%03d", int64(d/One), int64(d%One))
	return strings.TrimSuffix(strings.TrimRight(text, "0"), ".")
}

// ToPaise converts rupees to paise, rounding half up.
func (d Decimal) ToPaise() int64 {
	return (int64(d) + thousandthsPerPaisa/2) / thousandthsPerPaisa
}

// MultiplyInteger returns d × factor, rounded half up to an integer.
func (d Decimal) MultiplyInteger(factor int64) int64 {
	return (int64(d)*factor + int64(One)/2) / int64(One)
}

// ToFloat returns the nearest float64, for estimates that need no exactness.
func (d Decimal) ToFloat() float64 {
	return float64(d) / float64(One)
}
