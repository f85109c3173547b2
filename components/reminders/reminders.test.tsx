import { act, screen, waitFor } from '@testing-library/react-native';

import { toLocalDate } from '@/domain/dates';
import { addFarmer, addSession } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { FARMER_PHONE, renderFarmerLedger } from '@/test/renderFarmerLedger';
import { chooseOption, pickDate, pressButton } from '@/test/userActions';

function seedOverdueFarmer(ledger) {
  const farmerId = addFarmer(ledger, { name: 'Sunil', village: 'Wadgaon', phone: FARMER_PHONE }).id;
  addSession(ledger, { farmerId, date: '2026-10-05' });
  return farmerId;
}

it('shows a promised date in the collection list', async () => {
  const { openRoute } = await renderApp({
    seedLedger: (ledger) => {
      const reminderAt = toLocalDate('2026-11-25', 9).toISOString();
      addSession(ledger, { farmerId: addFarmer(ledger, { reminderAt }).id });
    },
  });

  await openRoute('CollectionList');

  expect(await screen.findByText(/Promised: 25 Nov/)).toBeOnTheScreen();
});

it('schedules the reminders of a write without its delay when the app enters the background', async () => {
  const { ledger, services } = await renderApp();

  await act(async () => {
    seedOverdueFarmer(ledger);
    services.appLifecycle.emitBackground();
  });

  expect(services.notifier.scheduled.size).toBeGreaterThan(0);
});

describe('notification taps', () => {
  it('opens the ledger with the Call button', async () => {
    const { services } = await renderApp({ seedLedger: seedOverdueFarmer });
    await waitFor(() => expect(services.notifier.scheduled.size).toBeGreaterThan(0));
    const [notification] = services.notifier.scheduled.values();

    await act(async () => services.notifier.emitTap(notification.data));

    expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
  });

  it('opens the ledger on a cold start', async () => {
    const services = createFakeServices();
    await renderApp({
      services,
      seedLedger: (ledger) =>
        services.notifier.setLaunchTap({ screen: 'FarmerLedger', farmerId: seedOverdueFarmer(ledger) }),
    });

    expect(await screen.findByText('Owes you')).toBeOnTheScreen();
  });
});

describe('set reminder', () => {
  it('schedules a notification at 09:00 on the promised date', async () => {
    const { services } = await renderFarmerLedger();
    await pressButton('Remind');
    await chooseOption('In 7 days');
    await pressButton('Set reminder');

    await waitFor(() =>
      expect([...services.notifier.scheduled.values()]).toContainEqual(
        expect.objectContaining({ title: 'Ramesh owes ₹2,400', triggerAt: toLocalDate('2026-11-25', 9) }),
      ),
    );
  });

  it('refuses a time that has passed', async () => {
    await renderFarmerLedger();
    await pressButton('Remind');
    await pickDate('Promised date', '2026-11-18');
    await pressButton('Set reminder');

    expect(await screen.findByText('Choose a time that has not passed.')).toBeOnTheScreen();
  });

  it('explains the permission before the system asks for it', async () => {
    const services = createFakeServices();
    services.notifier.setPermission('undetermined');
    await renderFarmerLedger({ services });
    await pressButton('Remind');
    await pressButton('Set reminder');

    expect(await screen.findByText('Never miss a due')).toBeOnTheScreen();
  });
});

describe('due reminders', () => {
  it('lists an overdue farmer on Home while the permission is denied', async () => {
    const services = createFakeServices();
    services.notifier.setPermission('denied');
    await renderApp({ services, seedLedger: seedOverdueFarmer });

    expect(await screen.findByText(/due for 44 days/)).toBeOnTheScreen();
  });

  it('sends the amount due from the collection list', async () => {
    const { services, openRoute } = await renderApp({ seedLedger: seedOverdueFarmer });
    await openRoute('CollectionList');
    await pressButton('Remind on WhatsApp: Sunil');

    expect(services.links.whatsAppMessages).toEqual([
      { phone: FARMER_PHONE, text: expect.stringContaining('₹2,400 is due') },
    ]);
  });
});
