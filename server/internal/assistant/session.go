package assistant

import "halbahi/server/internal/assistant/decimal"

// Unit conversions.
const (
	MinutesPerHour = 60
	PaisePerRupee  = 100
)

// Limits shared with the app's session form.
const (
	MaxTextLength  = 2000
	MaxNameLength  = 100
	MaxQuantity    = 10_000
	MaxAmountPaise = 10_000_000_000
)

// Billing units that the assistant treats specially.
const (
	UnitAcre    = "acre"
	UnitHour    = "hour"
	UnitTrip    = "trip"
	UnitQuintal = "quintal"
	UnitBale    = "bale"
	UnitFixed   = "fixed"
)

// ImplementTrolley is the only implement whose name also counts trips, as in "5 trolley".
const ImplementTrolley = "trolley"

// Units lists every billing unit of a work session.
var Units = []string{UnitAcre, UnitHour, "bigha", "guntha", "hectare", UnitTrip, "kanal", UnitQuintal, UnitBale, UnitFixed}

// ImplementKinds lists the built-in implement kinds.
var ImplementKinds = []string{"rotavator", "cultivator", ImplementTrolley, "thresher", "plough", "laser_leveler", "harvester", "baler"}

// VoiceRequest is a transcript and the language the app is set to.
type VoiceRequest struct {
	Text     string `json:"text"`
	Language string `json:"language"`
}

// Session holds the stated fields of a work session. A field that was not stated has its zero value.
type Session struct {
	FarmerName      string `json:"farmerName,omitempty"`
	ImplementKind   string `json:"implementKind,omitempty"`
	Unit            string `json:"unit,omitempty"`
	Quantity        string `json:"quantity,omitempty"`
	DurationMinutes int64  `json:"durationMinutes,omitempty"`
	RatePaise       int64  `json:"ratePaise,omitempty"`
	TotalPaise      int64  `json:"totalPaise,omitempty"`
	// DaysAgo is relative because only the phone knows its local date. It is 0 for "today".
	DaysAgo *int   `json:"daysAgo,omitempty"`
	Date    string `json:"date,omitempty"`
	// IsMeasureAmbiguous reports that a stated quantity or duration is left empty because a part of it is not convertible.
	IsMeasureAmbiguous bool `json:"-"`
}

// CalculateAmountPaise returns the quantity or the duration times the rate, or 0 when either is missing.
func (session Session) CalculateAmountPaise() int64 {
	if session.Unit == UnitHour {
		return (session.DurationMinutes*session.RatePaise + MinutesPerHour/2) / MinutesPerHour
	}
	quantity, _ := decimal.Parse(session.Quantity)
	return quantity.MultiplyInteger(session.RatePaise)
}

// IsComplete reports whether the session has what the form requires: a farmer, a measure and a price.
func (session Session) IsComplete() bool {
	hasMeasure := session.Quantity != "" || session.DurationMinutes > 0 || session.Unit == UnitFixed
	return session.FarmerName != "" && hasMeasure && (session.RatePaise > 0 || session.TotalPaise > 0)
}

// CountFields returns the number of stated fields, not counting DaysAgo.
func (session Session) CountFields() int {
	return len(session.ListUnconfirmedFields(Session{}))
}

// ListUnconfirmedFields returns the JSON names of the stated fields that differ in confirmed.
func (session Session) ListUnconfirmedFields(confirmed Session) []string {
	names := appendIfUnconfirmed([]string{}, "farmerName", session.FarmerName, confirmed.FarmerName)
	names = appendIfUnconfirmed(names, "implementKind", session.ImplementKind, confirmed.ImplementKind)
	names = appendIfUnconfirmed(names, "unit", session.Unit, confirmed.Unit)
	names = appendIfUnconfirmed(names, "quantity", session.Quantity, confirmed.Quantity)
	names = appendIfUnconfirmed(names, "durationMinutes", session.DurationMinutes, confirmed.DurationMinutes)
	names = appendIfUnconfirmed(names, "ratePaise", session.RatePaise, confirmed.RatePaise)
	names = appendIfUnconfirmed(names, "totalPaise", session.TotalPaise, confirmed.TotalPaise)
	return appendIfUnconfirmed(names, "date", session.Date, confirmed.Date)
}
