import { parseFarmerCsv, parseFarmerTable } from '@/documents/farmerCsv';
import { decodeCsvBytes } from '@/documents/farmerTable/decodeCsvBytes';
import { assignColumn } from '@/documents/farmerTable/matchColumns';
import { readFarmerTable } from '@/documents/farmerTable/readFarmerTable';
import type { Language } from '@/domain/language';
import { FARMER_CSV } from '@/test/importCsvText';

const EXPECTED_RESULT = {
  farmers: [
    { name: 'Ramesh Yadav', village: 'Wadgaon', phone: '+919876543210', openingDuePaise: 12_500_000 },
    { name: 'सुरेश पाटील', village: 'शिरूर', phone: null, openingDuePaise: 85_050 },
    { name: 'Anil More', village: null, phone: null, openingDuePaise: 0 },
  ],
  errors: [],
};

const replaceHeader = (header: string) => FARMER_CSV.replace(/^.*/, header);
const parseCell = (heading: string, cell: string, language: Language = 'en') =>
  parseFarmerCsv(`Name,${heading}\nRamesh,"${cell}"`, language);

describe('parseFarmerCsv', () => {
  it('reads a clean file', () => {
    expect(parseFarmerCsv(FARMER_CSV, 'en')).toStrictEqual(EXPECTED_RESULT);
  });

  it.each([
    ['semicolons', FARMER_CSV.replaceAll(',', ';')],
    ['tabs', FARMER_CSV.replaceAll(',', '\t')],
    ['a byte order mark', `\ufeff${FARMER_CSV}`],
    ['CRLF line ends', FARMER_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', FARMER_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', FARMER_CSV.replace('\n', '\r\n')],
    ['upper-case headings', replaceHeader('FARMER NAME,VILLAGE NAME,MOBILE NO.,BALANCE (₹)')],
    ['Hindi headings', replaceHeader('किसान का नाम,गाँव,फ़ोन नंबर,बकाया')],
    ['title rows', `Farmer dues, 2026\n\n${FARMER_CSV.replaceAll(',', ';')}`],
    ['empty rows', FARMER_CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a totals row', `${FARMER_CSV}Grand Total,,,"1,25,850.50"`],
    ['a Hindi totals row', `${FARMER_CSV},,कुल योग,125850.50`],
    ['a totals row without a label', `${FARMER_CSV},,,125850.50`],
    ['a totals row that names the currency', `${FARMER_CSV}Net Total Rs.,,,125000`],
    ['a totals row with other words', `${FARMER_CSV}Total of 3 accounts,,,125850.50`],
    ['a romanised totals row', `${FARMER_CSV}Kul,,,125850.50`],
    ['a balance heading with the word date', replaceHeader('Name,Village,Phone,Balance as on date')],
    ['a separator line', `${FARMER_CSV}=======`],
    ['a repeated header', `${FARMER_CSV}Name,Village,Phone,Opening due`],
    ['₹ and lakh grouping', FARMER_CSV.replace('125000', '"₹ 1,25,000/-"')],
    ['native digits', FARMER_CSV.replace('125000', '१२५०००').replace('9876543210', '९८७६५४३२१०')],
    ['spaces around cells', FARMER_CSV.replaceAll(',', ' , ')],
    ['markers for blank cells', FARMER_CSV.replace('Anil More,,,', 'Anil More,-,N/A,Nil')],
    ['a phone number saved as text', FARMER_CSV.replace('9876543210', "'09876543210")],
  ])('reads a file with %s like the clean file', (_, text) => {
    expect(parseFarmerCsv(text, 'en')).toStrictEqual(EXPECTED_RESULT);
  });

  it.each([
    '01/02/2026',
    '1-2-26',
    '01.02.2026',
    '2026-02-01',
    '1 Feb 2026',
    '01-FEB-26',
    '०१/०२/२०२६',
    '01/02/2026 00:00',
  ])('reads %s as 1 February', (cell) => {
    expect(parseCell('Due since', cell).farmers[0].dueDate).toBe('2026-02-01');
  });

  it('reads a decimal comma in Spanish', () => {
    expect(parseCell('Deuda', '1.250,50', 'es').farmers[0].openingDuePaise).toBe(125_050);
  });

  it.each([
    ['Dues', '1.250', 'en', 'ambiguousAmount'],
    ['Dues', '1,250', 'es', 'ambiguousAmount'],
    ['Dues', '12k', 'en', 'invalidAmount'],
    ['Dues', '-500', 'en', 'negativeAmount'],
    ['Dues', '(500)', 'en', 'negativeAmount'],
    ['Dues', '9876543210', 'en', 'amountTooLarge'],
    ['Phone', '9.87654E+09', 'en', 'invalidPhone'],
    ['Date', '03/25/2026', 'en', 'invalidDate'],
    ['Date', '31/02/2026', 'en', 'invalidDate'],
    ['Village', '?????', 'en', 'lostCharacters'],
    ['Village', 'a'.repeat(101), 'en', 'tooLong'],
  ] as const)('names the row and the value when %s holds %s in %s', (heading, value, language, reason) => {
    expect(parseCell(heading, value, language).errors).toMatchObject([{ reason, rowNumber: 2, value }]);
  });

  it.each([
    ['an unquoted grouped amount', 'Name,Dues\nRamesh,1,25,000', { reason: 'extraCells', rowNumber: 2 }],
    ['an unclosed quote', 'Name,Dues\n\n"Ramesh,5\nSuresh,6', { reason: 'invalidQuote', rowNumber: 3 }],
    ['dues without a name', 'Name,Dues\nRamesh,5\n,7', { reason: 'missingName', rowNumber: 3 }],
    [
      'a repeated farmer',
      'Name,Dues\nRamesh,5\nRAMESH,7',
      { reason: 'duplicate', rowNumber: 3, otherRowNumber: 2 },
    ],
    [
      'two columns of dues',
      'Name,Due 2025,Due 2026\nRamesh,5,7',
      { reason: 'columnNotChosen', field: 'openingDue' },
    ],
    ['a missing header', 'Kisan Patil,5\nSuresh,7', { reason: 'columnNotChosen', field: 'name' }],
    ['a header without rows', 'Name,Dues\n', { reason: 'noFarmers' }],
    ['an empty file', '', { reason: 'noFarmers' }],
  ])('reports %s', (_, text, expectedError) => {
    expect(parseFarmerCsv(text, 'en').errors).toMatchObject([expectedError]);
  });

  it('keeps a farmer whose name starts with a word for total', () => {
    expect(parseFarmerCsv('Name\nयोग राज\nTotal Agro Farm', 'en').farmers).toHaveLength(2);
  });

  it('keeps a farmer named Suma, which is also Spanish for sum', () => {
    expect(parseFarmerCsv('Name,Dues\nRamesh,500\nSuma,700', 'kn').farmers).toHaveLength(2);
  });

  it.each([
    ['name', (label: string) => `${label},`],
    ['village', (label: string) => `,${label}`],
  ])('skips the subtotal of each village, labelled in the %s column', (_, buildCells) => {
    const text = `Name,Village,Dues
      Ramesh,Rampur,500
      Suresh,Rampur,600
      ${buildCells('Rampur Total')},1100
      Anil,Wadgaon,700
      ${buildCells('Wadgaon Total')},700
      ,,1800`;

    expect(parseFarmerCsv(text, 'en')).toMatchObject({
      farmers: [{ name: 'Ramesh' }, { name: 'Suresh' }, { name: 'Anil' }],
      errors: [],
    });
  });

  it('prefers the balance column to the billed and paid amounts', () => {
    const { farmers } = parseFarmerCsv(
      'Farmer ID,Name,Amount,Amount paid,Balance\n7,Ramesh,900,400,500',
      'en',
    );

    expect(farmers).toMatchObject([{ name: 'Ramesh', openingDuePaise: 50_000 }]);
  });
});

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
    ['is the only one above 999', 'Name,Due,Paid\nRamesh,12,500\nSuresh,500,200', '12,500'],
    ['continues in a column of text', 'Name,Due,Crop\nRamesh,12,500\nSuresh,1500,Wheat', '12,500'],
    ['continues in a column of phones', 'Name,Due,Phone\nRamesh,12,500\nSuresh,1500,9876543210', '12,500'],
    ['is in a file with uneven rows', 'Name,Due,Page\nRamesh,12,500\nSuresh,1500,12\nAnil,700', '12,500'],
    ['shifts the dues from an earlier column', 'Name,Bill,Paid,Due,Note\nRamesh,1,250,500,750', '1,250'],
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
  ])('reads dues %s', (_, text, expectedPaise) => {
    expect(parseFarmerCsv(text, 'en')).toMatchObject({
      farmers: expectedPaise.map((openingDuePaise) => ({ openingDuePaise })),
      errors: [],
    });
  });
});

describe('parseFarmerTable', () => {
  it('reads a file without a header once its columns are assigned', async () => {
    const table = readFarmerTable('5;Ramesh\n7;Suresh');
    const mapping = assignColumn(assignColumn(table, 'name', 1), 'openingDue', 0);

    const { farmers } = await parseFarmerTable({ ...table, ...mapping }, { language: 'en' });

    expect(farmers).toMatchObject([
      { name: 'Ramesh', openingDuePaise: 500 },
      { name: 'Suresh', openingDuePaise: 700 },
    ]);
  });

  it('reports a date after maximumDate', async () => {
    const table = readFarmerTable('Name,Date\nRamesh,16/06/2026');

    const { errors } = await parseFarmerTable(table, { language: 'en', maximumDate: '2026-06-15' });

    expect(errors).toMatchObject([{ reason: 'futureDate' }]);
  });
});

describe('decodeCsvBytes', () => {
  it('decodes UTF-8', () => {
    expect(decodeCsvBytes(Buffer.from(FARMER_CSV))).toEqual({ text: FARMER_CSV });
  });

  it.each([
    ['an .xlsx file', Buffer.from('504b03041400', 'hex'), 'workbook'],
    ['an .xls file', Buffer.from('d0cf11e0a1b1', 'hex'), 'workbook'],
    ['UTF-16', Buffer.from('\ufeffName', 'utf16le'), 'utf16'],
    ['UTF-16 without a byte order mark', Buffer.from('Name', 'utf16le'), 'utf16'],
    ['Latin-1', Buffer.from('Nombre\nJosé Pérez', 'latin1'), 'notUtf8'],
  ])('rejects %s with its cause', (_, bytes, rejection) => {
    expect(decodeCsvBytes(bytes)).toEqual({ rejection });
  });
});
