import { type AllocatableEntry, applyRefundsAndLinks } from './allocation';
import type { BusinessDate } from './dates';

export type DatedEntry = AllocatableEntry & { date: BusinessDate };

export interface OpeningDuePortion {
  /** The date of the credit that covers this part, or `null` for the unpaid part. */
  paidDate: BusinessDate | null;
  amountPaise: number;
}

/** Splits one farmer's opening dues by the credits that `allocateCredits` applies to them. `entries` must be oldest first. */
export function splitOpeningDues(entries: readonly DatedEntry[]): OpeningDuePortion[] {
  if (!entries.some(({ kind }) => kind === 'opening_due')) return [];

  const { charges, credits } = applyRefundsAndLinks(entries);
  const portions: OpeningDuePortion[] = [];
  let creditIndex = 0;
  for (const charge of charges) {
    while (charge.paise > 0) {
      while (credits[creditIndex]?.paise === 0) creditIndex += 1;
      const credit = credits[creditIndex];
      const amountPaise = credit ? Math.min(charge.paise, credit.paise) : charge.paise;
      charge.paise -= amountPaise;
      if (credit) credit.paise -= amountPaise;
      if (charge.entry.kind === 'opening_due')
        portions.push({ paidDate: credit?.entry.date ?? null, amountPaise });
    }
  }
  return portions;
}
