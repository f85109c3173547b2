import { z } from 'zod';

import type { Ledger } from '@/db/ledger';
import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { runWrite } from '@/db/write';
import { dateSchema, idSchema } from '@/domain/entities/fields';
import { LANGUAGES } from '@/domain/language';

const keptTranscriptSchema = z.object({
  id: idSchema,
  text: z.string(),
  language: z.enum(LANGUAGES),
  spokenOn: dateSchema,
});

/** A spoken job that has not reached the session form yet. It stays on this phone. */
export type KeptTranscript = z.output<typeof keptTranscriptSchema>;

const KEPT_TRANSCRIPTS = defineLocalValue('keptTranscripts', z.array(keptTranscriptSchema));

/** Lists the newest first. */
export function listKeptTranscripts(ledger: Ledger): KeptTranscript[] {
  return getLocalValue(ledger, KEPT_TRANSCRIPTS) ?? [];
}

export function saveKeptTranscript(ledger: Ledger, transcript: KeptTranscript): void {
  runWrite(ledger, () =>
    setLocalValue(ledger, KEPT_TRANSCRIPTS, [transcript, ...listKeptTranscripts(ledger)]),
  );
}

export function deleteKeptTranscript(ledger: Ledger, id: string): void {
  const remaining = listKeptTranscripts(ledger).filter((transcript) => transcript.id !== id);
  runWrite(ledger, () => setLocalValue(ledger, KEPT_TRANSCRIPTS, remaining));
}
