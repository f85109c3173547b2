import { html, type HtmlContent, type SafeHtml } from './html';

export interface TableColumn {
  heading: string;
  /** Columns without a width share the remaining space equally. */
  widthPercent?: number;
  isNumeric?: boolean;
}

export interface Table {
  columns: TableColumn[];
  rows: HtmlContent[][];
  totalRow?: HtmlContent[];
}

function renderCellAttributes({ widthPercent, isNumeric }: TableColumn): SafeHtml {
  const style = widthPercent !== undefined && `flex: 0 0 ${widthPercent}%`;
  return html`class="${isNumeric && 'numeric'}" style="${style}"`;
}

function renderCells(columns: TableColumn[], cells: HtmlContent[]): SafeHtml[] {
  return columns.map((column, index) => html`<td ${renderCellAttributes(column)}>${cells[index]}</td>`);
}

/** A row never splits across pages. Chromium repeats the headings on each page; WebKit prints them once. */
export function renderTable({ columns, rows, totalRow }: Table): SafeHtml {
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th ${renderCellAttributes(column)}>${column.heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(columns, row)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(columns, totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
}
