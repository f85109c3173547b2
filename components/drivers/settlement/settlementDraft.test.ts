import { updateRecord } from '@/db/records';
import { addFarmer, addPayment, addSettlement } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

import { loadSettlementDraft } from './settlementDraft';

it('shows the corrected farmer and amount of a linked payment', () => {
  const ledger = createTestLedger();
  const { id: paymentId, farmerId, amountPaise } = addPayment(ledger);
  const settlementId = addSettlement(ledger, {
    cashCollectedPaise: amountPaise,
    collections: [{ id: ledger.createId(), farmerId, amountPaise, paymentId }],
  }).id;
  const correctFarmerId = addFarmer(ledger, { name: 'Geeta' }).id;

  updateRecord(ledger, 'payment', paymentId, { farmerId: correctFarmerId, amountPaise: 70_000 });

  expect(loadSettlementDraft(ledger, { settlementId }, 'en')?.initialValues.collections).toMatchObject([
    { farmerId: correctFarmerId, amount: '700' },
  ]);
});
