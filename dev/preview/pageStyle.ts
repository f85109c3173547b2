import { createElement } from '@/dev/preview/dom';

// The fonts are the ones that Android ships for the Indic scripts, and text has React Native's flex defaults.
// Fields draw their own focus ring. The transform confines modals, whose position is fixed, to the body.
const PAGE_CSS = `
  body :is([dir=auto], input, textarea) {
    font-family: 'Noto Sans', 'Noto Sans Bengali', 'Noto Sans Devanagari', 'Noto Sans Gujarati',
      'Noto Sans Gurmukhi', 'Noto Sans Kannada', 'Noto Sans Tamil', 'Noto Sans Telugu', system-ui;
  }
  :where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }
  input, textarea { outline: none }
  @media (min-width: 768px) {
    html { display: flex; justify-content: center; overflow: hidden; background: gainsboro }
    body { width: 390px; transform: translateX(0) }
  }`;

/** Gives the page a phone's fonts and, in a wide window, a phone's width. */
export function applyPageStyle(): void {
  document.head.append(createElement('style', {}, PAGE_CSS));
}
