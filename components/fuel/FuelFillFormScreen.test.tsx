import { screen, waitFor } from '@testing-library/react-native';

import { findFarmerBalance } from '@/db/repositories/farmerBalances';
import { findLatestFill } from '@/db/repositories/fuelFills';
import { findTractorSummary } from '@/db/repositories/tractors';
import { addFuelFill, addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, pressButton, pressDialogButton } from '@/test/userActions';

const MORE_DETAILS = 'Photo, meter problem and more';

/** The ledger holds one fill at 2,340 h and ₹90 a litre, and one session of ₹2,400. */
async function openFillForm(getParams = () => undefined) {
  const app = await renderApp({
    seedLedger: (ledger) => ({
      fill: addFuelFill(ledger, { hourMeter: '2340' }),
      session: addSession(ledger),
    }),
  });
  await app.openRoute('FuelFillForm', getParams(app.seeded));
  return app;
}

async function submitFill(hourMeter) {
  await fillField('Litres', '10');
  if (hourMeter) await fillField('Hour meter', hourMeter);
  await pressButton('Save');
}

describe('amounts', () => {
  it('calculates the litres from the total and the last price', async () => {
    await openFillForm();

    await fillField('Total', '1800');

    expect(screen.getByLabelText('Litres')).toHaveDisplayValue('20');
  });

  it('replaces the last price when litres and total are both typed', async () => {
    await openFillForm();

    await fillField('Litres', '40');
    await fillField('Total', '3700');

    expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('92.50');
  });

  it('keeps a scanned total when the litres are typed', async () => {
    await openFillForm(() => ({ prefill: { totalPaise: 200_000 } }));

    await fillField('Litres', '2');
    await fillField('Litres', '20');

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('2000');
  });

  it('clears the error of an amount that it calculates after a failed save', async () => {
    await openFillForm();
    await fillField('Hour meter', '2350');
    await pressButton('Save');
    await screen.findAllByRole('alert');

    await fillField('Litres', '9');

    await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
  });

  it('rejects scanned amounts that do not multiply', async () => {
    await openFillForm(() => ({ prefill: { litres: '40', pricePerLitrePaise: 9_000, totalPaise: 860_000 } }));

    await pressButton('Save');

    expect(await screen.findByText(/Litres × price is ₹3,600/)).toBeOnTheScreen();
  });

  it('marks an uncertain scanned value until it is edited', async () => {
    await openFillForm(() => ({ prefill: { litres: '48', uncertainFields: ['litres'] } }));
    expect(await screen.findByText('Please check this')).toBeOnTheScreen();

    await fillField('Litres', '40');

    expect(screen.queryByText('Please check this')).not.toBeOnTheScreen();
  });
});

describe('hour meter', () => {
  it('requires a reading from a working meter', async () => {
    await openFillForm();

    await submitFill();

    expect(await screen.findByText('Fill in “Hour meter”.')).toBeOnTheScreen();
  });

  it('stores no reading for a broken meter', async () => {
    const { ledger } = await openFillForm();
    await fillField('Hour meter', '5');
    await pressButton(MORE_DETAILS);
    await chooseOption('Broken');

    await submitFill();

    expect(findLatestFill(ledger)).toMatchObject({ litres: '10', hourMeter: null });
  });

  it('continues the engine hours on a new meter', async () => {
    const { ledger, seeded } = await openFillForm();
    await pressButton(MORE_DETAILS);
    await chooseOption('New meter');

    await submitFill('12');

    expect(findTractorSummary(ledger, seeded.fill.tractorId).hourMeter).toBe('2352');
  });
});

describe('photo', () => {
  it('stores the photo under the id that the fill refers to', async () => {
    const { ledger, services } = await openFillForm();
    await pressButton(MORE_DETAILS);
    await pressButton('Gallery');

    await submitFill('2350');

    expect([...services.photos.savedUris.keys()]).toEqual([findLatestFill(ledger).photoId]);
  });

  it('offers the system settings when the camera is denied', async () => {
    const { services } = await openFillForm();
    services.camera.setPermission('denied');
    await pressButton(MORE_DETAILS);

    await pressButton('Camera');
    await pressDialogButton('Open settings');

    await waitFor(() => expect(services.links.settingsOpenCount).toBe(1));
  });
});

it('credits the farmer who supplied the diesel', async () => {
  const { ledger, seeded } = await openFillForm(({ session }) => ({ farmerId: session.farmerId }));

  await submitFill('2345');

  expect(findFarmerBalance(ledger, seeded.session.farmerId).balancePaise).toBe(150_000);
});

it('selects a tractor that was added from the picker', async () => {
  const { ledger } = await openFillForm();
  await pressButton('Tractor');
  await pressButton('Add tractor');
  await fillField('Name', 'Swaraj 744');
  await fillField('Horsepower', '48');
  await pressButton('Save');

  await submitFill('10');

  expect(findTractorSummary(ledger, findLatestFill(ledger).tractorId).name).toBe('Swaraj 744');
});
