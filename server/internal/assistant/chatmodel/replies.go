package chatmodel

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"unicode/utf8"

	"halbahi/server/internal/assistant"
)

// Replies use rupees and plain numbers, because small models convert units badly.
// Strict schemas require every property, so "" and 0 stand for "not stated".

type textReply struct {
	Text string `json:"text"`
}

type sessionReply struct {
	FarmerName    string  `json:"farmerName"`
	ImplementKind string  `json:"implementKind"`
	Unit          string  `json:"unit"`
	Quantity      float64 `json:"quantity"`
	RateRupees    float64 `json:"rateRupees"`
	TotalRupees   float64 `json:"totalRupees"`
	Date          string  `json:"date"`
}

type fuelBillReply struct {
	Litres              float64 `json:"litres"`
	PricePerLitreRupees float64 `json:"pricePerLitreRupees"`
	TotalRupees         float64 `json:"totalRupees"`
	Date                string  `json:"date"`
}

var sessionInstruction = fmt.Sprintf(
	"Extract one tractor job: farmerName (as written, without honorific or case suffix), implementKind (one of %s), "+
		"unit (one of %s), quantity (in that unit; 2.5 for 2 hours 30 minutes), rateRupees (per unit), totalRupees "+
		"and date (YYYY-MM-DD). %s",
	strings.Join(assistant.ImplementKinds, ", "), strings.Join(assistant.Units, ", "), extractionRules)

const (
	extractionRules     = `Dates are written day first. Use "" or 0 for anything not stated or not legible. Never guess or calculate.`
	fuelBillInstruction = "Read this fuel bill: litres, pricePerLitreRupees, totalRupees and date (YYYY-MM-DD). " + extractionRules
)

func (reply textReply) validate() error {
	if length := utf8.RuneCountInString(reply.Text); strings.TrimSpace(reply.Text) == "" || length > assistant.MaxTextLength {
		return fmt.Errorf("text of %d characters is blank or exceeds %d", length, assistant.MaxTextLength)
	}
	return nil
}

func (reply sessionReply) validate() error {
	return reply.convertToSession().Validate()
}

func (reply fuelBillReply) validate() error {
	return reply.convertToFuelBill().Validate()
}

func (reply sessionReply) convertToSession() assistant.Session {
	session := assistant.Session{
		FarmerName:    strings.TrimSpace(reply.FarmerName),
		ImplementKind: reply.ImplementKind,
		Unit:          reply.Unit,
		RatePaise:     convertToPaise(reply.RateRupees),
		TotalPaise:    convertToPaise(reply.TotalRupees),
		Date:          reply.Date,
	}
	if reply.Unit == assistant.UnitHour {
		session.DurationMinutes = int64(math.Round(reply.Quantity * assistant.MinutesPerHour))
	} else {
		session.Quantity = formatQuantity(reply.Quantity)
	}
	return session
}

func (reply fuelBillReply) convertToFuelBill() assistant.FuelBill {
	return assistant.FuelBill{
		Litres:             formatQuantity(reply.Litres),
		PricePerLitrePaise: convertToPaise(reply.PricePerLitreRupees),
		TotalPaise:         convertToPaise(reply.TotalRupees),
		Date:               reply.Date,
	}
}

func convertToPaise(rupees float64) int64 {
	return int64(math.Round(rupees * assistant.PaisePerRupee))
}

func formatQuantity(quantity float64) string {
	if quantity == 0 {
		return ""
	}
	return strconv.FormatFloat(math.Round(quantity*1000)/1000, 'f', -1, 64)
}
