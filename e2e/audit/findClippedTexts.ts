/** Runs in the page. Reports each of `textElements` that an ellipsis, its own box or an ancestor cuts off. */
export function findClippedTexts(textElements: Element[]): string[] {
  const TOLERANCE = 1.5;

  function isTruncated(element: Element): boolean {
    const { overflowY, fontSize, whiteSpace } = getComputedStyle(element);
    if (whiteSpace === 'nowrap') {
      // A fraction of a pixel causes an ellipsis, and `scrollWidth` is rounded.
      const range = new Range();
      range.selectNodeContents(element);
      return range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.05;
    }
    const hiddenHeight = overflowY === 'visible' ? 0 : element.scrollHeight - element.clientHeight;
    return element.scrollWidth > element.clientWidth + TOLERANCE || hiddenHeight > parseFloat(fontSize) / 2;
  }

  function isInputTruncated(input: HTMLInputElement): boolean {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    // Typed text scrolls in its field, but a number must be read whole.
    const isScrollable = input.value !== '' && !['decimal', 'numeric', 'tel'].includes(input.inputMode);
    return (
      !isScrollable &&
      context.measureText(input.value || input.placeholder).width > input.clientWidth + TOLERANCE
    );
  }

  function isClippedBy(ancestor: Element | null, rect: DOMRect): boolean {
    if (!ancestor) return false;
    const { overflow } = getComputedStyle(ancestor);
    if (/auto|scroll/.test(overflow)) return false;
    if (overflow === 'visible') return isClippedBy(ancestor.parentElement, rect);
    const { left, right, top, bottom } = ancestor.getBoundingClientRect();
    return Math.max(left - rect.left, rect.right - right, top - rect.top, rect.bottom - bottom) > TOLERANCE;
  }

  return textElements.flatMap((element) => {
    if (element instanceof HTMLTextAreaElement) return [];
    if (element instanceof HTMLInputElement) {
      return isInputTruncated(element) ? `truncated text: "${element.value || element.placeholder}"` : [];
    }
    if (isTruncated(element)) return `truncated text: "${element.textContent}"`;
    // A dismissed toast slides out of the screen.
    if (element.closest('[aria-hidden=true]')) return [];
    return isClippedBy(element.parentElement, element.getBoundingClientRect())
      ? `clipped text: "${element.textContent}"`
      : [];
  });
}
