package assistant

// AuditRequest holds the owner's own figures. Sums cover the last 12 months; balances are as of today.
type AuditRequest struct {
	Language   string      `json:"language"`
	ScoreParts []ScorePart `json:"scoreParts"`

	RevenuePaise    int64 `json:"revenuePaise"`
	CostsPaise      int64 `json:"costsPaise"`
	DieselCostPaise int64 `json:"dieselCostPaise"`
	WriteOffsPaise  int64 `json:"writeOffsPaise"`

	OutstandingPaise             int64 `json:"outstandingPaise"`
	OutstandingOver60DaysPaise   int64 `json:"outstandingOver60DaysPaise"`
	OutstandingWithoutPhonePaise int64 `json:"outstandingWithoutPhonePaise"`
	CashWithDriversPaise         int64 `json:"cashWithDriversPaise"`
	HasUPIID                     bool  `json:"hasUpiId"`

	FuelIntervalCount int        `json:"fuelIntervalCount"`
	OverdueTaskCount  int        `json:"overdueTaskCount"`
	LargestDebtor     *Exposure  `json:"largestDebtor,omitempty"`
	FuelAlerts        []Exposure `json:"fuelAlerts,omitempty"`
}

// ScorePart is one part of the fleet score. Ratio is nil when the part has no data.
type ScorePart struct {
	Name   string   `json:"name"`
	Weight float64  `json:"weight"`
	Ratio  *float64 `json:"ratio"`
}

// Exposure is an amount tied to one farmer or one tractor.
type Exposure struct {
	ID          string `json:"id"`
	Name        string `json:"name"`
	AmountPaise int64  `json:"amountPaise"`
}

// AuditReport holds three to five tips, the largest stake first. Only a language model writes Summary.
type AuditReport struct {
	Tips    []Tip  `json:"tips"`
	Summary string `json:"summary,omitempty"`
}

// Tip is one action, the rupees that depend on it and the screen where it is taken.
// openapi.yaml lists the keys, the screens and the parameters of each key.
type Tip struct {
	Key        string        `json:"key"`
	StakePaise int64         `json:"stakePaise"`
	IsEstimate bool          `json:"isEstimate"`
	Screen     string        `json:"screen"`
	TargetID   string        `json:"targetId,omitempty"`
	ScoreGain  int           `json:"scoreGain,omitempty"`
	Parameters TipParameters `json:"parameters"`
}

// TipParameters holds the values that the tip's key uses besides the stake.
type TipParameters struct {
	Name    string `json:"name,omitempty"`
	Count   int    `json:"count,omitempty"`
	Percent int64  `json:"percent,omitempty"`
}
