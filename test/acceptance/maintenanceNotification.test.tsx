import { waitFor } from '@testing-library/react-native';

import { addMaintenanceTask } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

it('acceptance check 7: a fill at 350 h notifies that engine oil, last done at 100 h, is due', async () => {
  const {
    services,
    seeded: task,
    openRoute,
  } = await renderApp({
    seedLedger: (ledger) =>
      addMaintenanceTask(ledger, { type: 'engine_oil', intervalHours: 250, lastDoneHours: '100' }),
  });

  await openRoute('FuelFillForm', { tractorId: task.tractorId });
  await fillField('Litres', '40');
  await fillField('Price per litre', '90');
  await fillField('Hour meter', '350');
  await pressButton('Save');

  await waitFor(() =>
    expect(services.notifier.presented).toMatchObject([{ title: 'Engine oil is due', body: 'Mahindra 575' }]),
  );
});
