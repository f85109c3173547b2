package advisor

import (
	"bytes"
	_ "embed"
	"fmt"
	"math"

	"go.yaml.in/yaml/v3"
)

//go:embed reference.yaml
var referenceFile []byte

type source struct {
	URL  string `yaml:"url"`
	Note string `yaml:"note"`
}

type figure struct {
	Value  float64 `yaml:"value"`
	Source string  `yaml:"source"`
}

// referenceData is the schema of reference.yaml, whose comments explain each figure.
type referenceData struct {
	Sources                     map[string]source             `yaml:"sources"`
	FullLoadLitresPerPTOHPHour  figure                        `yaml:"fullLoadLitresPerPtoHpHour"`
	PTOShareOfEngineHP          figure                        `yaml:"ptoShareOfEngineHp"`
	MarginalHPShare             figure                        `yaml:"marginalHpShare"`
	DefaultDieselRupeesPerLitre figure                        `yaml:"defaultDieselRupeesPerLitre"`
	DefaultDailyWageRupees      figure                        `yaml:"defaultDailyWageRupees"`
	WorkingHoursPerDay          figure                        `yaml:"workingHoursPerDay"`
	LubricantShareOfDiesel      figure                        `yaml:"lubricantShareOfDiesel"`
	TractorRupeesPerHPHour      figure                        `yaml:"tractorRupeesPerHpHour"`
	SuggestedMarkup             figure                        `yaml:"suggestedMarkup"`
	Implements                  map[string]implementReference `yaml:"implements"`
}

type implementReference struct {
	Source        string    `yaml:"source"`
	SizeUnit      string    `yaml:"sizeUnit"`
	Sizes         []float64 `yaml:"sizes"`
	BaseHP        float64   `yaml:"baseHp"`
	HPPerSize     float64   `yaml:"hpPerSize"`
	FullLoadShare float64   `yaml:"fullLoadShare"`
	// AcresPerHourPerSize is 0 for work that is not measured by area.
	AcresPerHourPerSize float64 `yaml:"acresPerHourPerSize"`
	RupeesPerHour       float64 `yaml:"rupeesPerHour"`
}

func loadReferenceData() (*referenceData, error) {
	decoder := yaml.NewDecoder(bytes.NewReader(referenceFile))
	decoder.KnownFields(true)
	var reference referenceData
	if err := decoder.Decode(&reference); err != nil {
		return nil, fmt.Errorf("decode reference.yaml: %w", err)
	}
	return &reference, nil
}

func (reference implementReference) calculateRequiredHorsepower(size float64) int {
	return int(math.Round(reference.BaseHP + reference.HPPerSize*size))
}

// findLargestSize returns the largest standard size that horsepower drives, or 0 if there is none.
func (reference implementReference) findLargestSize(horsepower int) float64 {
	var largestSize float64
	for _, size := range reference.Sizes {
		if reference.calculateRequiredHorsepower(size) <= horsepower {
			largestSize = size
		}
	}
	return largestSize
}

// isPlausibleSize rejects a figure in another unit, such as a rotavator's 42 blades.
func (reference implementReference) isPlausibleSize(size float64) bool {
	const maxExtrapolation = 1.5
	return size >= reference.Sizes[0] && size <= reference.Sizes[len(reference.Sizes)-1]*maxExtrapolation
}
