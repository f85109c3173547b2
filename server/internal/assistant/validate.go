package assistant

import (
	"errors"
	"fmt"
	"slices"
	"time"
	"unicode/utf8"

	"halbahi/server/internal/assistant/decimal"
)

// MaxDaysAgo is the largest Session.DaysAgo.
const MaxDaysAgo = 366

// Validate reports every stated field that the app's session form would refuse.
func (session Session) Validate() error {
	var daysAgo int64
	if session.DaysAgo != nil {
		daysAgo = int64(*session.DaysAgo)
	}
	var measureError error
	if session.Unit == UnitHour && session.Quantity != "" || session.Unit != UnitHour && session.DurationMinutes != 0 {
		measureError = fmt.Errorf("unit %q conflicts with quantity %q and durationMinutes %d", session.Unit, session.Quantity, session.DurationMinutes)
	}
	return errors.Join(
		measureError,
		validateRange("farmerName length", int64(utf8.RuneCountInString(session.FarmerName)), MaxNameLength),
		validateMember("implementKind", session.ImplementKind, ImplementKinds),
		validateMember("unit", session.Unit, Units),
		validateQuantity("quantity", session.Quantity),
		validateRange("durationMinutes", session.DurationMinutes, MaxQuantity*MinutesPerHour),
		validateRange("ratePaise", session.RatePaise, MaxAmountPaise),
		validateRange("totalPaise", session.TotalPaise, MaxAmountPaise),
		validateRange("daysAgo", daysAgo, MaxDaysAgo),
		validateDate(session.Date),
	)
}

// Validate reports every stated field that the app's fuel form would refuse.
func (bill FuelBill) Validate() error {
	return errors.Join(
		validateQuantity("litres", bill.Litres),
		validateRange("pricePerLitrePaise", bill.PricePerLitrePaise, MaxAmountPaise),
		validateRange("totalPaise", bill.TotalPaise, MaxAmountPaise),
		validateDate(bill.Date),
	)
}

func validateRange(field string, value, maximum int64) error {
	if value < 0 || value > maximum {
		return fmt.Errorf("%s %d is outside 0 to %d", field, value, maximum)
	}
	return nil
}

func validateMember(field, value string, members []string) error {
	if value != "" && !slices.Contains(members, value) {
		return fmt.Errorf("%s %q is not one of %q", field, value, members)
	}
	return nil
}

func validateQuantity(field, text string) error {
	if value, _ := decimal.Parse(text); text != "" && (value == 0 || value > MaxQuantity*decimal.One) {
		return fmt.Errorf("%s %q is not a decimal above 0 and up to %d", field, text, MaxQuantity)
	}
	return nil
}

func validateDate(date string) error {
	if _, err := time.Parse(time.DateOnly, date); date != "" && err != nil {
		return fmt.Errorf("date %q is not YYYY-MM-DD", date)
	}
	return nil
}
