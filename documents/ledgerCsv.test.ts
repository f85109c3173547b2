import type { Ledger } from '@/db/ledger';
import { deleteRecord, runWrite } from '@/db/records';
import { parseFarmerCsv } from '@/documents/farmerCsv';
import { exportLedgerCsv } from '@/documents/ledgerCsv';
import type { SheetKind } from '@/documents/ledgerSheets';
import { BATCH_SIZE } from '@/domain/batches';
import { getLocalizer } from '@/i18n/localizer';
import { addAdjustment, addContract, addExpense, addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

let ledger: Ledger;
let farmerId: string;

beforeEach(() => {
  ledger = createTestLedger();
  farmerId = addFarmer(ledger, { name: 'रमेश', village: 'Wadgaon', phone: '+919876543210' }).id;
});

const exportText = async (kind: SheetKind, { range = null, localizer = getLocalizer('en') } = {}) =>
  (await exportLedgerCsv(ledger, { kind, range }, localizer))?.join('') ?? null;
const exportDataLines = async (...parameters: Parameters<typeof exportText>) =>
  (await exportText(...parameters)).split('\r\n').slice(1, -1);

describe('exportLedgerCsv', () => {
  it('starts with a byte order mark and translated headings', async () => {
    expect(await exportText('balances', { localizer: getLocalizer('hi') })).toMatch(/^\ufeffनाम,/);
  });

  it('writes an hourly session in decimal hours', async () => {
    addSession(ledger, { farmerId, durationMinutes: 150, ratePaise: 80_000 });

    expect(await exportDataLines('sessions')).toEqual(['2026-06-15,रमेश,Wadgaon,,,2.5,Hour,800,2000,2000,']);
  });

  it('writes no amount for a session that a contract bills', async () => {
    addSession(ledger, { farmerId, contractId: addContract(ledger, { farmerId }).id });

    expect(await exportDataLines('sessions')).toEqual(['2026-06-15,रमेश,Wadgaon,,,2,Acre,,0,0,']);
  });

  it('writes only the payments of the range that are not deleted', async () => {
    addPayment(ledger, { farmerId, date: '2026-05-31' });
    addPayment(ledger, { farmerId, date: '2026-06-01', amountPaise: 97_850 });
    deleteRecord(ledger, 'payment', addPayment(ledger, { farmerId }).id);

    const lines = await exportDataLines('payments', { range: { from: '2026-06-01', to: '2026-06-30' } });

    expect(lines).toEqual(['2026-06-01,रमेश,978.50,Cash,,,']);
  });

  it('writes adjustments as other entries', async () => {
    addPayment(ledger, { farmerId });
    addAdjustment(ledger, { farmerId, kind: 'discount', amountPaise: 45_000 });

    expect(await exportDataLines('otherEntries')).toEqual(['2026-06-15,रमेश,Discount,450,']);
  });

  it('writes an advance as a positive amount in its own column', async () => {
    addPayment(ledger, { farmerId, amountPaise: 50_000 });

    expect(await exportDataLines('balances')).toEqual(['रमेश,,Wadgaon,98765 43210,0,500,0,0,500']);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('keeps the name %j as text', async (name) => {
    addFarmer(ledger, { name });

    expect(await exportText('balances')).toContain(`"'${name}"`);
  });

  it('uses semicolons and decimal commas in Spanish', async () => {
    addExpense(ledger, { category: 'spares', amountPaise: 97_850 });

    const lines = await exportDataLines('expenses', { localizer: { ...getLocalizer('en'), language: 'es' } });

    expect(lines).toEqual(['2026-06-15;Spare parts;978,50;;;']);
  });

  it('writes every row of a sheet that spans batches', async () => {
    const dates = Array.from({ length: BATCH_SIZE + 1 }, (_, index) => `2026-06-0${1 + (index % 9)}`);
    runWrite(ledger, () => dates.forEach((date) => addPayment(ledger, { farmerId, date })));

    expect(await exportDataLines('payments')).toHaveLength(BATCH_SIZE + 1);
  });

  it('returns null for a sheet without rows', async () => {
    expect(await exportText('expenses')).toBeNull();
  });

  it.each(['en', 'hi'] as const)('writes balances that the import reads back in %s', async (language) => {
    addAdjustment(ledger, { farmerId, amountPaise: 800_000 });

    const text = await exportText('balances', { localizer: getLocalizer(language) });

    expect(parseFarmerCsv(text, language).farmers).toEqual([
      { name: 'रमेश', village: 'Wadgaon', phone: '+919876543210', openingDuePaise: 800_000 },
    ]);
  });
});
