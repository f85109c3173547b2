import type { Ledger } from '@/db/ledger';
import type { Random } from '@/dev/demo/random';
import type { BusinessDate } from '@/domain/dates';

/** What each part of the demo ledger receives. A part runs in its own transaction, after the earlier parts. */
export interface DemoContext {
  ledger: Ledger;
  random: Random;
  /** 14 months before `today`. */
  firstDate: BusinessDate;
  today: BusinessDate;
}
