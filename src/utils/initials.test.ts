import { getInitials } from './initials';

test.each([
  ['Wulandari', 'W'],
  ['raden roro dyah', 'RR'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
