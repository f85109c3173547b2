// Package builtin assembles the assistant that needs no language model.
package builtin

import (
	"cmp"
	"fmt"
	"runtime"
	"time"

	"halbahi/server/internal/assistant"
	"halbahi/server/internal/assistant/advisor"
	"halbahi/server/internal/assistant/audit"
	"halbahi/server/internal/assistant/ocr"
	"halbahi/server/internal/assistant/scanner"
	"halbahi/server/internal/assistant/vocabulary"
	"halbahi/server/internal/assistant/voice"
)

const scanTimeout = 15 * time.Second

// Settings configures the scanner. The zero value selects the defaults.
type Settings struct {
	// TesseractPath defaults to "tesseract", looked up in PATH.
	TesseractPath string `env:"TESSERACT_PATH"`
	// ScanConcurrency defaults to half of the CPUs, which leaves the rest for sync.
	ScanConcurrency uint16 `env:"SCAN_CONCURRENCY"`
}

// Assistant holds the built-in implementation of each route.
type Assistant struct {
	VoiceParser *voice.Parser
	Scanner     *scanner.Scanner
	Advisor     *advisor.Advisor
	Auditor     audit.Auditor
}

// New returns the built-in assistant. It panics if an embedded data file is invalid, which the tests rule out.
func New(settings Settings) Assistant {
	catalog, err := vocabulary.GetCatalog()
	if err != nil {
		panic(fmt.Errorf("builtin: %w", err))
	}
	fleetAdvisor, err := advisor.New(catalog)
	if err != nil {
		panic(fmt.Errorf("builtin: %w", err))
	}
	parser := voice.NewParser(catalog)
	documentScanner := scanner.New(scanner.Options{
		Recognizer:     ocr.Tesseract{ExecutablePath: cmp.Or(settings.TesseractPath, "tesseract")},
		SessionParser:  parser,
		MaxConcurrency: cmp.Or(int(settings.ScanConcurrency), max(1, runtime.GOMAXPROCS(0)/2)),
		Timeout:        scanTimeout,
	})
	return Assistant{VoiceParser: parser, Scanner: documentScanner, Advisor: fleetAdvisor}
}

// GetServices returns the implementations behind their interfaces.
func (a Assistant) GetServices() assistant.Services {
	return assistant.Services{VoiceParser: a.VoiceParser, Scanner: a.Scanner, Advisor: a.Advisor, Auditor: a.Auditor}
}
