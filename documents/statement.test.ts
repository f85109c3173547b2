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
  it('continues a period from the balance brought forward', async () => {
    expect(extractText(await createFixture().renderHtml(MAY))).toContain(
      'Balance brought forward ₹2,400 10 May 2026 Tractor work 2 acre × ₹1,200 ₹2,400 ₹4,800 Total',
    );
  });

  it("asks for today's balance in a statement of a past period", async () => {
    expect(await createFixture().renderHtml(MAY)).toContain('am=7200');
  });

  it('omits the link without a UPI ID', async () => {
    const { ledger, renderHtml } = createFixture();
    updateProfile(ledger, { upiId: null });
    expect(await renderHtml()).not.toContain('upi://');
  });

  it('omits the link when nothing is due', async () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addPayment(ledger, { farmerId, amountPaise: 720_000 });
    expect(await renderHtml()).not.toContain('upi://');
  });

  it('names a negative balance an advance', async () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addPayment(ledger, { farmerId, amountPaise: 800_000 });
    expect(extractText(await renderHtml())).toContain('Advance today ₹800');
  });

  it("leaves out the owner's notes", async () => {
    const { ledger, farmerId, renderHtml } = createFixture();
    addAdjustment(ledger, { farmerId, kind: 'write_off', note: 'Never pays' });
    expect(await renderHtml()).not.toContain('Never pays');
  });
});
