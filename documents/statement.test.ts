import { loadFarmerStatement } from '@/db/repositories/farmerStatement';
import { updateProfile } from '@/db/repositories/profile';
import { renderStatement } from '@/documents/statement';
import { getLocalizer } from '@/i18n/localizer';
import { addAdjustment, addFarmer, addPayment, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

const MAY = { from: '2026-05-01', to: '2026-05-31' };

/** Bills ₹2,400 in each of April, May and June. */
function createFixture() {
  const ledger = createTestLedger();
  updateProfile(ledger, { businessName: 'Patil Tractors', upiId: 'patil@okaxis' });
  const farmerId = addFarmer(ledger).id;
  for (const date of ['2026-04-10', '2026-05-10', '2026-06-10']) addSession(ledger, { farmerId, date });
  const renderHtml = (range = null) =>
    renderStatement(loadFarmerStatement(ledger, farmerId, range), getLocalizer('en'));
  return { ledger, farmerId, renderHtml };
}

function extractText(markup) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('renderStatement', () => {
  it('continues a period from the balance brought forward', () => {
    expect(extractText(createFixture().renderHtml(MAY))).toContain(
      'Balance brought forward ₹2,400 10 May 2026 Tractor work 2 acre × ₹1,200 ₹2,400 ₹4,800 Total',
    );
  });

  it("asks for today's balance in a statement of a past period", () => {
    expect(createFixture().renderHtml(MAY)).toContain('am=7200');
  });

  it('omits the link without a UPI ID', () => {
    const { ledger, renderHtml } = createFixture();
    updateProfile(ledger, { upiId: null });
    expect(renderHtml()).not.toContain('upi://');
  });

  it('omits the link when nothing is due', () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addPayment(ledger, { farmerId, amountPaise: 720_000 });
    expect(renderHtml()).not.toContain('upi://');
  });

  it('names a negative balance an advance', () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addPayment(ledger, { farmerId, amountPaise: 800_000 });
    expect(extractText(renderHtml())).toContain('Advance today ₹800');
  });

  it("leaves out the owner's notes", () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addAdjustment(ledger, { farmerId, kind: 'write_off', note: 'Never pays' });
    expect(renderHtml()).not.toContain('Never pays');
  });
});
