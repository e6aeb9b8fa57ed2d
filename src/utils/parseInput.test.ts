import { editAmountText } from './editInput';
import { normalizePhoneNumber, parseDate, parseGrams, parseRupiah } from './parseInput';
import samples from './typedInput.fixture.json';

const parsers = { normalizePhoneNumber, parseGrams, parseRupiah };

test.each(samples)('$function reads $input', (sample) => {
  expect(parsers[sample.function](sample.input)).toBe(sample.expected);
});

test.each([
  ['Rp. 25.000', 25000],
  ['rp25000,00', 25000],
  ['IDR 1,250,000.00', 1250000],
  ['Rp\u00a025.000\n', 25000],
  ['*Rp25.000*', 25000],
  ['２５０００', 25000],
  ['25.000 rupiah', 25000],
  ['1.25.000', null],
  ['1.250,000', null],
  ['0.500', null],
  ['1e5', null],
  ['9'.repeat(20), null],
])('parseRupiah reads %j as %j', (input, expected) => {
  expect(parseRupiah(input)).toBe(expected);
});

test.each([
  [',5', '0.5000'],
  ['1,25 gr', '1.2500'],
  ['2g', '2.0000'],
  ['0,50000', '0.5000'],
  [',', null],
  ['-1', null],
])('parseGrams reads %j as %j', (input, expected) => {
  expect(parseGrams(input)).toBe(expected);
});

test.each([
  '\u202a+62 812\u20110000\u20111111\u202c',
  '(0812) 0000 1111',
  '+62 (0)812.0000.1111',
  '0062 812 0000 1111',
  'tel:+6281200001111',
])('normalizePhoneNumber reads the pasted %j', (input) => {
  expect(normalizePhoneNumber(input)).toBe('+6281200001111');
});

test.each([
  ['17/08/1990', '1990-08-17'],
  ['7-8-1990', '1990-08-07'],
  ['17081990', '1990-08-17'],
  ['1990-08-17', '1990-08-17'],
  ['31/02/1990', null],
  ['17/08/90', null],
])('parseDate reads %j as %j', (input, expected) => {
  expect(parseDate(input)).toBe(expected);
});

test.each([
  ['a typed digit', '2.500', '2.5000', '25.000'],
  ['a deleted digit', '25.000', '25.00', '2.500'],
  ['pasted cents', '', '25.000,00', '25.000'],
  ['a pasted fraction', '', '25.5', '25.5'],
])('editAmountText handles %s', (_, previousText, text, expected) => {
  expect(editAmountText(previousText, text)).toBe(expected);
});
