import { editCardNumberText, editExpiryText, parseCardNumber, parseExpiry } from './cardInput';

test.each([
  ['4111 1111 1111 1111', '4111111111111111'],
  [' 5555-5555-5555-4444 ', '5555555555554444'],
  ['4111 1111 1111 1112', null],
  ['4111 1111 1111', null],
])('card number %p parses as %p', (text, expected) => {
  expect(parseCardNumber(text)).toBe(expected);
});

test.each([
  ['08/31', '08/31'],
  ['8/31', '08/31'],
  ['1231', '12/31'],
  ['12 / 2031', '12/31'],
  ['08-31', '08/31'],
  ['13/31', null],
  ['08', null],
])('expiry %p parses as %p', (text, expected) => {
  expect(parseExpiry(text)).toBe(expected);
});

test('a card number is grouped by four without a trailing space', () => {
  expect(['4111', '41111', '4111-1111'].map(editCardNumberText)).toEqual([
    '4111',
    '4111 1',
    '4111 1111',
  ]);
});

test('an expiry gets its slash with the first digit of the year', () => {
  expect(['08', '083', '83', '12', '08/'].map(editExpiryText)).toEqual([
    '08',
    '08/3',
    '8/3',
    '12',
    '08/',
  ]);
});
