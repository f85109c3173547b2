import fc from 'fast-check';

import { buildSearchKey, matchesSearchQuery } from './searchKey';

// prettier-ignore
const EQUIVALENT_NAMES = [
  ['Ramesh', 'रमेश'], ['Ramesh', 'ರಮೇಶ್'], ['Lakshmi', 'लक्ष्मी'], ['Laxmi', 'लक्ष्मी'], ['Laxmi', 'Lakshmi'],
  ['Singh', 'सिंह'], ['Singh', 'ਸਿੰਘ'], ['Kamla', 'कमला'], ['Kamala', 'कमला'], ['Geeta', 'गीता'],
  ['Gurpreet', 'ਗੁਰਪ੍ਰੀਤ'], ['Balwinder', 'ਬਲਵਿੰਦਰ'], ['Sukhdev', 'ਸੁਖਦੇਵ'], ['Krishna', 'कृष्ण'],
  ['Rajendra', 'राजेंद्र'], ['Dharampal', 'धरमपाल'], ['Ramprasad', 'रामप्रसाद'], ['Champa', 'चंपा'],
  ['Vijay', 'विजय'], ['Yadav', 'यादव'], ['Chaudhary', 'चौधरी'], ['Choudhary', 'चौधरी'], ['Firoz', 'फ़िरोज़'],
  ['Gyan', 'ज्ञान'], ['Rampur', 'रामपुर'], ['Mohanlal', 'मोहनलाल'], ['Pooja', 'पूजा'], ['Bhagwan', 'भगवान'],
  ['Patil', 'पाटील'], ['Deshmukh', 'देशमुख'], ['Rameshbhai', 'રમેશભાઈ'], ['Patel', 'પટેલ'],
  ['Bikash', 'বিকাশ'], ['Vikas', 'বিকাশ'], ['Ghosh', 'ঘোষ'], ['Murugan', 'முருகன்'], ['Ganesan', 'கணேசன்'],
  ['Senthil', 'செந்தில்'], ['Gopal', 'கோபால்'], ['Govindan', 'கோவிந்தன்'], ['Selvam', 'செல்வம்'],
  ['Venkatesh', 'వెంకటేష్'], ['Reddy', 'రెడ్డి'], ['Srinivas', 'శ్రీనివాస్'], ['Gowda', 'ಗೌಡ'],
  ['Manjunath', 'ಮಂಜುನಾಥ'], ['Basavaraj', 'ಬಸವರಾಜ್'], ['Angel', 'Ángel'], ['Munoz', 'Muñoz'],
  ['Dnyaneshwar', 'ज्ञानेश्वर'], ['Gaikwad', 'गायकवाड'], ['Chavan', 'चव्हाण'], ['Naik', 'नाईक'], ['D’Souza', "D'Souza"],
];

describe('buildSearchKey', () => {
  it.each([
    ['ram', 'Ramesh'],
    ['ram', 'Sitaram'],
    ['ram', 'रमेश'],
    ['ram', 'ರಮೇಶ್'],
    ['ram', 'Rampur'],
    ['राम', 'रामू'],
    ['राम', 'Ramesh'],
    ['ramesh', 'रमेश'],
    ['gurpreet', 'ਗੁਰਪ੍ਰੀਤ'],
    ['murugan', 'முருகன்'],
    ['angel', 'Ángel'],
    ['43210', '+919876543210'],
    ['९८७६५ ४३२१०', '+919876543210'],
  ])('makes the key of %s a substring of the key of %s', (query, text) => {
    expect(buildSearchKey(text)).toContain(buildSearchKey(query));
  });

  it('ignores zero-width joiners', () => {
    expect(buildSearchKey('लक्\u200dष्मी')).toBe(buildSearchKey('लक्ष्मी'));
  });

  it('keeps repeated digits', () => {
    expect(buildSearchKey('9900')).toBe('9900');
  });
});

describe('matchesSearchQuery', () => {
  it.each(EQUIVALENT_NAMES)('matches %s and %s in both directions', (first, second) => {
    expect([matchesSearchQuery(first, second), matchesSearchQuery(second, first)]).toEqual([true, true]);
  });

  it.each([
    ['ram', 'Rima'],
    ['ram', 'Sharma'],
    ['ram', 'वर्मा'],
    ['राम', 'रीमा'],
    ['geeta', 'Nikita'],
    ['%', 'Ramesh'],
  ])('does not match %s to %s', (query, text) => {
    expect(matchesSearchQuery(text, query)).toBe(false);
  });

  it('keeps matching a name after every typed character', () => {
    const unmatchedPrefixes = EQUIVALENT_NAMES.flat().flatMap((name) =>
      [...name]
        .map((_, index) => name.slice(0, index + 1))
        .filter((prefix) => !matchesSearchQuery(name, prefix)),
    );
    expect(unmatchedPrefixes).toEqual([]);
  });

  it('matches any text to itself', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(matchesSearchQuery(text, text)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
