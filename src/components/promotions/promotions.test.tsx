import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { usePreferences } from '../../services/preferences';

const promotion = {
  id: 'promotion',
  title: { en: 'Ready for Ramadan', id: 'Sambut Ramadan' },
  subtitle: { en: 'Prayer times for your city', id: 'Jadwal salat kota Anda' },
  destination: 'worship_tab',
  theme: 'gold',
};

test('a promotion follows a change of language', async () => {
  await renderApp({ responses: { 'GET /promotions': { items: [promotion] } } });
  await screen.findByText('Ready for Ramadan');

  await act(async () => usePreferences.setState({ language: 'id' }));

  expect(screen.getByText('Sambut Ramadan')).toBeOnTheScreen();
});
