import { compareVersions } from '@/components/account/records/compareVersions';
import { createRecordDescriber } from '@/components/account/records/describeRecord';
import { deleteRecord } from '@/db/records';
import { ENTITY_TYPES, type EntityType } from '@/domain/entities';
import { getLocalizer } from '@/i18n/localizer';
import { addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { addRecordOfType } from '@/test/simulation/entityOperations';

const ledger = createTestLedger();

function describeRecord(entityType: EntityType, payload: object) {
  const record = { entityType, payload };
  return createRecordDescriber(ledger, [record], getLocalizer('en'))(record);
}

describe('describeRecord', () => {
  it.each(ENTITY_TYPES)('describes a %s without any id or translation key', (entityType) => {
    const { title, subtitle, fields } = describeRecord(entityType, addRecordOfType(ledger, entityType));
    const texts = [title, subtitle, ...fields.flatMap(({ label, value }) => [label, value])];

    expect(texts.join('\n')).not.toMatch(/[a-z]\.[a-z]|[\da-f]{8}-|undefined|null/);
  });

  it('names the farmer of a payment even after that farmer was deleted', () => {
    const payment = addPayment(ledger, { farmerId: addFarmer(ledger, { name: 'गीता देवी' }).id });
    deleteRecord(ledger, 'farmer', payment.farmerId);

    expect(describeRecord('payment', payment)).toMatchObject({
      title: 'गीता देवी',
      subtitle: 'Payment · 15 Jun 2026',
      amount: '₹1,000',
    });
  });
});

describe('compareVersions', () => {
  function compareSessionWith(...edits: object[]) {
    const session = addSession(ledger);
    const original = describeRecord('workSession', session);
    const editedVersions = edits.map((edit) => describeRecord('workSession', { ...session, ...edit }));
    const fields = compareVersions(original, [original, ...editedVersions]);
    return fields.map(({ label, value, isDifferent }) => [label, value, isDifferent]);
  }

  it('lists the changed fields and the unchanged amounts', () => {
    expect(compareSessionWith({ quantity: '3', amountPaise: 360_000 })).toEqual([
      ['Quantity', '2 acre', true],
      ['Rate', '₹1,200', false],
      ['Amount', '₹2,400', true],
    ]);
  });

  it('lists a blank field that only the third version fills', () => {
    expect(compareSessionWith({ quantity: '3' }, { note: 'Near the canal' })).toContainEqual([
      'Note',
      null,
      true,
    ]);
  });
});
