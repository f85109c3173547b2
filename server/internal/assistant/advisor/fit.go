package advisor

import "halbahi/server/internal/assistant"

func (s scenario) explainImplementFit() []message {
	var messages []message
	for _, implement := range s.implements {
		verdict := s.classifyFit(implement)
		if implement.isSizeStated {
			messages = append(messages, s.describeSize(verdict, implement, implement.size))
		}
		if !implement.isSizeStated || verdict != assistant.MessageImplementFits {
			messages = append(messages, s.recommendSize(implement))
		}
	}
	return append(messages, message{Key: assistant.MessageEstimateNote})
}

func (s scenario) classifyFit(implement sizedImplement) assistant.MessageKey {
	availableShare := float64(s.tractor.Horsepower) / float64(implement.getRequiredHorsepower())
	switch {
	case availableShare >= 1:
		return assistant.MessageImplementFits
	case availableShare >= s.reference.MarginalHPShare.Value:
		return assistant.MessageImplementMarginal
	default:
		return assistant.MessageImplementOverloaded
	}
}

func (s scenario) recommendSize(implement sizedImplement) message {
	if size := implement.reference.findLargestSize(s.tractor.Horsepower); size > 0 {
		return s.describeSize(assistant.MessageRecommendedSize, implement, size)
	}
	return s.describeSize(assistant.MessageTractorTooSmall, implement, implement.reference.Sizes[0])
}

func (s scenario) describeSize(key assistant.MessageKey, implement sizedImplement, size float64) message {
	return message{Key: key, Parameters: parameters{
		ImplementKind:      implement.Kind,
		Size:               size,
		SizeUnit:           implement.reference.SizeUnit,
		Horsepower:         s.tractor.Horsepower,
		RequiredHorsepower: implement.reference.calculateRequiredHorsepower(size),
	}}
}
