/** Runs in the page. Reports each pair of `textElements` that overlap on the same surface. */
export function findOverlappingTexts(textElements: Element[]): string[] {
  /** A sheet, a toast or a footer may cover a list, because it has its own background or scroller. */
  function findSurface(element: Element): Element {
    const { backgroundColor, overflow } = getComputedStyle(element);
    const isSurface = backgroundColor.startsWith('rgb(') || /auto|scroll/.test(overflow);
    return isSurface || !element.parentElement ? element : findSurface(element.parentElement);
  }

  function listVisibleLineRects(element: Element): DOMRect[] {
    const range = new Range();
    range.selectNodeContents(element);
    const lineRects = [...range.getClientRects()];
    if (getComputedStyle(element).overflow === 'visible') return lineRects;
    const { right, bottom } = element.getBoundingClientRect();
    return lineRects
      .filter((rect) => rect.top + rect.height / 2 < bottom)
      .map((rect) => new DOMRect(rect.x, rect.y, Math.min(rect.right, right) - rect.x, rect.height));
  }

  /** A line's rectangle is taller than its glyphs, so a third of its height may overlap. */
  function areOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > 1 && height > Math.max(first.height, second.height) / 3;
  }

  const texts = textElements.map((element) => ({
    element,
    surface: findSurface(element),
    rects: listVisibleLineRects(element),
  }));

  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => second.surface === first.surface && !first.element.contains(second.element))
      .filter((second) =>
        first.rects.some((rect) => second.rects.some((other) => areOverlapping(rect, other))),
      )
      .map(
        (second) => `overlapping text: "${first.element.textContent}" and "${second.element.textContent}"`,
      ),
  );
}
