import { Dimensions } from 'react-native';

import { createElement } from '@/dev/preview/dom';
import { previewState, previewStateChanges } from '@/dev/preview/state';

// Icons are hidden text. Chromium honours `text-size-adjust` only while it emulates a phone.
const FONT_SCALE_CSS = `
  body { text-size-adjust: var(--font-scale) }
  [data-testid=unscaled-text], [dir=auto][aria-hidden=true] { text-size-adjust: 100% }`;

/** react-native-web reports a font scale of 1, and again after each resize. */
function reportFontScale(): void {
  Dimensions.get('window').fontScale = previewState.fontScale;
}

function applyFontScale(): void {
  document.body.style.setProperty('--font-scale', `${previewState.fontScale * 100}%`);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

function measureTextWidth(element: Element): number {
  const range = new Range();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width;
}

/** Does what `adjustsFontSizeToFit` does on a phone. */
function shrinkFittedTexts(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-testid=fitted-text]')) {
    const fitKey = [element.textContent, window.innerWidth, previewState.fontScale].join();
    if (element.dataset.fitKey !== fitKey) {
      element.dataset.fitKey = fitKey;
      element.style.removeProperty('text-size-adjust');
      element.style.removeProperty('line-height');
    }
    const boxWidth = element.getBoundingClientRect().width;
    const textWidth = measureTextWidth(element);
    if (boxWidth > 1 && textWidth > boxWidth + 0.02) {
      const percent = parseFloat(getComputedStyle(element).getPropertyValue('text-size-adjust'));
      const fittedPercent = (percent * (boxWidth - 1)) / textWidth;
      // The line keeps its height, which `text-size-adjust` would scale too.
      element.style.lineHeight = `${(element.clientHeight * 100) / fittedPercent}px`;
      element.style.setProperty('text-size-adjust', `${fittedPercent}%`);
    }
  }
}

/** Sizes text as a phone does. A browser has no font scale, and does not shrink text to fit. */
export function simulateTextSizing(): void {
  document.head.append(createElement('style', {}, FONT_SCALE_CSS));
  Dimensions.addEventListener('change', reportFontScale);
  previewStateChanges.subscribe((changes) => changes.fontScale && applyFontScale());
  applyFontScale();

  let frameId = 0;
  new MutationObserver(() => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(shrinkFittedTexts);
  }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
}
