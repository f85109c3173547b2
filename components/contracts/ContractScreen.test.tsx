import { screen, waitFor } from '@testing-library/react-native';

import { addContract, addPayment, addSession } from '@/test/builders';
import { buildMilestones } from '@/test/contractBuilders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, pressDialogButton } from '@/test/userActions';

/** Opens a contract of ₹1,00,000 for 50 acres with a ₹20,000 token. */
async function openContract(overrides, addLinkedRecords?) {
  const app = await renderApp({
    seedLedger: (ledger) => {
      const contract = addContract(ledger, overrides);
      addLinkedRecords?.(ledger, { farmerId: contract.farmerId, contractId: contract.id });
      return contract;
    },
  });
  await app.openRoute('Contract', { contractId: app.seeded.id });
  return app;
}

function addTokenPayment(ledger, link) {
  addPayment(ledger, { ...link, amountPaise: 2_000_000 });
}

async function chooseMenuAction(label) {
  await pressButton('More options');
  await pressButton(label);
}

it('activates a locked contract when the token is recorded', async () => {
  await openContract({ status: 'locked' });

  await pressButton('Record token');
  await pressButton(/^Save/);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('completes a contract when its last milestone is done and paid', async () => {
  await openContract({ status: 'locked', milestones: buildMilestones(['100']) }, addTokenPayment);

  await pressButton('Mark done');
  await pressButton('Save');
  expect(await screen.findByText('₹80,000 due')).toBeOnTheScreen();
  await pressButton('Add payment');
  await pressButton(/^Save/);

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('shows the refund that an early closure leaves', async () => {
  await openContract({ status: 'locked' }, addTokenPayment);

  await chooseMenuAction('Close early');
  await fillField('Work done but not yet billed', '12000');
  await pressButton('Save');

  expect(await screen.findByText('Give ₹8,000 back to Ramesh')).toBeOnTheScreen();
});

it('suggests a closing charge from the recorded area', async () => {
  await openContract({ status: 'locked' }, (ledger, link) => addSession(ledger, { ...link, quantity: '10' }));

  await chooseMenuAction('Close early');

  expect(await screen.findByLabelText('Work done but not yet billed')).toHaveDisplayValue('20000');
});

it('names the limit of a closing charge', async () => {
  await openContract({ status: 'locked' }, addTokenPayment);

  await chooseMenuAction('Close early');
  await fillField('Work done but not yet billed', '100001');
  await pressButton('Save');

  expect(await screen.findByText(/can be at most ₹1,00,000/)).toBeOnTheScreen();
});

it('marks an overdue contract as defaulted', async () => {
  await openContract({ status: 'locked' }, addTokenPayment);

  await chooseMenuAction('Mark as defaulted');
  await fillField('Work done but not yet billed', '40000');
  await pressButton('Save');

  expect(await screen.findByText('Defaulted')).toBeOnTheScreen();
});

it('cancels a draft after confirmation', async () => {
  await openContract({ status: 'draft' });

  await chooseMenuAction('Cancel contract');
  await pressDialogButton('Cancel contract');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('gives an added milestone the remaining percent', async () => {
  await openContract({ milestones: buildMilestones(['50', '35']) });
  await pressButton('Edit');
  expect(await screen.findByText('85%')).toBeOnTheScreen();

  await pressButton('Add a stage');

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

it('renders the agreement in a language other than that of the app', async () => {
  const { services } = await openContract({ status: 'locked' });

  await pressButton('Agreement');
  await chooseOption('हिन्दी');
  await pressButton('Share');

  await waitFor(() => expect(services.pdf.createdFiles[0]?.html).toContain('एक लाख रुपये'));
});
