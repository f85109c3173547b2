import { screen, waitFor } from '@testing-library/react-native';

import { findDriver } from '@/db/repositories/drivers';
import { addDriver, addSettlement } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, pressDialogButton } from '@/test/userActions';

/** Opens the ledger of a driver whom the owner owes ₹300 for one shift. */
async function openDriverLedger() {
  const {
    ledger,
    services,
    seeded: driverId,
    openRoute,
  } = await renderApp({
    seedLedger: (emptyLedger) =>
      addSettlement(emptyLedger, {
        driverId: addDriver(emptyLedger, {
          name: '<b>Mohan</b>',
          phone: '+919876543210',
          dailyWagePaise: 50_000,
        }).id,
        date: '2026-11-17',
        cashCollectedPaise: 50_000,
        expenses: [{ id: emptyLedger.createId(), category: 'spares', amountPaise: 80_000 }],
      }).driverId,
  });
  await openRoute('DriverLedger', { driverId });
  return { services, getBalancePaise: () => findDriver(ledger, driverId)?.balancePaise };
}

it('offers to pay exactly what is owed', async () => {
  await openDriverLedger();

  await pressButton('Pay driver');
  await pressButton('Save');

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

it('adds cash taken from the driver to the balance', async () => {
  await openDriverLedger();

  await pressButton('Take cash');
  await fillField('Amount', '200');
  await pressButton('Save');

  expect(await screen.findByText('You owe ₹500')).toBeOnTheScreen();
});

it('shows the corrected balance after a shift is edited', async () => {
  await openDriverLedger();

  await pressButton(/Collected ₹500/);
  await fillField('Cash collected', '1000');
  await pressButton('Save');

  expect(await screen.findByText('Owes you')).toBeOnTheScreen();
  expect(screen.getByText('₹200')).toBeOnTheScreen();
});

it('deletes a shift and restores it with Undo', async () => {
  const { getBalancePaise } = await openDriverLedger();
  await pressButton(/Collected ₹500/);
  await pressButton('Delete');
  await pressDialogButton('Delete');
  await screen.findByText('Nothing written yet');

  await pressButton('Undo');

  expect(getBalancePaise()).toBe(30_000);
});

describe('adding wages for all days on 18 November', () => {
  async function postAllDays() {
    await pressButton('Wages');
    await pressButton('Mark all days');
    await pressButton('Save');
  }

  it('posts 18 daily wages', async () => {
    const { getBalancePaise } = await openDriverLedger();

    await postAllDays();

    expect(getBalancePaise()).toBe(30_000 + 18 * 50_000);
  });

  it('makes those days unavailable the next time', async () => {
    await openDriverLedger();
    await postAllDays();

    await pressButton('Wages');

    expect(await screen.findByRole('checkbox', { name: '18 Nov 2026', checked: true })).toBeDisabled();
  });

  it("replaces the wage switch of today's settlement with a notice", async () => {
    await openDriverLedger();
    await postAllDays();

    await pressButton('Settle shift');

    expect(await screen.findByText('The wage of ₹500 for this day is already added.')).toBeOnTheScreen();
  });
});

describe('the statement', () => {
  async function sendStatement() {
    const { services } = await openDriverLedger();
    await pressButton('Statement');
    await pressButton('Send on WhatsApp');
    await waitFor(() => expect(services.sharing.whatsAppShares).toHaveLength(1));
    return { html: services.pdf.createdFiles[0]?.html, phone: services.sharing.whatsAppShares[0]?.phone };
  }

  it("goes to the driver's WhatsApp with the balance in words", async () => {
    expect(await sendStatement()).toEqual({
      phone: '+919876543210',
      html: expect.stringContaining('Owner owes ₹300'),
    });
  });

  it("escapes the driver's name", async () => {
    expect((await sendStatement()).html).toContain('&lt;b&gt;Mohan&lt;/b&gt;');
  });
});

it('offers to archive, not delete, a driver with entries', async () => {
  await openDriverLedger();

  await pressButton('Edit driver');

  expect(await screen.findByRole('switch', { name: 'Archive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});
