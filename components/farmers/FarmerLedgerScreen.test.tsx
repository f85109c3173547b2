import { screen } from '@testing-library/react-native';

import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { addFarmer, addSession, addSettlement } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { FARMER_PHONE, renderFarmerLedger } from '@/test/renderFarmerLedger';
import { fillField, pressButton, pressDialogButton } from '@/test/userActions';

describe('farmer ledger', () => {
  it('dials the farmer', async () => {
    const { services } = await renderFarmerLedger();
    await pressButton('Call');
    expect(services.links.calledPhones).toEqual([FARMER_PHONE]);
  });

  it('prepends earlier entries with their running balance', async () => {
    await renderFarmerLedger({
      seedAccount: (ledger, farmerId) =>
        Array.from({ length: 5 }, () => addSession(ledger, { farmerId, date: '2026-11-12' })),
    });
    await pressButton('Earlier entries');
    expect(await screen.findByText('Balance ₹2,400')).toBeOnTheScreen();
  });

  it('opens the settlement in which a driver collected cash', async () => {
    const { getCurrentRoute } = await renderFarmerLedger({
      seedAccount: (ledger, farmerId) =>
        addSettlement(ledger, {
          cashCollectedPaise: 50_000,
          collections: [{ id: ledger.createId(), farmerId, amountPaise: 50_000 }],
        }),
    });
    await pressButton(/Cash to Mohan/);
    expect(getCurrentRoute().name).toBe('SettlementForm');
  });

  it('offers to archive a farmer with entries instead of deleting', async () => {
    const { getFarmer } = await renderFarmerLedger();
    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Archive');

    await screen.findByText(/This farmer is archived/);
    expect(getFarmer()).toMatchObject({ archived: true, deleted: false });
  });

  it('restores a deleted farmer with Undo', async () => {
    const {
      seeded: farmer,
      ledger,
      openRoute,
    } = await renderApp({ seedLedger: (ledger) => addFarmer(ledger) });
    await openRoute('FarmerLedger', { farmerId: farmer.id });
    await pressButton('More options');
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await pressButton('Undo');

    expect(findFarmerBalance(ledger, farmer.id)).toMatchObject({ deleted: false });
  });

  it('writes off the whole balance by default', async () => {
    await renderFarmerLedger();
    await pressButton('More options');
    await pressButton('Write off');
    await pressButton('Save');

    expect(await screen.findByText('Balance ₹0')).toBeOnTheScreen();
  });

  it('refuses a discount above the dues', async () => {
    const { openRoute, farmerId } = await renderFarmerLedger();
    await openRoute('AdjustmentForm', { farmerId, kind: 'discount' });
    await fillField('Amount', '2500');
    await pressButton('Save');

    expect(await screen.findByText('Only ₹2,400 is due.')).toBeOnTheScreen();
  });

  it('prompts for a UPI ID before a statement is sent', async () => {
    const { getCurrentRoute } = await renderFarmerLedger();
    await pressButton('Statement');
    await pressButton('Add UPI ID');
    expect(getCurrentRoute().name).toBe('UpiIdForm');
  });
});
