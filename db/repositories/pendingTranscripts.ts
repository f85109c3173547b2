import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/write';
import { dateSchema, idSchema } from '@/domain/entities/fields';
import { LANGUAGES } from '@/domain/language';

const pendingTranscriptSchema = z.object({
  id: idSchema,
  text: z.string(),
  language: z.enum(LANGUAGES),
  spokenOn: dateSchema,
});

/** A spoken job that is not saved as a session yet. It stays on this phone. */
export type PendingTranscript = z.output<typeof pendingTranscriptSchema>;

const PENDING_TRANSCRIPTS = defineLocalValue('pendingTranscripts', z.array(pendingTranscriptSchema));

/** Lists the newest first. */
export function listPendingTranscripts(ledger: Ledger): PendingTranscript[] {
  return getLocalValue(ledger, PENDING_TRANSCRIPTS) ?? [];
}

export function savePendingTranscript(ledger: Ledger, transcript: PendingTranscript): void {
  runWrite(ledger, () =>
    setLocalValue(ledger, PENDING_TRANSCRIPTS, [transcript, ...listPendingTranscripts(ledger)]),
  );
}

export function deletePendingTranscript(ledger: Ledger, id: string): void {
  const remaining = listPendingTranscripts(ledger).filter((transcript) => transcript.id !== id);
  runWrite(ledger, () => setLocalValue(ledger, PENDING_TRANSCRIPTS, remaining));
}
