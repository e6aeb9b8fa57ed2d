import { resolveLocation, searchRegencies } from './locations';
import { isInIndonesia } from './regions';

test('an empty query lists all 514 regencies and cities', () => {
  expect(searchRegencies('')).toHaveLength(514);
});

test("every regency lies inside Indonesia's outline", () => {
  expect(searchRegencies('').filter((regency) => !isInIndonesia(regency))).toEqual([]);
});

test.each([
  ['', 'Kabupaten Aceh Barat'],
  ['  KOTA bandung ', 'Kota Bandung'],
  ['kab. bogor', 'Kabupaten Bogor'],
  ['tanjungpinang', 'Kota Tanjung Pinang'],
  ['Jogja', 'Kota Yogyakarta'],
  ['banjar, jawa barat', 'Kota Banjar'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchRegencies(query)[0].name).toBe(expectedName);
});

test("a position takes the nearest regency's code and zone", () => {
  expect(resolveLocation({ city: null, lat: -8.66, lng: 115.22 })).toEqual({
    regencyCode: '51.71',
    latitude: -8.66,
    longitude: 115.22,
    timeZone: 'Asia/Makassar',
  });
});

test.each([
  ['Singapore', 1.29, 103.85],
  ['Malacca', 2.19, 102.25],
  ['Kuching', 1.55, 110.34],
  ['Tawau', 4.25, 117.89],
  ['Dili', -8.56, 125.57],
])("%s, near the border, uses the device's zone", (_, lat, lng) => {
  expect(resolveLocation({ city: null, lat, lng }).timeZone).toBeNull();
});
