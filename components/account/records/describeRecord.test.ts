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
  it('lists the changed fields and the unchanged amounts', () => {
    const session = addSession(ledger);
    const changedSession = { ...session, quantity: '3', amountPaise: 360_000, note: 'Near the canal' };

    const { fields } = compareVersions(
      describeRecord('workSession', session),
      describeRecord('workSession', changedSession),
    );

    expect(fields.map(({ label, local, server }) => [label, local, server])).toEqual([
      ['Quantity', '2 acre', '3 acre'],
      ['Rate', '₹1,200', '₹1,200'],
      ['Amount', '₹2,400', '₹3,600'],
      ['Note', null, 'Near the canal'],
    ]);
  });
});
