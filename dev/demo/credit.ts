import { saveRecord } from '@/db/records';
import { loadCreditAssessment } from '@/db/reports/credit';
import { saveCreditSnapshot } from '@/db/repositories/creditSnapshots';
import type { DemoContext } from '@/dev/demo/context';
import { deriveDemoId } from '@/dev/demo/ids';
import { addMonths, toLocalDate } from '@/domain/dates';
import type { Payload } from '@/domain/entities';

const SNAPSHOT_AGES_MONTHS = [10, 7];

const LOANS: Payload<'loan'>[] = [
  {
    lender: 'Gramin Bank',
    instalmentPaise: 9_000_000,
    frequency: 'half_yearly',
    outstandingPaise: 41_000_000,
    isClosed: false,
  },
  {
    lender: 'Kisan Credit Society',
    instalmentPaise: 450_000,
    frequency: 'monthly',
    outstandingPaise: 0,
    isClosed: true,
  },
];

export function addDemoCredit({ ledger, today }: DemoContext): void {
  for (const [index, loan] of LOANS.entries())
    saveRecord(ledger, 'loan', loan, deriveDemoId(`loan-${index}`));

  for (const ageMonths of SNAPSHOT_AGES_MONTHS) {
    const pastLedger = { ...ledger, getNow: () => toLocalDate(addMonths(today, -ageMonths)) };
    const assessment = loadCreditAssessment(pastLedger);
    if (assessment) saveCreditSnapshot(pastLedger, assessment);
  }
}
