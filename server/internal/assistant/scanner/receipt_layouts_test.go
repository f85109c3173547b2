package scanner_test

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/decimal"
)

// receiptLayouts are model-written after the formats common at Indian pumps. A tab starts a new column.
var receiptLayouts = []struct{ name, dateLayout, template string }{
	{"zero-padded dispenser slip", "02/01/06", `Welcomes You
{station}
Tel. No.: 0542{serial}
Inv. No: {serial}
FIP No.	: 02
Nozzle No.	: 04
Product	: Diesel
Density	: 829.4Kg/m3
Preset Type	: Amount
Rate(Rs/L)	: {paddedPrice}
Volume(L)	: {paddedLitres}
Amount(Rs)	: {paddedTotal}
Atot: 00012{serial}.20
Vtot: 00000{serial}.87
Vehicle No: Not Entered
Date: {date}	Time: 14:32
Thank You! Visit Again`},
	{"dispenser slip with units", "02-Jan-2006", `{station}
ORIGINAL
{date} 09:41:07
TXN NO: {serial}
VEHICLE NO: UP65AB1234
NOZZLE NO : 2
PRODUCT: DIESEL
DENSITY: 831.0 kg/m3
RATE	: {price} INR/L
VOLUME	: {litres} L
AMOUNT	: {total} INR
Save Fuel, Save Money`},
	{"automation receipt", "02/01/2006", `{station}
NH 44 BYPASS ROAD
Bill No	: {serial}-ORGNL
Trns.ID	: 0000{serial}
Date	: {date}
Time	: 18:05:44
FP. ID	: 3
Nozl No	: 1
Fuel	: HSD
Preset	: NON PRESET
Rate	: Rs.{price}
Sale	: Rs.{total}
Volume	: {litres}L`},
	{"tax invoice table", "02-01-2006", `TAX INVOICE
{station}
GSTIN: 09AAACS{serial}Z5
Bill No: {serial}
Date: {date}
Item	Qty	Rate	Amount
HSD	{litres}	{price}	{total}
Net Amount	Rs. {groupedTotal}
Mode: Cash
Inclusive of all taxes`},
	{"card terminal slip", "2006-01-02", `{station}
DATE: {date}
TIME: 11:20:15
MID: 4700000{serial}
BATCH NO: 000142
SALE
CARD: XXXX XXXX 4821
Product	Diesel
Unit Price	Rs {price}
Quantity	{litres} Ltr
Total Sale	Rs {groupedTotal}
PIN VERIFIED OK
CUSTOMER COPY`},
}

var stationNames = []string{"SHREE BALAJI FUELS", "KISAN SEVA KENDRA", "GURU NANAK FILLING STN", "SRI LAKSHMI AGENCIES"}

// generateReceipt returns the text of a sale by preset amount, by whole litres or to a full tank.
func generateReceipt(random *rand.Rand, layoutIndex int) (string, assistant.FuelBill) {
	pricePaise := 8600 + random.Int64N(1400)
	centilitres := 500 + random.Int64N(5500)
	saleKind := random.IntN(3)
	if saleKind == 0 {
		centilitres -= centilitres % 100
	}
	totalPaise := (centilitres*pricePaise + 50) / 100
	if saleKind == 1 {
		totalPaise -= totalPaise % 10_000
		centilitres = totalPaise * 100 / pricePaise
	}
	date := time.Date(2026, time.January, 1+random.IntN(365), 0, 0, 0, 0, time.UTC)

	layout := receiptLayouts[layoutIndex]
	total := formatHundredths(totalPaise, 1)
	groupedTotal := total
	if totalPaise >= 100_000 {
		groupedTotal = total[:1] + "," + total[1:]
	}
	text := strings.NewReplacer(
		"{station}", stationNames[random.IntN(len(stationNames))],
		"{serial}", fmt.Sprint(100_000+random.IntN(900_000)),
		"{date}", date.Format(layout.dateLayout),
		"{price}", formatHundredths(pricePaise, 1), "{paddedPrice}", formatHundredths(pricePaise, 3),
		"{litres}", formatHundredths(centilitres, 1), "{paddedLitres}", formatHundredths(centilitres, 5),
		"{total}", total, "{paddedTotal}", formatHundredths(totalPaise, 5), "{groupedTotal}", groupedTotal,
	).Replace(layout.template)

	return text, assistant.FuelBill{
		Litres: decimal.Decimal(centilitres * 10).String(), PricePerLitrePaise: pricePaise, TotalPaise: totalPaise, Date: date.Format(time.DateOnly),
	}
}

func formatHundredths(hundredths int64, integerWidth int) string {
	return fmt.Sprintf("%0*d.%02d", integerWidth, hundredths/100, hundredths%100)
}
