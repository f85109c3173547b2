package audit

import "halbahi/server/internal/assistant"

// Model-written estimates for stakes that the ledger cannot measure. Their tips have IsEstimate set.
const (
	overdueServiceDieselPercent = 5
	unmeasuredDieselPercent     = 10
	duesPayableByUPIPercent     = 20
)

const (
	// targetMarginPercent is the margin at which the fleet score's profit part is full.
	targetMarginPercent = 40
	// maxRateIncreasePercent is the most that one tip asks for; farmers would refuse more in a season.
	maxRateIncreasePercent = 15
	// minDebtorSharePercent is the share of all dues from which one farmer gets a tip of their own.
	minDebtorSharePercent = 20
)

func listDuesTips(request assistant.AuditRequest) []assistant.Tip {
	tips := []assistant.Tip{
		{Key: "collectOldDues", Screen: "collection_list", StakePaise: request.OutstandingOver60DaysPaise},
		{Key: "remindRecentDues", Screen: "collection_list", StakePaise: request.OutstandingPaise - request.OutstandingOver60DaysPaise},
		{Key: "addPhoneNumbers", Screen: "farmers", StakePaise: request.OutstandingWithoutPhonePaise},
		{Key: "collectDriverCash", Screen: "drivers", StakePaise: request.CashWithDriversPaise},
	}
	if debtor := request.LargestDebtor; debtor != nil && request.OutstandingPaise > 0 {
		if percent := min(100, 100*debtor.AmountPaise/request.OutstandingPaise); percent >= minDebtorSharePercent {
			tips = append(tips, assistant.Tip{
				Key: "callLargestDebtor", Screen: "farmer_ledger", TargetID: debtor.ID, StakePaise: debtor.AmountPaise,
				Parameters: assistant.TipParameters{Name: debtor.Name, Percent: percent},
			})
		}
	}
	if !request.HasUPIID {
		tips = append(tips, buildUPITip(request))
	}
	return tips
}

func buildUPITip(request assistant.AuditRequest) assistant.Tip {
	stakePaise := calculatePercentage(request.OutstandingPaise, duesPayableByUPIPercent)
	return assistant.Tip{Key: "addUpiId", Screen: "business_profile", StakePaise: stakePaise, IsEstimate: true}
}

func listFleetTips(request assistant.AuditRequest) []assistant.Tip {
	var tips []assistant.Tip
	if tractor := findLargestExposure(request.FuelAlerts); tractor.AmountPaise > 0 {
		tips = append(tips, assistant.Tip{
			Key: "checkFuelAlert", Screen: "fuel", TargetID: tractor.ID, StakePaise: tractor.AmountPaise,
			Parameters: assistant.TipParameters{Name: tractor.Name},
		})
	}
	if request.OverdueTaskCount > 0 {
		tips = append(tips, assistant.Tip{
			Key: "doOverdueService", Screen: "maintenance", IsEstimate: true,
			StakePaise: calculatePercentage(request.DieselCostPaise, overdueServiceDieselPercent),
			Parameters: assistant.TipParameters{Count: request.OverdueTaskCount},
		})
	}
	if request.FuelIntervalCount == 0 {
		stakePaise := calculatePercentage(request.DieselCostPaise, unmeasuredDieselPercent)
		tips = append(tips, assistant.Tip{Key: "recordFullTanks", Screen: "fuel", StakePaise: stakePaise, IsEstimate: true})
	}
	return tips
}

// findLargestExposure sums the exposures of each id and returns the largest sum.
func findLargestExposure(exposures []assistant.Exposure) assistant.Exposure {
	var largest assistant.Exposure
	sumsByID := map[string]int64{}
	for _, exposure := range exposures {
		sumsByID[exposure.ID] += exposure.AmountPaise
		if sum := sumsByID[exposure.ID]; sum > largest.AmountPaise {
			largest = assistant.Exposure{ID: exposure.ID, Name: exposure.Name, AmountPaise: sum}
		}
	}
	return largest
}

func listProfitTips(request assistant.AuditRequest) []assistant.Tip {
	tips := []assistant.Tip{{Key: "takeTokenAdvances", Screen: "contracts", StakePaise: request.WriteOffsPaise}}
	targetRevenuePaise := (request.CostsPaise + request.WriteOffsPaise) * 100 / (100 - targetMarginPercent)
	if request.RevenuePaise > 0 && targetRevenuePaise > request.RevenuePaise {
		percent := min(maxRateIncreasePercent, 100*(targetRevenuePaise-request.RevenuePaise)/request.RevenuePaise)
		tips = append(tips, assistant.Tip{
			Key: "raiseRates", Screen: "fleet", StakePaise: calculatePercentage(request.RevenuePaise, percent), IsEstimate: true,
			Parameters: assistant.TipParameters{Percent: percent},
		})
	}
	return tips
}

// listRoutineTips returns the tips that are worth following with no rupees at stake, most useful first.
func listRoutineTips(request assistant.AuditRequest) []assistant.Tip {
	var tips []assistant.Tip
	if request.RevenuePaise <= 0 {
		tips = append(tips, assistant.Tip{Key: "recordSessions", Screen: "session_form"})
	}
	if !request.HasUPIID {
		tips = append(tips, buildUPITip(request))
	}
	return append(append(tips, listFleetTips(request)...),
		assistant.Tip{Key: "recordExpenses", Screen: "expenses"},
		assistant.Tip{Key: "bookContracts", Screen: "contracts"},
		assistant.Tip{Key: "prepareDossier", Screen: "credit_dossier"},
	)
}

// calculatePercentage rounds down to whole rupees, since an estimate in paise would look exact.
func calculatePercentage(paise, percent int64) int64 {
	return paise * percent / 100 / assistant.PaisePerRupee * assistant.PaisePerRupee
}
