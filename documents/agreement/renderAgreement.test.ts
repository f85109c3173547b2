import { saveRecord } from '@/db/records';
import { loadAgreement } from '@/db/reports/agreement';
import { getLocalizer } from '@/i18n/localizer';
import { TRANSLATED_LANGUAGES } from '@/i18n/translations';
import { addContract } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

import { renderAgreement } from './renderAgreement';

function renderContract(overrides = {}, language = 'en') {
  const ledger = createTestLedger();
  const { id } = addContract(ledger, { status: 'locked', ...overrides });
  return renderAgreement(loadAgreement(ledger, id), getLocalizer(language));
}

describe('renderAgreement', () => {
  it('states the price in figures and words', async () => {
    expect(await renderContract()).toContain('₹1,00,000 (One Lakh Rupees Only)');
  });

  it('numbers its ten clauses in order', async () => {
    const clauseNumbers = [...(await renderContract()).matchAll(/<h2>(\d+)\./g)].map(([, number]) =>
      Number(number),
    );

    expect(clauseNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it.each([
    ['0b8f1c1e-6f0a-4c56-9a53-3d2f6a7b8c9d', '0B8F1C1E'],
    ['019b8f1c-6f0a-7c56-9a53-3d2f6a7b8c9d', '6A7B8C9D'],
  ])('takes the reference from the random digits of the id %s', async (id, reference) => {
    const ledger = createTestLedger();
    saveRecord(ledger, 'contract', addContract(ledger), id);

    expect(await renderAgreement(loadAgreement(ledger, id), getLocalizer('en'))).toContain(reference);
  });

  it('deducts the token from the first milestone', async () => {
    expect(await renderContract()).toMatch(/First half.*?₹50,000.*?₹30,000.*?Second half/s);
  });

  it('names the party that supplies the diesel', async () => {
    expect(await renderContract({ dieselSupplier: 'farmer' })).toContain('The Farmer supplies the diesel');
  });

  it('marks only a draft as not final', async () => {
    expect(await renderContract({ status: 'draft' })).toContain('These terms are not final');
    expect(await renderContract()).not.toContain('These terms are not final');
  });

  it("escapes markup in the owner's text", async () => {
    expect(await renderContract({ scope: '<b>Plough & level</b>' })).toContain(
      '&lt;b&gt;Plough &amp; level&lt;/b&gt;',
    );
  });

  it.each(TRANSLATED_LANGUAGES)('resolves every key and placeholder in %s', async (language) => {
    expect(await renderContract({}, language)).not.toMatch(/{{|agreement\.[a-z]/);
  });
});
