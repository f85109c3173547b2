import { screen, waitFor } from '@testing-library/react-native';

import { addFarmer, addSession } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pickDate, pressButton } from '@/test/userActions';

function seedFarmers(ledger) {
  addFarmer(ledger, { name: 'Anil Kale', village: 'Wadgaon' });
  addSession(ledger, { farmerId: addFarmer(ledger, { name: 'Sunil Kale', village: 'Rampur' }).id });
  addSession(ledger, {
    farmerId: addFarmer(ledger, { name: 'Madhav Kale', archived: true }).id,
    quantity: '1',
  });
}

async function renderFarmers(options = {}) {
  const app = await renderApp({ seedLedger: seedFarmers, ...options });
  await openTab('Farmers');
  await screen.findByText('Anil Kale');
  return app;
}

async function expectListedNames(expectedNames) {
  await waitFor(() =>
    expect(screen.getAllByText(/Kale$/).map(({ props }) => props.children)).toEqual(expectedNames),
  );
}

describe('farmer list', () => {
  it('lists active farmers with the highest dues first', async () => {
    await renderFarmers();
    await expectListedNames(['Sunil Kale', 'Anil Kale']);
  });

  it('includes archived farmers among those who owe', async () => {
    await renderFarmers();
    await chooseOption('Owes 2');
    await expectListedNames(['Sunil Kale', 'Madhav Kale']);
  });

  it('filters by village', async () => {
    await renderFarmers();
    await pressButton('Village');
    await chooseOption('Wadgaon');
    await expectListedNames(['Anil Kale']);
  });
});

describe('new farmer', () => {
  it('opens the ledger with the opening dues', async () => {
    await renderFarmers();
    await pressButton('Add farmer');
    await fillField('Name', 'Geeta');
    await fillField('Old dues', '8,000');
    await pickDate('Due since', '2026-03-05');
    await pressButton('Save');

    expect(await screen.findByText('+ ₹8,000')).toBeOnTheScreen();
    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  });

  it('warns about a namesake in another script', async () => {
    await renderFarmers();
    await pressButton('Add farmer');
    await fillField('Name', 'अनिल काळे');
    await pressButton('Save');

    expect(await screen.findByText(/You already have Anil Kale · Wadgaon/)).toBeOnTheScreen();
  });

  it('fills in a contact after explaining the permission', async () => {
    const services = createFakeServices();
    services.contacts.setPermission('undetermined');
    services.contacts.setNextContact({ name: 'Geeta Devi', phoneNumbers: ['121', '098765 43210'] });
    await renderFarmers({ services });
    await pressButton('Add farmer');
    await pressButton('Choose from contacts');
    await pressButton('Allow');

    expect(await screen.findByDisplayValue('Geeta Devi')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('098765 43210')).toBeOnTheScreen();
  });

  it('is created from the search text of a picker and selected', async () => {
    const { openRoute } = await renderApp();
    await openRoute('PaymentForm');
    await pressButton('Farmer');
    await fillField('Name, village or phone', 'Geeta');
    await pressButton('Add “Geeta”');
    await pressButton('Save farmer');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Farmer' })).toHaveTextContent(/Geeta/));
  });

  it('keeps the typed text when the inline sheet is closed and reopened', async () => {
    const { openRoute } = await renderApp();
    await openRoute('PaymentForm');
    await pressButton('Farmer');
    await pressButton('Add farmer');
    await fillField('Village', 'Rampur');

    await pressButton('Close');
    await pressButton('Farmer');
    await pressButton('Add farmer');

    expect(await screen.findByDisplayValue('Rampur')).toBeOnTheScreen();
  });
});
