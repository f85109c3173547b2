/** Runs in the page. Reports each of `controls` that has no label or is smaller than 48 dp. */
export function findControlDefects(controls: Element[]): string[] {
  const MIN_TARGET_SIZE = 48;

  return controls.flatMap((control) => {
    const label = control.ariaLabel ?? control.textContent ?? '';
    // An icon is a private-use character, which is neither a letter nor a number.
    if (!/[\p{L}\p{N}]/u.test(label)) return `no label: ${control.outerHTML.slice(0, 160)}`;

    const { width, height } = control.getBoundingClientRect();
    const isTooSmall = Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
    return isTooSmall ? `target of ${Math.round(width)} × ${Math.round(height)} dp: "${label}"` : [];
  });
}
