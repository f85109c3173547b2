import { html } from './html';

/** Table rows are flex blocks because WebKit ignores `break-inside` on a `table-row`. */
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: #434343;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      10pt/1.5 system-ui,
      sans-serif;
    color: #070707;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1 {
    font-size: 14pt;
  }
  h2 {
    margin-bottom: 4pt;
    font-size: 11.5pt;
    color: #00614a;
    break-after: avoid;
  }
  ol,
  ul {
    margin: 0;
    padding-left: 18pt;
  }
  li {
    margin-bottom: 4pt;
    break-inside: avoid;
  }
  section {
    margin-top: 14pt;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    padding-bottom: 10pt;
    border-bottom: 2pt solid #00614a;
  }
  header > :last-child {
    flex: none;
    max-width: 50%;
    text-align: right;
  }
  footer {
    margin-top: 12pt;
    font-size: 8.5pt;
    color: #434343;
    text-align: center;
    break-before: avoid;
  }
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
  }
  tr {
    display: flex;
    border-bottom: 0.5pt solid #e0e0e0;
    break-inside: avoid;
  }
  th,
  td {
    display: block;
    flex: 1 1 0;
    padding: 4pt 6pt;
    text-align: left;
  }
  thead tr {
    background: #00614a;
    color: #ffffff;
  }
  tr.total {
    background: #f4f4f4;
    font-weight: 700;
    break-before: avoid;
  }
  .issuer-name {
    font-size: 17pt;
    font-weight: 700;
    color: #00614a;
  }
  .numeric {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .secondary {
    font-size: 9pt;
    font-weight: 400;
    color: #434343;
  }
  .multiline {
    white-space: pre-line;
  }
  .large {
    font-size: 15pt;
    font-weight: 700;
  }
  .key-amount {
    font-size: 21pt;
    font-weight: 700;
  }
  .columns {
    display: flex;
    gap: 10pt;
    break-inside: avoid;
  }
  .columns > div {
    flex: 1;
  }
  .panel {
    padding: 9pt 12pt;
    border-radius: 8pt;
    background: #f4f4f4;
    break-inside: avoid;
  }
  .key-figure {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
  }
  .danger {
    background: #fdecec;
    color: #9b1111;
  }
  .success {
    background: #e3f7f0;
    color: #00573f;
  }
  .details > div {
    display: flex;
    gap: 10pt;
    padding: 3pt 0;
    border-bottom: 0.5pt solid #e0e0e0;
    break-inside: avoid;
  }
  .details dt {
    flex: 2;
    color: #434343;
  }
  .details dd {
    flex: 3;
    font-weight: 600;
  }
  .signature {
    margin: 40pt 14pt 0 0;
    padding-top: 4pt;
    border-top: 0.75pt solid #070707;
  }
  .blank-box {
    height: 22mm;
    padding: 4pt 8pt;
    border: 0.75pt dashed #8e8e8e;
    border-radius: 6pt;
  }
  .paragraph {
    margin: 4pt 0;
  }
  .writing-line {
    padding-top: 9pt;
    border-bottom: 0.5pt solid #8e8e8e;
  }
  .compact th,
  .compact td {
    padding: 1pt 6pt;
    font-size: 9pt;
  }
  .unbroken {
    break-inside: avoid;
  }
  .qr-code {
    flex: none;
    width: 44mm;
    height: 44mm;
    background: #ffffff;
  }
  .link {
    font-size: 8pt;
    color: #00614a;
    word-break: break-all;
  }
</style>`;
