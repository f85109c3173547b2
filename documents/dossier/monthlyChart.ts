import type { MonthlyTotals } from '@/db/reports/totals';
import { html, type SafeHtml } from '@/documents/layout';
import type { Localizer } from '@/i18n/localizer';

const WIDTH = 516;
const PLOT_TOP = 34;
const PLOT_HEIGHT = 88;
const HEIGHT = PLOT_TOP + PLOT_HEIGHT + 18;
const BAR_WIDTH = 14;
const LEGEND_ITEM_WIDTH = 100;
const COLORS = { revenue: '#00614a', profit: '#7fd1b0', loss: '#9b1111', axis: '#8e8e8e' };

function renderLegendItem(index: number, color: string, label: string): SafeHtml {
  const x = index * LEGEND_ITEM_WIDTH;
  return html`<rect x="${x}" y="3" width="9" height="9" fill="${color}" /><text x="${x + 13}" y="11"
      >${label}</text
    >`;
}

/** Renders revenue and net profit as paired bars. A loss extends below the axis. */
export function renderMonthlyChart(months: MonthlyTotals[], { t, format }: Localizer): SafeHtml {
  const amountsPaise = months.flatMap(({ revenuePaise, netProfitPaise }) => [revenuePaise, netProfitPaise]);
  const maxPaise = Math.max(1, ...amountsPaise);
  const minPaise = Math.min(0, ...amountsPaise);
  const calculateY = (paise: number): number =>
    PLOT_TOP + (PLOT_HEIGHT * (maxPaise - paise)) / (maxPaise - minPaise);
  const axisY = calculateY(0);

  function renderBar(x: number, paise: number, color: string): SafeHtml {
    const y = calculateY(paise);
    return html`<rect
      x="${x}"
      y="${Math.min(y, axisY)}"
      width="${BAR_WIDTH}"
      height="${Math.abs(y - axisY)}"
      fill="${color}"
    />`;
  }

  const barGroups = months.map(({ month, revenuePaise, netProfitPaise }, index) => {
    const centerX = (WIDTH * (index + 0.5)) / months.length;
    return html`<g text-anchor="middle">
      ${renderBar(centerX - BAR_WIDTH, revenuePaise, COLORS.revenue)}
      ${renderBar(centerX, netProfitPaise, netProfitPaise < 0 ? COLORS.loss : COLORS.profit)}
      <text x="${centerX - BAR_WIDTH / 2}" y="${calculateY(Math.max(0, revenuePaise)) - 3}"
        >${format.compactRupees(revenuePaise)}</text
      >
      <text x="${centerX}" y="${HEIGHT - 5}">${format.shortMonth(month)}</text>
    </g>`;
  });

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="8.5">
    ${renderLegendItem(0, COLORS.revenue, t('dossier.months.revenue'))}
    ${renderLegendItem(1, COLORS.profit, t('dossier.months.profit'))} ${barGroups}
    <path d="M0 ${axisY}H${WIDTH}" stroke="${COLORS.axis}" stroke-width="0.5" />
  </svg>`;
}
