/** Runs in the page. Reports each of `elements` that crosses a side of the screen outside a horizontal scroller. */
export function findOverflowDefects(elements: Element[]): string[] {
  function isInHorizontalScroller({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    return (
      ['auto', 'scroll'].includes(getComputedStyle(parentElement).overflowX) ||
      isInHorizontalScroller(parentElement)
    );
  }

  return elements.flatMap((element) => {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1;
    return isOutside && !isInHorizontalScroller(element)
      ? `horizontal overflow: "${element.ariaLabel ?? element.textContent}"`
      : [];
  });
}
