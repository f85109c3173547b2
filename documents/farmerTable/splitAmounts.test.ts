import { parseFarmerCsv } from '@/documents/farmerCsv';

describe('parseFarmerCsv with an amount that commas may have split', () => {
  const buildSplitErrors = (value: string) => [{ reason: 'splitAmount', rowNumber: 2, value }];

  it.each([
    '1,250',
    '25,000',
    '1,25,000',
    '1,25,500',
    '125,500',
    '1,250.50',
    '₹1,250',
    'Rs. 1,250/-',
    '1,250 रुपये',
    '1,250 baki',
  ])('reports an unquoted %s that fills omitted columns', (amount) => {
    const { errors } = parseFarmerCsv(`Name,Due,Remarks,Page\nRamesh,${amount}`, 'en');

    expect(errors).toEqual(buildSplitErrors(amount));
  });

  it.each(['Remarks', 'Page', 'Village', 'Father', 'Phone', 'Date', ''])(
    'reports an unquoted 1,250 that continues under the heading "%s"',
    (heading) => {
      const { errors } = parseFarmerCsv(`Name,Due,${heading}\nRamesh,1,250`, 'en');

      expect(errors).toEqual(buildSplitErrors('1,250'));
    },
  );

  it.each([
    ['has native digits', 'नाम,बकाया,टिप्पणी\nरमेश,१,२५०', '1,250'],
    ['is split in a row that is too long', 'Name,Due,Page\nRamesh,125,500,', '125,500'],
    ['has a group with a leading zero', 'Name,Due,Page\nRamesh,125,000', '125,000'],
    ['ends in 000 in a file like an export', 'Name,Due,Page\nRamesh,25,000\nSuresh,1500,12', '25,000'],
    ['would be ₹1 in a file like an export', 'Name,Due,Page\nRamesh,1,250\nSuresh,1500,12', '1,250'],
    ['would be ₹1 and a remark', 'Name,Due,Remarks\nRamesh,1,250 old\nSuresh,1500,', '1,250 old'],
    ['is the only one above 999', 'Name,Due,Paid\nRamesh,12,500\nSuresh,500,200', '12,500'],
    ['continues in a column of text', 'Name,Due,Crop\nRamesh,12,500\nSuresh,1500,Wheat', '12,500'],
    ['continues in a column of phones', 'Name,Due,Phone\nRamesh,12,500\nSuresh,1500,9876543210', '12,500'],
    ['is in a file with uneven rows', 'Name,Due,Page\nRamesh,12,500\nSuresh,1500,12\nAnil,700', '12,500'],
    ['shifts the dues from an earlier column', 'Name,Bill,Paid,Due,Note\nRamesh,1,250,500,750', '1,250'],
    ['shifts a large payment into the dues', 'Name,Bill,Paid,Due,Note\nRamesh,12,500,1500,11000', '12,500'],
    ['shifts a payment of 0 into the dues', 'Name,Bill,Paid,Due,Note\nRamesh,1,250,0,1250', '1,250'],
    ['ends with a currency word in the village', 'Name,Due,Village\nRamesh,12,500 rupees', '12,500 rupees'],
    ['ends with another word in the remarks', 'Name,Due,Remarks\nRamesh,12,500 old', '12,500 old'],
  ])('reports an unquoted amount that %s', (_, text, value) => {
    expect(parseFarmerCsv(text, 'en').errors).toEqual(buildSplitErrors(value));
  });

  it('reports an unquoted decimal comma in Spanish', () => {
    const { errors } = parseFarmerCsv('Nombre,Deuda,Pueblo\nJosé,1.250,50', 'es');

    expect(errors).toEqual(buildSplitErrors('1.250,50'));
  });

  it.each([
    ['before a page number', 'Name,Due,Page\nRamesh,500,125', [50_000]],
    ['before another amount', 'Name,Due,Paid\nRamesh,500,200', [50_000]],
    ['before a quoted amount', 'Name,Due,Paid\nRamesh,50,"12,500"', [5_000]],
    ['before a phone number in groups', 'Name,Due,Phone\nRamesh,50,987 654 3210', [5_000]],
    ['before a remark that starts with a number', 'Name,Due,Remarks\nRamesh,500,200 paid in May', [50_000]],
    ['before a date', 'Name,Due,Date\nRamesh,50,02/04/2026', [5_000]],
    [
      'before a village that starts with digits',
      'Name,Due,Village\nRamesh,50,105 RB\nAnil,5,22 ML',
      [5_000, 500],
    ],
    ['that equal the bill less the payment', 'Name,Bill,Paid,Due\nRamesh,800,50,750', [75_000]],
    ['of 0 before an advance', 'Name,Bill,Paid,Due,Advance\nRamesh,50,500,0,450', [0]],
    ['after a bill number', 'Name,Bill no.,Due\nRamesh,12,500', [50_000]],
    ['that end with /-', 'Name,Due,Page\nRamesh,50/-,125', [5_000]],
    ['between semicolons', 'Name;Due;Page\nRamesh;50;125', [5_000]],
    ['in an export with plain thousands', 'Name,Due,Page\nRamesh,50,125\nSuresh,1500,126', [5_000, 150_000]],
    [
      'in an export with quoted thousands',
      'Name,Due,Page\nRamesh,50,125\nSuresh,"1,500",7',
      [5_000, 150_000],
    ],
    ['in an export with a blank line', 'Name,Due,Page\nRamesh,50,125\n \nAnil,1500,126', [5_000, 150_000]],
    ['in an export with one payment', 'Name,Due,Paid\nRamesh,5,995\nAnil,7000,', [500, 700_000]],
    [
      'in an export whose only large amount is a payment',
      'Name,Due,Paid\nRamesh,50,500\nAnil,700,2000',
      [5_000, 70_000],
    ],
    [
      'in an export with a number as a remark',
      'Name,Due,Remarks\nRamesh,500,200\nAnil,1500,',
      [50_000, 150_000],
    ],
    [
      'in an export with a remark that starts with a number',
      'Name,Due,Remarks\nRamesh,50,200 paid in May\nAnil,1500,',
      [5_000, 150_000],
    ],
  ])('reads dues %s', (_, text, expectedPaise) => {
    expect(parseFarmerCsv(text, 'en')).toMatchObject({
      farmers: expectedPaise.map((openingDuePaise) => ({ openingDuePaise })),
      errors: [],
    });
  });
});
