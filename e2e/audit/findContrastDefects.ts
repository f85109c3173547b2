/** Runs in the page. Reports each of `textElements` below 7:1 on its background, or on any stop of its gradient. */
export function findContrastDefects(textElements: Element[]): string[] {
  const MIN_CONTRAST_RATIO = 7;

  function parseColors(css: string): number[][] {
    return [...css.matchAll(/rgba?\(([^)]+)\)/g)].map(([, channels = '']) => channels.split(',').map(Number));
  }

  function blendColors(foreground: number[], background: number[]): number[] {
    const alpha = foreground[3] ?? 1;
    return background.map((channel, index) => (foreground[index] ?? 0) * alpha + channel * (1 - alpha));
  }

  function listBackgrounds(element: Element | null): number[][] {
    if (!element) return [[255, 255, 255]];
    // A gradient is a layer that fills its parent, behind the parent's other children.
    const gradient = element.querySelector<HTMLElement>(':scope > [style*=gradient]');
    const ownColors = parseColors(
      gradient?.style.backgroundImage ?? getComputedStyle(element).backgroundColor,
    );
    return listBackgrounds(element.parentElement).flatMap((parentColor) =>
      ownColors.map((color) => blendColors(color, parentColor)),
    );
  }

  function calculateLuminance(color: number[]): number {
    const [red = 0, green = 0, blue = 0] = color
      .map((channel) => channel / 255)
      .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function calculateContrastRatio(color: number[], background: number[]): number {
    const luminances = [blendColors(color, background), background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  return textElements.flatMap((element) => {
    if (element.closest('[aria-disabled=true]')) return [];
    const style = getComputedStyle(element, element.matches(':placeholder-shown') ? '::placeholder' : null);
    const [color = []] = parseColors(element instanceof SVGElement ? style.fill : style.color);
    const ratio = Math.min(
      ...listBackgrounds(element).map((background) => calculateContrastRatio(color, background)),
    );
    return ratio < MIN_CONTRAST_RATIO
      ? `contrast ${ratio.toFixed(2)}:1: "${element.textContent || element.ariaLabel}"`
      : [];
  });
}
