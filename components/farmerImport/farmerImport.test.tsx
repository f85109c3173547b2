import { screen, waitFor } from '@testing-library/react-native';

import { FARMER_CSV } from '@/test/importCsvText';
import { listBalances } from '@/test/ledgerContent';
import { renderApp } from '@/test/renderApp';
import { chooseOption, fillField, openTab, pressButton } from '@/test/userActions';

async function openFromFarmerList(buttonLabel: string) {
  const app = await renderApp();
  await openTab('Farmers');
  await pressButton(buttonLabel);
  return app;
}

async function chooseCsvFile(content: string | Uint8Array) {
  const app = await openFromFarmerList('Import spreadsheet');
  app.services.files.setNextDocument('farmers.csv', 'text/csv', content);
  await pressButton('Choose file');
  return app;
}

describe('notebook entry', () => {
  async function enterFarmer(name: string, dues: string) {
    await fillField('Name', name);
    await fillField('Old dues', dues);
    await pressButton('Save and next farmer');
  }

  it('keeps a running total of the farmers that it saved', async () => {
    const { ledger } = await openFromFarmerList('Copy from notebook');

    await enterFarmer('Ramesh', '8000');
    await screen.findByText('Farmers added: 1');
    await enterFarmer('Suresh', '1,500');

    expect(await screen.findByText('₹9,500')).toBeOnTheScreen();
    expect(listBalances(ledger).map((farmer) => farmer.balancePaise)).toEqual([800_000, 150_000]);
  });

  it('clears the name and keeps the village for the next farmer', async () => {
    await openFromFarmerList('Copy from notebook');
    await fillField('Village', 'Wadgaon');

    await enterFarmer('Ramesh', '8000');

    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
    expect(screen.getByLabelText('Village')).toHaveDisplayValue('Wadgaon');
  });
});

describe('the CSV import', () => {
  it('shows the total first and adds the farmers on confirmation', async () => {
    const { ledger } = await chooseCsvFile(FARMER_CSV);
    await screen.findByText('₹1,25,850.50');
    expect(listBalances(ledger)).toEqual([]);

    await pressButton('Add these farmers');

    await screen.findByText('Farmers added: 3');
    expect(listBalances(ledger)).toHaveLength(3);
  });

  it('lists a problem row and offers no import', async () => {
    await chooseCsvFile('Name,Dues\nRamesh,500\nSuresh,12k');

    expect(await screen.findByText('“12k” is not an amount in rupees.')).toBeOnTheScreen();
    expect(screen.queryByText('Add these farmers')).not.toBeOnTheScreen();
  });

  it('collapses the column fields above problem rows until they are requested', async () => {
    await chooseCsvFile('Name,Dues,Remarks\nRamesh,1,250');
    await screen.findByText(/“1,250” could be one amount or two columns/);
    expect(screen.queryByText('Columns in your file')).not.toBeOnTheScreen();

    await pressButton('Check the columns');

    expect(await screen.findByText('Columns in your file')).toBeOnTheScreen();
  });

  it('keeps the column fields visible when a changed column causes a problem row', async () => {
    await chooseCsvFile('Name,Dues,Crop\nRamesh,500,Wheat');

    await pressButton('Old dues');
    await chooseOption(/Crop/);

    await screen.findByText('“Wheat” is not an amount in rupees.');
    expect(screen.getByText('Columns in your file')).toBeOnTheScreen();
  });

  it('recalculates the total when a column is changed', async () => {
    await chooseCsvFile('Name,Dues,Kharif\nRamesh,500,700\nSuresh,100,200');

    await pressButton('Old dues');
    await chooseOption(/Kharif/);

    expect(await screen.findByText('₹900')).toBeOnTheScreen();
  });

  it.each([
    ['a workbook', Buffer.from('504b0304', 'hex'), /is an Excel workbook/],
    ['Latin-1 text', Buffer.from('Name\nJosé Pérez', 'latin1'), /is not UTF-8/],
    ['a file above the size limit', Buffer.alloc(5 * 1024 * 1024 + 1), /larger than 5 MB/],
  ])('names the cause when it rejects %s', async (_, content, expectedMessage) => {
    await chooseCsvFile(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
