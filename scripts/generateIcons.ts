import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const BRAND_DIRECTORY = path.resolve('assets/brand');
const markSvg = readFileSync(path.join(BRAND_DIRECTORY, 'mark.svg'), 'utf8');

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#00795C"/><stop offset="1" stop-color="#004A43"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

/** Centres `svg` on the 100 × 100 canvas at `size` units. */
function centerSvg(svg: string, size: number): string {
  const offset = (100 - size) / 2;
  return svg.replace('<svg ', `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" `);
}

/** Android tints notification and themed icons, so only their alpha channel is visible. */
function buildSilhouette(size: number): string {
  const maskSvg = markSvg.replaceAll('#004A43', '#000000').replaceAll('#19D7B7', '#FFFFFF');
  return `<mask id="mark">${centerSvg(maskSvg, size)}</mask>
    <rect width="100" height="100" fill="#FFFFFF" mask="url(#mark)"/>`;
}

function writePng(fileName: string, sizePixels: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(BRAND_DIRECTORY, fileName), image.render().asPng());
}

writePng('icon.png', 1024, GRADIENT_BACKGROUND + centerSvg(markSvg, 80));
// Launchers mask an adaptive icon down to a circle of 61% of its width.
writePng('adaptive-icon.png', 1024, centerSvg(markSvg, 56));
writePng('monochrome-icon.png', 1024, buildSilhouette(56));
writePng('notification-icon.png', 96, buildSilhouette(100));
writePng('splash.png', 800, centerSvg(markSvg, 88));
