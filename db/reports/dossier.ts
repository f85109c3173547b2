import type { Ledger } from '@/db/ledger';
import { type CreditAssessment, loadCreditAssessment } from '@/db/reports/credit';
import { type AgingBucketDues, loadAgingBuckets } from '@/db/reports/dues';
import type { MonthlyTotals } from '@/db/reports/totals';
import { listLoans } from '@/db/repositories/loans';
import { getProfile } from '@/db/repositories/profile';
import { listActiveTractors } from '@/db/repositories/tractors';
import { type DateRange, getTrailingMonthsRange, toBusinessDate } from '@/domain/dates';
import type { Loan, Profile, Tractor } from '@/domain/entities';

/** Everything that the dossier PDF shows. It holds no farmer's details. */
export interface Dossier {
  profile: Profile;
  period: DateRange;
  assessment: CreditAssessment;
  /** The months of `period`. */
  months: MonthlyTotals[];
  aging: AgingBucketDues[];
  tractors: Tractor[];
  loans: Loan[];
}

function hasFigures({ revenuePaise, receivedPaise, refundsPaise, netProfitPaise }: MonthlyTotals): boolean {
  return [revenuePaise, receivedPaise, refundsPaise, netProfitPaise].some((paise) => paise !== 0);
}

/** Drops the empty months before the first session, which would read as months without work. */
function listReportedMonths({ months, input }: CreditAssessment): MonthlyTotals[] {
  const firstSessionIndex = months.length - input.monthCount;
  return months.slice(months.findIndex((month, index) => index >= firstSessionIndex || hasFigures(month)));
}

/** Throws while the ledger has too little history for a score. */
export function loadDossier(ledger: Ledger): Dossier {
  const assessment = loadCreditAssessment(ledger);
  if (assessment === null) throw new Error('The ledger has too little history for a dossier');

  const today = toBusinessDate(ledger.getNow());
  const months = listReportedMonths(assessment);
  return {
    profile: getProfile(ledger),
    period: { from: getTrailingMonthsRange(today, months.length).from, to: today },
    assessment,
    months,
    aging: loadAgingBuckets(ledger),
    tractors: listActiveTractors(ledger),
    loans: listLoans(ledger),
  };
}
