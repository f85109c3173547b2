package advisor

import (
	"cmp"
	"math"

	"halbahi/server/internal/assistant"
)

// highUseRatio is the threshold of the app's fuel alert: more than 25% above the usual figure.
const highUseRatio = 1.25

func (s scenario) explainDieselUse() []message {
	var messages []message
	for _, implement := range s.implements {
		litresPerHour := s.estimateLitresPerHour(implement)
		estimate := message{Key: assistant.MessageDieselPerHour, Parameters: parameters{
			ImplementKind: implement.Kind, Horsepower: s.tractor.Horsepower, LitresPerHour: roundLitres(litresPerHour),
		}}
		if acresPerHour := s.estimateAcresPerHour(implement); acresPerHour > 0 {
			estimate.Key = assistant.MessageDieselPerAcre
			estimate.Parameters.LitresPerAcre = roundLitres(litresPerHour / acresPerHour)
		}
		messages = append(messages, estimate)
	}
	return append(messages, s.compareMeasuredUse(), message{Key: assistant.MessageEstimateNote})
}

// explainHighDieselUse lists the causes that the owner's records support before the general ones.
func (s scenario) explainHighDieselUse() []message {
	comparison := s.compareMeasuredUse()
	messages := []message{comparison}
	// Heavier work is not theft: a leak comes first only when no implement explains the figure.
	isBeyondAnyWork := s.tractor.LitresPerHour > s.estimateHeaviestUse()*highUseRatio
	if isBeyondAnyWork {
		messages = append(messages, message{Key: assistant.MessageCauseLeakOrTheft})
	}
	if count := s.tractor.OverdueTaskCount; count > 0 {
		messages = append(messages, message{Key: assistant.MessageCauseOverdueService, Parameters: parameters{Count: count}})
	}
	for _, implement := range s.implements {
		if implement.isSizeStated && s.classifyFit(implement) != assistant.MessageImplementFits {
			messages = append(messages, s.describeSize(assistant.MessageCauseOverload, implement, implement.size))
		}
	}
	if !isBeyondAnyWork {
		messages = append(messages, message{Key: assistant.MessageCauseHeavyWork})
	}
	return append(messages, message{Key: assistant.MessageCauseAirFilter}, message{Key: assistant.MessageCauseDriving})
}

// compareMeasuredUse compares with the tractor's own baseline or, without one, with its heaviest work.
func (s scenario) compareMeasuredUse() message {
	measured := s.tractor.LitresPerHour
	if measured == 0 {
		return message{Key: assistant.MessageNotMeasured}
	}
	expected := cmp.Or(s.tractor.BaselineLitresPerHour, s.estimateHeaviestUse())
	comparison := parameters{LitresPerHour: roundLitres(measured), ExpectedLitresPerHour: roundLitres(expected)}
	if measured <= expected*highUseRatio {
		return message{Key: assistant.MessageMeasuredNormal, Parameters: comparison}
	}
	comparison.CostPaise = roundUpPaise((measured-expected)*float64(s.dieselPricePaise), assistant.PaisePerRupee)
	return message{Key: assistant.MessageMeasuredHigh, Parameters: comparison}
}

func (s scenario) estimateHeaviestUse() float64 {
	var heaviest float64
	for _, implement := range s.implements {
		heaviest = max(heaviest, s.estimateLitresPerHour(implement))
	}
	return heaviest
}

// estimateLitresPerHour takes half of the consumption as fixed by the engine's size, and half as
// proportional to the power that the implement draws.
func (s scenario) estimateLitresPerHour(implement sizedImplement) float64 {
	horsepower := float64(s.tractor.Horsepower)
	fullLoadLitresPerHour := horsepower * s.reference.PTOShareOfEngineHP.Value * s.reference.FullLoadLitresPerPTOHPHour.Value
	demand := float64(implement.getRequiredHorsepower()) / horsepower
	return fullLoadLitresPerHour * min(1, implement.reference.FullLoadShare*(1+demand)/2)
}

// estimateAcresPerHour slows an underpowered tractor in proportion. It is 0 for work not measured by area.
func (s scenario) estimateAcresPerHour(implement sizedImplement) float64 {
	speedShare := min(1, float64(s.tractor.Horsepower)/float64(implement.getRequiredHorsepower()))
	return implement.size * implement.reference.AcresPerHourPerSize * speedShare
}

// roundLitres keeps one decimal place and never returns 0, which JSON would omit.
func roundLitres(litres float64) float64 {
	return max(1, math.Round(litres*10)) / 10
}
