import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGoldQuote, goldPrice, goldResponses } from '../../../dev/api/gold';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { queryClient } from '../../services/api';
import * as formatNumbers from '../../utils/formatNumbers';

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

describe('the Invest tab', () => {
  // Testing Library's own clean-up first yields to timers, which lets a countdown tick outside `act`.
  afterEach(cleanup);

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

  test('a tick of the price countdown does not render the product list', async () => {
    await openInvestTab();
    const countdown = await screen.findByText(/^[01]:\d\d$/);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const initialText = countdown.props.children;
    // The list's gold row formats its grams on each render.
    const formatSpy = jest.spyOn(formatNumbers, 'formatGrams');

    await waitFor(() => expect(countdown.props.children).not.toBe(initialText));

    expect(formatSpy).not.toHaveBeenCalled();
  });

  test('a list of 200 funds mounts at most 60 rows', async () => {
    const items = Array.from({ length: 200 }, (_, index) => ({
      id: `${index}`,
      name: 'Kas Amanah',
      type: 'money_market',
      riskLevel: 'conservative',
      yearReturn: null,
      position: null,
      isOnSale: true,
    }));
    await openInvestTab({ 'GET /funds': { riskProfile: null, items } });

    await pressButton(/^Mutual funds/);

    expect((await screen.findAllByText('Kas Amanah')).length).toBeLessThanOrEqual(60);
  });
});
