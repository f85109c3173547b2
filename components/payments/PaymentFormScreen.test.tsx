import { screen } from '@testing-library/react-native';

import { findRecord } from '@/db/findRecords';
import { listContractPayables } from '@/db/repositories/contracts';
import { listUnpaidCharges } from '@/db/repositories/farmerLedger';
import { updateProfile } from '@/db/repositories/profile';
import { addContract, addPayment, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { FARMER_PHONE, renderFarmerLedger } from '@/test/renderFarmerLedger';
import { chooseOption, fillField, pressButton, pressDialogButton, toggleSwitch } from '@/test/userActions';

describe('payment form', () => {
  it('records a full payment in two taps from the ledger', async () => {
    await renderFarmerLedger();
    await pressButton('Add payment');
    await pressButton('Save');

    expect(await screen.findByText('Balance ₹0')).toBeOnTheScreen();
  });

  it('saves nothing until an overpayment is confirmed', async () => {
    const { getFarmer } = await renderFarmerLedger();
    await pressButton('Add payment');
    await fillField('Amount', '3000');
    await pressButton('Save');

    await screen.findByText(/The extra ₹600/);
    expect(getFarmer().balancePaise).toBe(240_000);
    await pressDialogButton('Keep as advance');
    expect(await screen.findByText('Advance ₹600')).toBeOnTheScreen();
  });

  it('settles the remainder with a discount', async () => {
    const { getFarmer } = await renderFarmerLedger();
    await pressButton('Add payment');
    await fillField('Amount', '2000');
    await toggleSwitch('Discount the remaining ₹400');
    await pressButton('Save');

    expect(await screen.findByText('Discount')).toBeOnTheScreen();
    expect(getFarmer()).toMatchObject({ balancePaise: 0, receivedPaise: 200_000 });
  });

  it('covers the linked session and leaves the older one unpaid', async () => {
    const { ledger, farmerId, sessionId } = await renderFarmerLedger({
      seedAccount: (ledger, farmerId) => addSession(ledger, { farmerId, date: '2026-11-15', quantity: '3' }),
    });
    await pressButton('Add payment');
    await pressButton('Payment for');
    await chooseOption(/15 Nov 2026/);
    await screen.findByDisplayValue('3600');
    await pressButton('Save');

    await screen.findByText('− ₹3,600');
    expect(listUnpaidCharges(ledger, farmerId)).toMatchObject([{ id: sessionId, unpaidPaise: 240_000 }]);
  });

  it('takes a contract token without the overpayment warning', async () => {
    const {
      seeded: contract,
      ledger,
      openRoute,
    } = await renderApp({ seedLedger: (ledger) => addContract(ledger, { status: 'locked' }) });
    await openRoute('PaymentForm', { farmerId: contract.farmerId, contractId: contract.id });
    await pressButton('Save');

    await screen.findByText('₹20,000 received');
    expect(listContractPayables(ledger, contract.farmerId)).toEqual([]);
  });

  it('keeps the link to a fully paid session through an edit', async () => {
    const {
      seeded: payment,
      ledger,
      openRoute,
    } = await renderApp({
      seedLedger(ledger) {
        const { id: sessionId, farmerId, amountPaise } = addSession(ledger);
        return addPayment(ledger, { sessionId, farmerId, amountPaise });
      },
    });
    await openRoute('PaymentForm', { paymentId: payment.id });
    await chooseOption('UPI');
    await pressButton('Save');

    expect(findRecord(ledger, 'payment', payment.id)).toMatchObject({
      mode: 'upi',
      sessionId: payment.sessionId,
    });
  });

  it('sends a receipt in one tap after saving', async () => {
    const { services } = await renderFarmerLedger();
    await pressButton('Add payment');
    await pressButton('Save');
    await pressButton('Send receipt');

    expect(services.links.whatsAppMessages).toEqual([
      { phone: FARMER_PHONE, text: expect.stringContaining('Received ₹2,400 (Cash)') },
    ]);
  });

  it('starts from the amount shown in the QR code', async () => {
    await renderFarmerLedger({ seedAccount: (ledger) => updateProfile(ledger, { upiId: 'patil@okaxis' }) });
    await pressButton('Show QR');
    await fillField('Amount', '500');
    await pressButton('Money received');

    expect(await screen.findByRole('radio', { name: 'UPI' })).toBeChecked();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });
});
