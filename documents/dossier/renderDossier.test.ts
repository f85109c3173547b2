import { loadDossier } from '@/db/reports/dossier';
import { getLocalizer } from '@/i18n/localizer';
import { TRANSLATED_LANGUAGES } from '@/i18n/translations';
import { addExpense, addFarmer, addLoan, addSession } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

import { renderDossier } from './renderDossier';

let ledger;

beforeEach(() => {
  ledger = createTestLedger();
  const { id: farmerId } = addFarmer(ledger, { name: 'Sitaram', village: 'Wadgaon' });
  for (const date of ['2026-02-10', TEST_TODAY]) addSession(ledger, { farmerId, date });
});

function renderLedger(language = 'en') {
  return renderDossier(loadDossier(ledger), getLocalizer(language));
}

describe('renderDossier', () => {
  it('names no farmer', () => {
    expect(renderLedger()).not.toMatch(/Sitaram|Wadgaon/);
  });

  it('states the period that it covers', () => {
    expect(renderLedger()).toContain('1 Feb 2026 – 15 Jun 2026');
  });

  it('states that the score is not a bureau score', () => {
    expect(renderLedger()).toContain('is not a credit bureau score');
  });

  it('shows "No debt" without loans', () => {
    expect(renderLedger()).toContain('No debt');
  });

  it("escapes markup in a lender's name", () => {
    addLoan(ledger, { lender: '<i>L&T</i>' });

    expect(renderLedger()).toContain('&lt;i&gt;L&amp;T&lt;/i&gt;');
  });

  it('draws a loss with valid bar geometry', () => {
    addExpense(ledger, { amountPaise: 5_000_000 });

    expect(renderLedger()).not.toMatch(/(height|y)="(-|NaN)/);
  });

  it.each(TRANSLATED_LANGUAGES)('resolves every key and placeholder in %s', (language) => {
    expect(renderLedger(language)).not.toMatch(/{{|(dossier|credit)\.[a-z]/);
  });
});
