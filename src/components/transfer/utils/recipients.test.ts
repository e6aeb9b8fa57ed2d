import { matchesSearch } from './recipients';

test.each(['', ' budi ', 'BCA santoso', '527 031-88'])('"%s" matches the recipient', (search) => {
  expect(matchesSearch(search, 'Budi Santoso', null, 'BCA', '5270318840')).toBe(true);
});

test('every word of a search must match', () => {
  expect(matchesSearch('budi mandiri', 'Budi Santoso', 'BCA')).toBe(false);
});
