package advisor

import (
	"math"

	"halbahi/server/internal/assistant"
)

// rateStepPaise rounds estimates to ₹10, as rates are quoted.
const rateStepPaise = 10 * assistant.PaisePerRupee

func (s scenario) explainBreakEven() []message {
	var messages []message
	for _, implement := range s.implements {
		unit, costPaise := assistant.UnitHour, s.estimateHourlyCostPaise(implement)
		if acresPerHour := s.estimateAcresPerHour(implement); acresPerHour > 0 && implement.DefaultUnit != assistant.UnitHour {
			unit, costPaise = assistant.UnitAcre, costPaise/acresPerHour
		}
		breakEven := parameters{
			ImplementKind: implement.Kind,
			Unit:          unit,
			CostPaise:     roundUpPaise(costPaise, rateStepPaise),
			RatePaise:     roundUpPaise(costPaise*(1+s.reference.SuggestedMarkup.Value), rateStepPaise),
		}
		messages = append(messages, message{Key: assistant.MessageBreakEvenRate, Parameters: breakEven})

		if ownRate := implement.DefaultRatePaise; implement.DefaultUnit == unit && ownRate > 0 && float64(ownRate) < costPaise {
			breakEven.RatePaise = ownRate
			messages = append(messages, message{Key: assistant.MessageRateBelowCost, Parameters: breakEven})
		}
	}
	basis := parameters{DieselPricePaise: s.dieselPricePaise, DailyWagePaise: s.dailyWagePaise}
	return append(messages, message{Key: assistant.MessageCostBasis, Parameters: basis}, message{Key: assistant.MessageEstimateNote})
}

func (s scenario) estimateHourlyCostPaise(implement sizedImplement) float64 {
	dieselAndOil := s.estimateLitresPerHour(implement) * float64(s.dieselPricePaise) * (1 + s.reference.LubricantShareOfDiesel.Value)
	wage := float64(s.dailyWagePaise) / s.reference.WorkingHoursPerDay.Value
	machineRupees := float64(s.tractor.Horsepower)*s.reference.TractorRupeesPerHPHour.Value + implement.reference.RupeesPerHour
	return dieselAndOil + wage + machineRupees*assistant.PaisePerRupee
}

func roundUpPaise(paise, stepPaise float64) int64 {
	return int64(math.Ceil(paise/stepPaise) * stepPaise)
}
