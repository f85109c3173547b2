// Package audit ranks what an owner should do next by the rupees that depend on it.
package audit

import (
	"cmp"
	"context"
	"math"
	"slices"

	"halbahi/server/internal/assistant"
)

const (
	minTipCount = 3
	maxTipCount = 5
)

// scorePartsByTipKey names the part of the fleet score that following a tip restores.
var scorePartsByTipKey = map[string]string{
	"collectOldDues":   "recentDues",
	"remindRecentDues": "recovery",
	"raiseRates":       "profitMargin",
	"checkFuelAlert":   "fuel",
	"doOverdueService": "maintenance",
}

// Auditor is the built-in assistant.Auditor.
type Auditor struct{}

// AuditBusiness returns three to five tips, the largest stake first. Tips with no stake fill a short list.
func (Auditor) AuditBusiness(_ context.Context, request assistant.AuditRequest) (assistant.AuditReport, error) {
	tips := slices.Concat(listDuesTips(request), listFleetTips(request), listProfitTips(request))
	tips = slices.DeleteFunc(tips, func(tip assistant.Tip) bool { return tip.StakePaise <= 0 })
	slices.SortStableFunc(tips, func(left, right assistant.Tip) int { return cmp.Compare(right.StakePaise, left.StakePaise) })
	tips = tips[:min(len(tips), maxTipCount)]

	for _, routineTip := range listRoutineTips(request) {
		isListed := slices.ContainsFunc(tips, func(tip assistant.Tip) bool { return tip.Key == routineTip.Key })
		if len(tips) < minTipCount && !isListed {
			tips = append(tips, routineTip)
		}
	}
	for index, tip := range tips {
		tips[index].ScoreGain = calculateScoreGain(request.ScoreParts, scorePartsByTipKey[tip.Key])
	}
	return assistant.AuditReport{Tips: tips}, nil
}

// calculateScoreGain returns the points of the 100-point score that the part named partName is losing.
func calculateScoreGain(parts []assistant.ScorePart, partName string) int {
	var totalWeight, lostWeight float64
	for _, part := range parts {
		if part.Ratio == nil {
			continue
		}
		totalWeight += part.Weight
		if part.Name == partName {
			lostWeight = part.Weight * (1 - *part.Ratio)
		}
	}
	if totalWeight == 0 {
		return 0
	}
	return int(math.Round(100 * lostWeight / totalWeight))
}
