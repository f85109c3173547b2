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
