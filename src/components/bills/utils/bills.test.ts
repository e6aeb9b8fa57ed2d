import { getAmountFieldName, isPayable, toggleBill } from './billSelection';
import { parseCustomerNumber } from './customerNumbers';

const december = { id: 'december', isPending: false, requiredItemIds: [] };
const january = { id: 'january', isPending: false, requiredItemIds: ['december'] };
const building = { id: 'building', isPending: false, requiredItemIds: [] };
const bills = [december, january, building];

test('selecting a bill selects the older bills that it requires', () => {
  expect(toggleBill([], january, bills)).toEqual(['december', 'january']);
});

test('clearing a bill clears only the bills that require it', () => {
  expect(toggleBill(['december', 'january', 'building'], december, bills)).toEqual(['building']);
});

test('a pending bill blocks itself and the bills that require it', () => {
  const billsWithPending = [{ ...december, isPending: true }, january, building];

  expect(billsWithPending.map((bill) => isPayable(bill, billsWithPending))).toEqual([
    false,
    false,
    true,
  ]);
});

test('bill numbers that differ only in punctuation get distinct plain field names', () => {
  expect(['A.1', 'A/1'].map((id) => getAmountFieldName({ id }))).toEqual([
    'amount_A_46_1',
    'amount_A_47_1',
  ]);
});

const school = { code: '9101', numberFormat: 'digits', minDigitCount: 5, maxDigitCount: 10 };

test.each([
  ['002 4118', '0024118'],
  ['9101-0024118', '0024118'],
  ['9101234', '9101234'],
  ['0024', null],
  ['00241AB', null],
])('the student number %p reads as %p', (text, expected) => {
  expect(parseCustomerNumber(school, text)).toBe(expected);
});

test('a wallet number reads in its national form', () => {
  expect(parseCustomerNumber({ ...school, numberFormat: 'phone' }, '+62 812-9876-5432')).toBe(
    '081298765432'
  );
});
