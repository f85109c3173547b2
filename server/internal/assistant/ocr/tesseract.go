package ocr

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io/fs"
	"os"
	"os/exec"
	"time"

	"halbahi/server/internal/assistant"
)

const (
	// singleBlockMode keeps a label and its value on one line however wide the gap between them.
	singleBlockMode = "6"
	// pipeCloseTimeout bounds the wait for output after the process has been killed.
	pipeCloseTimeout = time.Second
)

// languagePacks maps an app language to Tesseract's pack. Tesseract skips a pack that is not installed.
var languagePacks = map[string]string{
	"hi": "hin", "mr": "mar", "gu": "guj", "pa": "pan", "bn": "ben", "ta": "tam", "te": "tel", "kn": "kan", "es": "spa",
}

// Tesseract runs one process per image.
type Tesseract struct {
	// ExecutablePath is a path, or a name to look up in PATH.
	ExecutablePath string
}

// RecognizeLines reads page in English and in language. The process is killed when ctx ends.
func (tesseract Tesseract) RecognizeLines(ctx context.Context, page image.Image, language string) ([]Line, error) {
	var input, diagnostics bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.NoCompression}
	if err := encoder.Encode(&input, page); err != nil {
		return nil, fmt.Errorf("encode page: %w", err)
	}
	packs := "eng"
	if pack, exists := languagePacks[language]; exists {
		packs += "+" + pack
	}

	command := exec.CommandContext(ctx, tesseract.ExecutablePath,
		"stdin", "stdout", "-l", packs, "--psm", singleBlockMode, "-c", "tessedit_do_invert=0", "tsv")
	// OpenMP threads make concurrent processes slower, not faster.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin, command.Stderr, command.WaitDelay = &input, &diagnostics, pipeCloseTimeout
	output, err := command.Output()
	switch {
	case err == nil:
		return parseTSV(string(output)), nil
	case errors.Is(err, exec.ErrNotFound), errors.Is(err, fs.ErrNotExist):
		return nil, fmt.Errorf("%w: %w", assistant.ErrOCRNotInstalled, err)
	case ctx.Err() != nil:
		return nil, fmt.Errorf("run tesseract: %w", ctx.Err())
	default:
		return nil, fmt.Errorf("run tesseract: %w: %s", err, diagnostics.String())
	}
}
