import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGoldQuote, goldPrice, goldResponses } from '../../../dev/api/gold';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function press(findElement) {
  const element = await findElement;
  await act(async () => fireEvent.press(element));
}

async function openInvestTab(responses = {}) {
  const api = await renderApp({ responses: { ...goldResponses, ...responses } });
  await press(screen.findByText('Invest'));
  return api;
}

async function quoteHalfGram(responses = {}) {
  const api = await openInvestTab(responses);
  await press(screen.findByText('Gold'));
  await pressButton('Buy');
  await press(screen.findByText('In grams'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Weight'), '0,5'));
  await pressButton('Continue');
  return api;
}

test('the portfolio chart has a text equivalent', async () => {
  await openInvestTab();

  expect(
    await screen.findByLabelText(
      /^Portfolio value: Rp5.900.000 on 11 Jan 2027, Rp6.000.000 on 12 Jan 2027/
    )
  ).toBeOnTheScreen();
});

test('pledged grams are shown apart', async () => {
  await openInvestTab();
  await press(screen.findByText('Gold'));

  expect(await screen.findByText('Pledged')).toBeOnTheScreen();
  expect(screen.getByText('2 gram')).toBeOnTheScreen();
});

test('a stale price disables buying and says why', async () => {
  await openInvestTab({ 'GET /gold/price': { ...goldPrice, pauseReason: 'stale' } });
  await press(screen.findByText('Gold'));

  expect(await screen.findByText(/^Our last price is from 12 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('"0,5" requests a quote for half a gram, which counts down', async () => {
  const api = await quoteHalfGram();

  expect(await screen.findByText(/^Price holds for/)).toBeOnTheScreen();
  expect(api.requests.find(({ route }) => route === 'POST /gold/quotes').body).toEqual({
    side: 'buy',
    grams: '0.5000',
  });
});

test('an expired gold quote renews itself and shows the new price', async () => {
  const quotes = [createGoldQuote(2_100_000, -1), createGoldQuote(2_200_000)];
  await quoteHalfGram({ 'POST /gold/quotes': () => quotes.shift() });

  expect(await screen.findByRole('button', { name: 'Pay Rp1.100.000' })).toBeOnTheScreen();
});
