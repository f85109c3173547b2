package audit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halbahi/server/internal/api"
	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/audit"
)

func newHealthyRequest() assistant.AuditRequest {
	return assistant.AuditRequest{RevenuePaise: 100_000_000, CostsPaise: 50_000_000, DieselCostPaise: 30_000_000, HasUPIID: true, FuelIntervalCount: 20}
}

// listTips also requires each key and screen to be one that openapi.yaml declares.
func listTips(t *testing.T, request assistant.AuditRequest) []assistant.Tip {
	t.Helper()
	report, err := audit.Auditor{}.AuditBusiness(t.Context(), request)
	require.NoError(t, err)
	for _, tip := range report.Tips {
		require.True(t, api.AuditTipKey(tip.Key).Valid() && api.AuditScreen(tip.Screen).Valid(), tip)
	}
	return report.Tips
}

func listKeys(t *testing.T, request assistant.AuditRequest) []string {
	t.Helper()
	var keys []string
	for _, tip := range listTips(t, request) {
		keys = append(keys, tip.Key)
	}
	return keys
}

func TestTheFiveLargestStakesAreListedInOrder(t *testing.T) {
	request := newHealthyRequest()
	request.OutstandingPaise, request.OutstandingOver60DaysPaise, request.OutstandingWithoutPhonePaise = 9_000_000, 7_000_000, 300_000
	request.CashWithDriversPaise, request.WriteOffsPaise, request.OverdueTaskCount = 3_000_000, 500_000, 1
	assert.Equal(t, []string{"collectOldDues", "collectDriverCash", "remindRecentDues", "doOverdueService", "takeTokenAdvances"}, listKeys(t, request))
}

func TestAHealthyBusinessGetsThreeRoutineTips(t *testing.T) {
	assert.Equal(t, []string{"recordExpenses", "bookContracts", "prepareDossier"}, listKeys(t, newHealthyRequest()))
}

func TestAnEmptyLedgerGetsTheFirstSteps(t *testing.T) {
	assert.Equal(t, []string{"recordSessions", "addUpiId", "recordFullTanks"}, listKeys(t, assistant.AuditRequest{}))
}

func TestALargeDebtorGetsATipThatOpensTheirLedger(t *testing.T) {
	request := newHealthyRequest()
	request.OutstandingPaise, request.LargestDebtor = 1_000_000, &assistant.Exposure{ID: "farmer", Name: "Ramesh", AmountPaise: 400_000}
	assert.Contains(t, listTips(t, request), assistant.Tip{
		Key: "callLargestDebtor", StakePaise: 400_000, Screen: "farmer_ledger", TargetID: "farmer",
		Parameters: assistant.TipParameters{Name: "Ramesh", Percent: 40},
	})
}

func TestDuesWithoutAPhoneNumberGetATip(t *testing.T) {
	request := newHealthyRequest()
	request.OutstandingPaise, request.OutstandingWithoutPhonePaise = 1_000_000, 300_000
	assert.Contains(t, listKeys(t, request), "addPhoneNumbers")
}

func TestFuelAlertsAreSummedPerTractor(t *testing.T) {
	request := newHealthyRequest()
	request.FuelAlerts = []assistant.Exposure{
		{ID: "a", Name: "Swaraj", AmountPaise: 150_000}, {ID: "b", Name: "Eicher", AmountPaise: 200_000}, {ID: "a", Name: "Swaraj", AmountPaise: 100_000},
	}
	expected := assistant.Tip{Key: "checkFuelAlert", StakePaise: 250_000, Screen: "fuel", TargetID: "a", Parameters: assistant.TipParameters{Name: "Swaraj"}}
	assert.Equal(t, expected, listTips(t, request)[0])
}

func TestTheSuggestedRateIncreaseReachesTheTargetMarginUpToALimit(t *testing.T) {
	for costsPaise, expectedPercent := range map[int64]int64{66_000_000: 10, 120_000_000: 15} {
		request := newHealthyRequest()
		request.CostsPaise = costsPaise
		assert.Equal(t, expectedPercent, listTips(t, request)[0].Parameters.Percent)
	}
}

func TestTheScoreGainCountsOnlyPartsWithData(t *testing.T) {
	request := newHealthyRequest()
	request.OutstandingPaise, request.OutstandingOver60DaysPaise = 1_000_000, 750_000
	request.ScoreParts = []assistant.ScorePart{{Name: "recovery", Weight: 30, Ratio: new(1.0)}, {Name: "recentDues", Weight: 20, Ratio: new(0.25)}, {Name: "fuel", Weight: 15}}
	assert.Equal(t, 30, listTips(t, request)[0].ScoreGain)
}
