/** Runs in the page. Reports each word or amount of `textElements` that wraps in its middle. */
export function findBrokenWords(textElements: Element[]): string[] {
  const WORD_PATTERN = /[^\s/–-]+/g;

  function isOnSeveralLines(node: Node, startIndex: number, endIndex: number): boolean {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return new Set([...range.getClientRects()].map((rect) => Math.round(rect.top))).size > 1;
  }

  return textElements
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap((node) =>
      [...node.data.matchAll(WORD_PATTERN)]
        // An email address or a UPI ID can be wider than any screen.
        .filter(([word]) => !word.includes('@'))
        .filter((match) => isOnSeveralLines(node, match.index, match.index + match[0].length))
        .map(([word]) => `broken word "${word}": "${node.data.slice(0, 60)}"`),
    );
}
