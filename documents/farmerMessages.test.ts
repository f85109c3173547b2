import { loadAccountParties, loadFarmerReceipt } from '@/db/repositories/farmerStatement';
import { updateProfile } from '@/db/repositories/profile';
import { buildReceiptMessage, buildReminderMessage } from '@/documents/farmerMessages';
import { deriveImplementId } from '@/domain/ids';
import { getLocalizer } from '@/i18n/localizer';
import { addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const localizer = getLocalizer('en');

function createFixture() {
  const ledger = createTestLedger();
  updateProfile(ledger, { businessName: 'Patil Tractors', upiId: 'patil@okaxis' });
  const { id: sessionId, farmerId } = addSession(ledger, { implementId: deriveImplementId('rotavator') });
  return { ledger, farmerId, sessionId };
}

describe('farmer messages', () => {
  it('lists the work, the money received and the balance in a receipt', () => {
    const { ledger, farmerId, sessionId } = createFixture();
    const paymentId = addPayment(ledger, { farmerId, amountPaise: 100_000 }).id;

    const message = buildReceiptMessage(
      loadFarmerReceipt(ledger, farmerId, { sessionId, paymentId }),
      localizer,
    );

    expect(message.split('\n')).toEqual([
      'Namaste Ramesh,',
      'Work done on 15 Jun 2026: Rotavator, 2 acre × ₹1,200 = ₹2,400',
      'Received ₹1,000 (Cash) on 15 Jun 2026. Thank you.',
      'Balance due today: ₹1,400',
      'Pay to UPI ID: patil@okaxis',
      'Patil Tractors',
    ]);
  });

  it('does not ask a settled farmer to pay', () => {
    const { ledger, farmerId } = createFixture();
    const paymentId = addPayment(ledger, { farmerId, amountPaise: 240_000 }).id;

    expect(buildReceiptMessage(loadFarmerReceipt(ledger, farmerId, { paymentId }), localizer)).not.toContain(
      'patil@okaxis',
    );
  });

  it('carries the amount and the UPI ID in a reminder', () => {
    const { ledger, farmerId } = createFixture();
    expect(buildReminderMessage(loadAccountParties(ledger, farmerId), localizer)).toMatch(
      /₹2,400 is due.*\nPay to UPI ID: patil@okaxis/,
    );
  });
});
