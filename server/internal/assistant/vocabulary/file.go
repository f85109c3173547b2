package vocabulary

import (
	"bytes"
	"embed"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"

	"halbahi/server/internal/assistant/decimal"
)

const (
	countingRowLength         = 10
	irregularCountingRowCount = 10
)

//go:embed languages/*.yaml
var languageFiles embed.FS

// wordList is a comma-separated list of words and phrases.
type wordList string

func (list wordList) splitWords() []string {
	var words []string
	for word := range strings.SplitSeq(string(list), ",") {
		if word = strings.TrimSpace(word); word != "" {
			words = append(words, word)
		}
	}
	return words
}

// languageFile is the schema of languages/<code>.yaml. docs/assistant.md describes each key.
type languageFile struct {
	Fallback            string               `yaml:"fallback"`
	SoundFolds          wordList             `yaml:"soundFolds"`
	GroupsDigitsWithDot bool                 `yaml:"groupsDigitsWithDot"`
	Counting            []wordList           `yaml:"counting"`
	Numbers             map[float64]wordList `yaml:"numbers"`
	Multipliers         map[float64]wordList `yaml:"multipliers"`
	FractionPrefixes    map[float64]wordList `yaml:"fractionPrefixes"`
	FractionSuffixes    map[float64]wordList `yaml:"fractionSuffixes"`
	Days                map[float64]wordList `yaml:"days"`
	Implements          map[string]wordList  `yaml:"implements"`
	Tasks               map[string]wordList  `yaml:"tasks"`
	Units               map[string]wordList  `yaml:"units"`
	Words               map[string]wordList  `yaml:"words"`
	Suffixes            wordList             `yaml:"suffixes"`
	VerbStems           wordList             `yaml:"verbStems"`
	NameSuffixes        wordList             `yaml:"nameSuffixes"`
	NameStems           wordList             `yaml:"nameStems"`
	NameHonorifics      wordList             `yaml:"nameHonorifics"`
	NameEndings         wordList             `yaml:"nameEndings"`
	Keywords            map[Keyword]wordList `yaml:"keywords"`
}

var kindsByWordGroup = map[string]Kind{
	"decimalPoint": DecimalPoint, "conjunction": Conjunction, "otherUnit": OtherUnit, "currency": Currency,
	"per": Per, "rate": RateMarker, "total": TotalMarker, "payment": PaymentMarker, "daysAgo": DaysAgo,
	"preposition": Preposition, "postposition": Postposition, "honorific": Honorific,
	"reference": ReferenceLabel, "place": PlaceLabel, "otherName": OtherNameLabel, "article": Article, "filler": Filler, "name": Unknown,
}

func readLanguageFile(language string) (languageFile, error) {
	var file languageFile
	content, err := languageFiles.ReadFile("languages/" + language + ".yaml")
	if err != nil {
		return file, fmt.Errorf("read file: %w", err)
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(&file); err != nil {
		return file, fmt.Errorf("decode file: %w", err)
	}
	return file, nil
}

// groupWordsByEntry returns the words of each meaning.
func (file languageFile) groupWordsByEntry() (map[Entry][]string, error) {
	groups := map[Entry][]string{}
	for kind, lists := range map[Kind]map[float64]wordList{
		Number: file.Numbers, Multiplier: file.Multipliers, Day: file.Days,
		FractionPrefix: file.FractionPrefixes, FractionSuffix: file.FractionSuffixes,
	} {
		for value, list := range lists {
			groups[Entry{Kind: kind, Value: decimal.Decimal(value * float64(decimal.One))}] = list.splitWords()
		}
	}
	for kind, lists := range map[Kind]map[string]wordList{Implement: file.Implements, Task: file.Tasks, Unit: file.Units} {
		for name, list := range lists {
			groups[Entry{Kind: kind, Name: name}] = list.splitWords()
		}
	}
	for groupName, list := range file.Words {
		kind, isKnown := kindsByWordGroup[groupName]
		if !isKnown {
			return nil, fmt.Errorf("unknown word group %q", groupName)
		}
		groups[Entry{Kind: kind}] = list.splitWords()
	}
	for rowIndex, row := range file.Counting {
		cells := row.splitWords()
		if len(cells) != countingRowLength {
			return nil, fmt.Errorf("counting row %d has %d numbers, expected %d", rowIndex, len(cells), countingRowLength)
		}
		for columnIndex, cell := range cells {
			entry := Entry{Kind: Number, Value: decimal.Decimal(rowIndex*countingRowLength+columnIndex) * decimal.One}
			entry.HasIrregularCounting = len(file.Counting) == irregularCountingRowCount
			groups[entry] = append(groups[entry], strings.Split(cell, "/")...)
		}
	}
	return groups, nil
}

// collectEntries returns the meaning of each normalised word, and refuses a word with two meanings.
func (file languageFile) collectEntries() (map[string]Entry, error) {
	groups, err := file.groupWordsByEntry()
	if err != nil {
		return nil, err
	}
	entries := map[string]Entry{}
	var ambiguousWords []string
	for entry, words := range groups {
		for _, word := range words {
			key := NormalizeWord(word)
			if existing, exists := entries[key]; exists && existing != entry {
				ambiguousWords = append(ambiguousWords, word)
			}
			entries[key] = entry
		}
	}
	if len(ambiguousWords) > 0 {
		return nil, fmt.Errorf("words with two meanings: %q", ambiguousWords)
	}
	return entries, nil
}
