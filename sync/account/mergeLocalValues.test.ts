import { randomUUID } from 'node:crypto';

import type { Ledger } from '@/db/ledger';
import { listPendingTranscripts, savePendingTranscript } from '@/db/repositories/pendingTranscripts';
import { findWorkTimer, saveWorkTimer } from '@/db/repositories/workTimer';
import { startTimer } from '@/domain/workTimer';
import { mergeLedgers } from '@/sync/account/mergeLedgers';
import { findLastBackupFileTime, recordBackupFile } from '@/sync/backup/backupAge';
import { createTestLedger } from '@/test/createTestLedger';

let source: Ledger;
let target: Ledger;

beforeEach(() => {
  source = createTestLedger();
  target = createTestLedger();
});

const addTranscript = (ledger: Ledger, text: string) =>
  savePendingTranscript(ledger, { id: randomUUID(), text, language: 'en', spokenOn: '2026-11-18' });

const addTimer = (ledger: Ledger, startedAt: number) =>
  saveWorkTimer(ledger, startTimer({ farmerId: null, implementId: null }, new Date(startedAt)));

describe('a file merge', () => {
  it.each([1, 2])('keeps each voice note of both files once after %i run(s)', (runCount) => {
    addTranscript(target, 'First');
    addTranscript(source, 'Second');
    addTranscript(source, 'Third');

    for (let runIndex = 0; runIndex < runCount; runIndex++) mergeLedgers(source, target);

    expect(listPendingTranscripts(target).map(({ text }) => text)).toEqual(['Third', 'Second', 'First']);
  });

  it.each([
    ['source', 2_000, 1_000],
    ['target', 1_000, 2_000],
  ])("keeps the %s file's timer when that one started later", (_file, sourceStart, targetStart) => {
    addTimer(source, sourceStart);
    addTimer(target, targetStart);

    mergeLedgers(source, target);

    expect(findWorkTimer(target)?.startedAt).toBe(2_000);
  });

  it("does not count the source's backup file as a backup of the target", () => {
    recordBackupFile(source, '2026-11-18T04:30:00.000Z');

    mergeLedgers(source, target);

    expect(findLastBackupFileTime(target)).toBeNull();
  });
});
