import { screen, waitFor } from '@testing-library/react-native';

import { RecordBuffer } from '@/bench/workload/recordBuffer';
import { FarmerRow } from '@/components/farmers/FarmerRow';
import { renderApp } from '@/test/renderApp';
import { fillField, openTab, pressButton } from '@/test/userActions';

jest.mock('@/components/farmers/FarmerRow', () => ({
  FarmerRow: jest.fn(jest.requireActual('@/components/farmers/FarmerRow').FarmerRow),
}));

const FARMER_COUNT = 5_000;
const DUES_PAISE = { 'Ramesh Kale': 900_000, 'Rajesh Kale': 800_000, 'Raman Kale': 700_000 };

function seedFarmers(ledger) {
  const buffer = new RecordBuffer(ledger);
  const debtors = Object.entries(DUES_PAISE);
  for (const [name, amountPaise] of debtors) {
    const farmerId = buffer.addRecord('farmer', { name, archived: false }).id;
    buffer.addRecord('farmerAdjustment', { farmerId, kind: 'opening_due', amountPaise, date: '2026-06-01' });
  }
  for (let index = debtors.length; index < FARMER_COUNT; index += 1) {
    buffer.addRecord('farmer', { name: `Gopal ${index}`, archived: false });
  }
  buffer.storeRecords();
}

async function openFarmerList() {
  await renderApp({ seedLedger: seedFarmers });
  await openTab('Farmers');
  await screen.findByText('Gopal 4999');
}

const listRenderedNames = () => jest.mocked(FarmerRow).mock.calls.map(([{ farmer }]) => farmer.name);

/**
 * Returns a function that lists the rows rendered both before and after this call. A first render does not
 * count, because FlashList mounts the rows below its viewport one animation frame after the visible ones.
 */
function trackRerenders() {
  const previousNames = listRenderedNames();
  jest.mocked(FarmerRow).mockClear();
  return () => listRenderedNames().filter((name) => previousNames.includes(name));
}

beforeEach(() => jest.mocked(FarmerRow).mockClear());

it('renders no row again when a keystroke narrows a search of 5,000 farmers', async () => {
  await openFarmerList();
  await fillField('Name, village or phone', 'ra');
  await waitFor(() => expect(screen.queryByText('Gopal 4999')).not.toBeOnTheScreen());
  const listRerenderedNames = trackRerenders();

  await fillField('Name, village or phone', 'ram');

  await waitFor(() => expect(screen.queryByText('Rajesh Kale')).not.toBeOnTheScreen());
  expect(listRerenderedNames()).toEqual([]);
});

it('renders only the row of the payer when a payment reorders 5,000 farmers', async () => {
  await openFarmerList();
  const listRerenderedNames = trackRerenders();

  await pressButton(/Ramesh Kale/);
  await pressButton('Add payment');
  await fillField('Amount', '8500');
  await pressButton('Save');
  await screen.findByText('− ₹8,500');
  await pressButton('Back');

  await waitFor(() => expect(listRerenderedNames()).toEqual(['Ramesh Kale']));
});
