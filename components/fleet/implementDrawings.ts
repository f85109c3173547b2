import type { ImplementKind } from '@/domain/entities';

/** SVG geometry in a 48 × 48 view box. */
export interface ImplementDrawing {
  /** Closed subpaths, outlined and filled with the accent colour. */
  bodyPath: string;
  /** Open subpaths, outlined only. */
  linePath?: string;
  wheels: { cx: number; cy: number; r: number }[];
}

export const IMPLEMENT_DRAWINGS: Record<ImplementKind, ImplementDrawing> = {
  rotavator: {
    bodyPath: 'M5 27v-4a6 6 0 0 1 6-6h26a6 6 0 0 1 6 6v4z',
    linePath:
      'M17 17l7-10 7 10M5 27v7h38v-7M11 30.5q3 1 2 3.5t3 7M19 30.5q3 1 2 3.5t3 7M27 30.5q3 1 2 3.5t3 7M35 30.5q3 1 2 3.5t3 7',
    wheels: [],
  },
  cultivator: {
    bodyPath: 'M4 17h40v5H4z',
    linePath:
      'M17 17l7-10 7 10M9 22c6 5 6 14-3 19M19 22c6 5 6 14-3 19M29 22c6 5 6 14-3 19M39 22c6 5 6 14-3 19',
    wheels: [],
  },
  trolley: {
    bodyPath: 'M11 12h34v17H11z',
    linePath: 'M19.5 12v11M28 12v11M36.5 12v11M14 29l-5 5H3M9 34v6',
    wheels: [{ cx: 31, cy: 35, r: 6.5 }],
  },
  thresher: {
    bodyPath: 'M8 19h27v15H8zM13 19L8 8h19l-5 11zM35 23l7-8 3 5-10 10z',
    linePath: 'M8 31H3M40 9l1-3M45 10l1-1',
    wheels: [
      { cx: 14, cy: 38, r: 4 },
      { cx: 29, cy: 38, r: 4 },
      { cx: 21.5, cy: 26.5, r: 3.5 },
    ],
  },
  plough: {
    bodyPath: 'M5 41c7-3 9-8 9-13l11-2c0 8-2 12-6 15zM25 41c7-3 9-8 9-13l11-2c0 8-2 12-6 15z',
    linePath: 'M3 17h30q6 0 6 6v4M13 17q6 0 6 6v4M8 17V7l17 10',
    wheels: [],
  },
  laser_leveler: {
    bodyPath: 'M14 27h17v14H11c4-4 5-9 3-14zM20 6h7v8h-7z',
    linePath: 'M23.5 14v13M15 31H3M31 31h5l4 6M4 10h3M12 10h3M32 10h3M40 10h3',
    wheels: [{ cx: 40, cy: 37, r: 4.5 }],
  },
  harvester: {
    bodyPath: 'M17 33V21h12v-5h12l4 7v10z',
    linePath: 'M17 21l2-11h10v6M34 16l9-8h3M17 29l-5 11H3M8 25v11M3 27.5l10 6M13 27.5l-10 6',
    wheels: [
      { cx: 25, cy: 35, r: 6 },
      { cx: 40, cy: 37, r: 4 },
    ],
  },
  baler: {
    bodyPath: 'M8 33V22a12 12 0 0 1 24-2l-5 13z',
    linePath:
      'M8 29H3M9 33l-3 6M14 22a6 6 0 0 1 11-3M38 34.5a1.5 1.5 0 0 0-3 0 4 4 0 0 0 8 0M31 34.5a7 7 0 1 0 14 0 7 7 0 1 0-14 0',
    wheels: [{ cx: 19, cy: 36, r: 5.5 }],
  },
  custom: {
    bodyPath:
      'M21 5h6l1 5 3 1.5 4.5-3 4 4-3 4.5 1.5 3 5 1v6l-5 1-1.5 3 3 4.5-4 4-4.5-3-3 1.5-1 5h-6l-1-5-3-1.5-4.5 3-4-4 3-4.5L10 28l-5-1v-6l5-1 1.5-3-3-4.5 4-4 4.5 3L20 10z',
    wheels: [{ cx: 24, cy: 24, r: 6.5 }],
  },
};
