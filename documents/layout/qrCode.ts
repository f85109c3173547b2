import { create as createQrCode } from 'qrcode';

import { html, type SafeHtml } from './html';

const QUIET_ZONE_MODULES = 4;

/** Renders `text` as inline SVG, because printing on iOS cannot load a local image. */
export function renderQrCode(text: string): SafeHtml {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) => {
    const x = (index % size) + QUIET_ZONE_MODULES;
    const y = Math.floor(index / size) + QUIET_ZONE_MODULES;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  const sideLength = size + 2 * QUIET_ZONE_MODULES;
  return html`<svg class="qr-code" viewBox="0 0 ${sideLength} ${sideLength}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}
