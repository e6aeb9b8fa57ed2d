import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

test('a list of 200 pilgrimage packages mounts at most 60 rows', async () => {
  const items = Array.from({ length: 200 }, (_, index) => ({
    id: `${index}`,
    kind: 'umrah',
    name: { en: 'Umrah Economy', id: 'Umrah Hemat' },
    organizer: 'Safar Amanah',
    departureCity: 'Jakarta',
    departureDate: null,
    dayCount: 9,
    price: 29_500_000,
  }));
  await renderApp({ responses: { 'GET /hajj/packages': { items } } });
  await pressButton(/^Worship/);
  await pressButton('Hajj');

  await pressButton(/^Hajj and umrah packages/);

  expect((await screen.findAllByText('Umrah Economy')).length).toBeLessThanOrEqual(60);
});
