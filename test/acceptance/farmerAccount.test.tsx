import { screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/db/repositories/profile';
import { runWrite } from '@/db/write';
import { addFarmer, addPayment } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { renderFarmerLedger } from '@/test/renderFarmerLedger';
import { chooseOption, fillField, openTab, pressButton } from '@/test/userActions';

it('acceptance check 2: a cash payment of ₹1,000 on ₹2,400 leaves ₹1,400 and both entries', async () => {
  await renderFarmerLedger();

  await pressButton('Add payment');
  await fillField('Amount', '1000');
  await chooseOption('Cash');
  await pressButton('Save');

  expect(await screen.findByText('− ₹1,000')).toBeOnTheScreen();
  expect(screen.getByText('+ ₹2,400')).toBeOnTheScreen();
  expect(await screen.findByText('₹1,400')).toBeOnTheScreen();
});

it('acceptance check 3: a shared statement carries a UPI link with am=1400', async () => {
  const { services } = await renderFarmerLedger({
    seedAccount(ledger, farmerId) {
      updateProfile(ledger, { businessName: 'Patil Tractors', upiId: 'patil@okaxis' });
      addPayment(ledger, { farmerId, amountPaise: 100_000, date: '2026-11-12' });
    },
  });

  await pressButton('Statement');
  await pressButton('Send on WhatsApp');

  await waitFor(() =>
    expect(services.sharing.whatsAppShares).toMatchObject([
      { phone: '+919876543210', file: { name: 'Ramesh - Statement 2026-11-18.pdf' } },
    ]),
  );
  expect(services.pdf.createdFiles[0].html).toContain(
    'upi://pay?pa=patil@okaxis&amp;pn=Patil%20Tractors&amp;am=1400&amp;cu=INR',
  );
});

it('acceptance check 12: searching 500 farmers for "ram" lists only the matches', async () => {
  const matchingNames = ['Ramesh', 'Sitaram', 'रमेश'];
  const otherNames = Array.from({ length: 497 }, (_, index) => `Rima Sharma ${index}`);
  await renderApp({
    seedLedger: (ledger) =>
      runWrite(ledger, () => [...matchingNames, ...otherNames].map((name) => addFarmer(ledger, { name }))),
  });
  await openTab('Farmers');
  await screen.findByText('All 500');

  await fillField('Name, village or phone', 'ram');

  for (const name of matchingNames) expect(await screen.findByText(name)).toBeOnTheScreen();
  expect(screen.queryAllByText(/Rima/)).toHaveLength(0);
});
