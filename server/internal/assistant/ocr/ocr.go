// Package ocr reads the text of an image with the Tesseract executable.
package ocr

import (
	"image"
	"strconv"
	"strings"
)

// MinConfidence is the word confidence, out of 100, from which a reading needs no other confirmation.
const MinConfidence = 85

// Word is one recognised word.
type Word struct {
	Text       string
	Confidence float64
	Bounds     image.Rectangle
}

// Line is the words of one row, left to right.
type Line []Word

// JoinWords returns the words with at least minConfidence, separated by spaces.
func (line Line) JoinWords(minConfidence float64) string {
	var texts []string
	for _, word := range line {
		if word.Confidence >= minConfidence {
			texts = append(texts, word.Text)
		}
	}
	return strings.Join(texts, " ")
}

// String returns all words, separated by spaces.
func (line Line) String() string {
	return line.JoinWords(0)
}

// Columns and row levels of Tesseract's TSV output.
const (
	columnLevel      = 0
	columnLeft       = 6
	columnTop        = 7
	columnWidth      = 8
	columnHeight     = 9
	columnConfidence = 10
	columnText       = 11

	levelLine = "4"
	levelWord = "5"
)

func parseTSV(output string) []Line {
	var lines []Line
	for row := range strings.Lines(output) {
		columns := strings.Split(strings.TrimRight(row, "\r\n"), "\t")
		switch {
		case columns[columnLevel] == levelLine:
			lines = append(lines, nil)
		case columns[columnLevel] == levelWord && len(columns) > columnText && len(lines) > 0:
			lines[len(lines)-1] = append(lines[len(lines)-1], parseWord(columns))
		}
	}
	return lines
}

func parseWord(columns []string) Word {
	parseColumn := func(index int) float64 {
		value, _ := strconv.ParseFloat(columns[index], 64) // A malformed number reads as 0: no confidence.
		return value
	}
	origin := image.Pt(int(parseColumn(columnLeft)), int(parseColumn(columnTop)))
	size := image.Pt(int(parseColumn(columnWidth)), int(parseColumn(columnHeight)))
	return Word{Text: columns[columnText], Confidence: parseColumn(columnConfidence), Bounds: image.Rectangle{Min: origin, Max: origin.Add(size)}}
}
