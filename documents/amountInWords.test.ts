import { formatAmountInWords } from './amountInWords';

describe('formatAmountInWords', () => {
  it.each([
    ['en', 'One Lakh Twenty Five Thousand Seven Hundred Fifty Rupees Only'],
    ['hi', 'एक लाख पच्चीस हज़ार सात सौ पचास रुपये'],
    ['mr', 'एक लाख पंचवीस हजार सातशे पन्नास रुपये'],
    ['gu', 'એક લાખ પચ્ચીસ હજાર સાત સો પચાસ રૂપિયા'],
    ['pa', 'ਇੱਕ ਲੱਖ ਪੱਚੀ ਹਜ਼ਾਰ ਸੱਤ ਸੌ ਪੰਜਾਹ ਰੁਪਏ'],
    ['bn', 'এক লাখ পঁচিশ হাজার সাত শত পঞ্চাশ টাকা'],
    ['ta', 'ஒரு லட்சத்து இருபத்தி ஐந்து ஆயிரத்து எழுநூற்று ஐம்பது ரூபாய்'],
    ['te', 'ఒక లక్ష ఇరవై ఐదు వేల ఏడు వందల యాభై రూపాయలు'],
    ['kn', 'ಒಂದು ಲಕ್ಷ ಇಪ್ಪತ್ತೈದು ಸಾವಿರ ಏಳು ನೂರು ಐವತ್ತು ರೂಪಾಯಿಗಳು'],
    ['es', 'Ciento Veinticinco Mil Setecientas Cincuenta Rupias'],
  ] as const)('spells ₹1,25,750 in %s', async (language, expected) => {
    const words = await formatAmountInWords(12_575_000, language);

    expect(words.normalize()).toBe(expected.normalize());
  });

  it('spells the paise', async () => {
    expect(await formatAmountInWords(97_808, 'en')).toBe(
      'Nine Hundred Seventy Eight Rupees And Eight Paise Only',
    );
  });

  it.each([
    ['gu', 1_200, 'એક હજાર બસો રૂપિયા'],
    ['pa', 1_900_035, 'ਉੱਨੀ ਲੱਖ ਪੈਂਤੀ ਰੁਪਏ'],
    ['pa', 3_700_059, 'ਸੈਂਤੀ ਲੱਖ ਉਣਾਹਠ ਰੁਪਏ'],
    ['ta', 100_000, 'ஒரு லட்சம் ரூபாய்'],
    ['ta', 90_900, 'தொண்ணூறு ஆயிரத்து தொள்ளாயிரம் ரூபாய்'],
    ['te', 21_000, 'ఇరవై ఒక్క వేల రూపాయలు'],
    ['es', 1_000_000, 'Un Millón De Rupias'],
    ['es', 221_000, 'Doscientas Veintiún Mil Rupias'],
  ] as const)('inflects the %s words for %d rupees', async (language, rupees, expected) => {
    expect(await formatAmountInWords(rupees * 100, language)).toBe(expected);
  });
});
