import { z } from 'zod';

import { defineLocalValue, getLocalValue, setLocalValue } from '@/db/localValues';
import { createTestLedger } from '@/test/createTestLedger';

const DRAFT = defineLocalValue('draft', z.object({ note: z.string() }));

it('returns the latest value of a key', () => {
  const ledger = createTestLedger();
  setLocalValue(ledger, DRAFT, { note: 'first' });
  setLocalValue(ledger, DRAFT, { note: 'second' });

  expect(getLocalValue(ledger, DRAFT)).toEqual({ note: 'second' });
});

it('removes a key that is set to null', () => {
  const ledger = createTestLedger();
  setLocalValue(ledger, DRAFT, { note: 'first' });
  setLocalValue(ledger, DRAFT, null);

  expect(getLocalValue(ledger, DRAFT)).toBeNull();
});

it('returns null for a stored value that the schema rejects', () => {
  const ledger = createTestLedger();
  setLocalValue(ledger, defineLocalValue(DRAFT.key, z.number()), 1);

  expect(getLocalValue(ledger, DRAFT)).toBeNull();
});
