import { html, type HtmlContent, type SafeHtml } from './html';

export interface LabelledValue {
  label: string;
  value: HtmlContent;
}

export interface KeyFigure extends LabelledValue {
  tone?: 'danger' | 'success';
}

export function renderSection(heading: string, content: HtmlContent): SafeHtml {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** Renders one row of panels. Up to four fit the page. */
export function renderKeyFigures(figures: KeyFigure[]): SafeHtml {
  const panels = figures.map(
    ({ label, value, tone }) =>
      html`<div class="panel key-figure ${tone}">
        <p>${label}</p>
        <p class="large">${value}</p>
      </div>`,
  );
  return html`<section class="columns">${panels}</section>`;
}

/** Renders label and value rows, omitting those whose `value` is `null`. */
export function renderDetails(details: LabelledValue[]): SafeHtml {
  const rows = details
    .filter(({ value }) => value !== null)
    .map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd class="multiline">${value}</dd>
        </div>`,
    );
  return html`<dl class="details">${rows}</dl>`;
}

/** Renders one row of signature lines, each with the signatory's role (`label`) and name (`value`). */
export function renderSignatures(signatories: LabelledValue[]): SafeHtml {
  const lines = signatories.map(
    ({ label, value }) =>
      html`<div class="signature">
        <strong>${label}</strong>
        <p>${value}</p>
      </div>`,
  );
  return html`<section class="columns">${lines}</section>`;
}
