package assistant

// DocumentType selects the parser for a scanned image.
type DocumentType string

// The documents that can be scanned.
const (
	DocumentFuelBill DocumentType = "fuel_bill"
	DocumentJobSlip  DocumentType = "job_slip"
)

// Limits of a scanned image.
const (
	MaxImageBytes  = 8 << 20
	MaxImagePixels = 40_000_000
)

// ScanRequest is an encoded image and what it shows.
type ScanRequest struct {
	Image        []byte
	DocumentType DocumentType
	Language     string
}

// FuelBill holds the fields of a pump receipt. An unreadable field has its zero value.
type FuelBill struct {
	Litres             string `json:"litres,omitempty"`
	PricePerLitrePaise int64  `json:"pricePerLitrePaise,omitempty"`
	TotalPaise         int64  `json:"totalPaise,omitempty"`
	Date               string `json:"date,omitempty"`
}

// ScanResult holds FuelBill or Session, according to the request's DocumentType.
type ScanResult struct {
	FuelBill *FuelBill `json:"fuelBill,omitempty"`
	Session  *Session  `json:"session,omitempty"`
	// LowConfidenceFields lists the JSON names of the fields that the owner must check.
	LowConfidenceFields []string `json:"lowConfidenceFields"`
}

// ListUnconfirmedFields returns the JSON names of the stated fields that differ in confirmed.
func (bill FuelBill) ListUnconfirmedFields(confirmed FuelBill) []string {
	names := appendIfUnconfirmed([]string{}, "litres", bill.Litres, confirmed.Litres)
	names = appendIfUnconfirmed(names, "pricePerLitrePaise", bill.PricePerLitrePaise, confirmed.PricePerLitrePaise)
	names = appendIfUnconfirmed(names, "totalPaise", bill.TotalPaise, confirmed.TotalPaise)
	return appendIfUnconfirmed(names, "date", bill.Date, confirmed.Date)
}

func appendIfUnconfirmed[Value comparable](names []string, name string, value, confirmedValue Value) []string {
	var zero Value
	if value == zero || value == confirmedValue {
		return names
	}
	return append(names, name)
}

// CountFields returns the number of fields that were read, whatever their confidence.
func (result ScanResult) CountFields() int {
	if result.FuelBill != nil {
		return len(result.FuelBill.ListUnconfirmedFields(FuelBill{}))
	}
	return result.Session.CountFields()
}

// IsConclusive reports whether the essential fields were read and no field is in doubt.
func (result ScanResult) IsConclusive() bool {
	if len(result.LowConfidenceFields) > 0 {
		return false
	}
	if result.FuelBill != nil {
		return result.FuelBill.TotalPaise > 0 && result.FuelBill.Date != ""
	}
	return result.Session.IsComplete()
}
