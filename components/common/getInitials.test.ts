import { getInitials } from './getInitials';

it.each([
  ['Ramesh Yadav', 'RY'],
  ['ángel', 'Á'],
  ['  "Anil"  Kale Patil', 'AK'],
  ['गीता देवी', 'गी'],
  ['प्रकाश', 'प'],
  ['ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ', 'ਗੁ'],
  ['🚜', ''],
])('abbreviates %s as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
