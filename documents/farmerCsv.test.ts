import { parseFarmerCsv, parseFarmerTable } from '@/documents/farmerCsv';
import { decodeCsvBytes } from '@/documents/farmerTable/decodeCsvBytes';
import { assignColumn } from '@/documents/farmerTable/matchColumns';
import { readFarmerTable } from '@/documents/farmerTable/readFarmerTable';
import { exportLedgerCsv } from '@/documents/ledgerCsv';
import { type Language, LANGUAGES } from '@/domain/language';
import { getLocalizer } from '@/i18n/localizer';
import { addAdjustment, addFarmer, addPayment } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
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

describe.each(LANGUAGES)("parseFarmerCsv with the app's own headings in %s", (language) => {
  const localizer = getLocalizer(language);

  it('reads the example on the import screen', () => {
    const { t, format } = localizer;
    const headings = [t('common.name'), t('common.village'), t('terms.adjustmentKinds.opening_due')];

    const result = parseFarmerCsv(
      `${headings.join(',')}\nRamesh,Rampur,"${format.rupees(1_250_000)}"`,
      language,
    );

    expect(result).toEqual({
      farmers: [{ name: 'Ramesh', village: 'Rampur', phone: null, openingDuePaise: 1_250_000 }],
      errors: [],
    });
  });

  it('reads a balances export with ₹50 received and ₹100 waived', async () => {
    const ledger = createTestLedger();
    const farmer = { name: 'Ramesh', fatherName: 'Shankar', village: '105 RB', phone: '+919876543210' };
    const farmerId = addFarmer(ledger, farmer).id;
    addAdjustment(ledger, { farmerId, amountPaise: 90_000 });
    addPayment(ledger, { farmerId, amountPaise: 5_000 });
    addAdjustment(ledger, { farmerId, kind: 'discount', amountPaise: 10_000 });

    const chunks = await exportLedgerCsv(ledger, { kind: 'balances', range: null }, localizer);

    expect(parseFarmerCsv(chunks.join(''), language)).toEqual({
      farmers: [{ ...farmer, openingDuePaise: 75_000 }],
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
