import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/records';
import { workTimerSchema, type WorkTimer } from '@/domain/workTimer';

const WORK_TIMER = defineLocalValue('workTimer', workTimerSchema);

export function findWorkTimer(ledger: Ledger): WorkTimer | null {
  return getLocalValue(ledger, WORK_TIMER);
}

/** Stores this phone's one timer, or removes it for `null`. */
export function saveWorkTimer(ledger: Ledger, timer: WorkTimer | null): void {
  runWrite(ledger, () => setLocalValue(ledger, WORK_TIMER, timer));
}
