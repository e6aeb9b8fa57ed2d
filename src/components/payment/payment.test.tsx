import { act, screen, waitFor } from '@testing-library/react-native';
import { createQuote, createTransaction } from '../../../dev/api/responses';
import { answerInTurn, Refusal } from '../../../dev/api/server';
import { useFakeDevice } from '../../../dev/devices/fakeDevice';
import { enterPin, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function scanCode(responses = {}) {
  useFakeDevice.setState({ visibleQrCode: 'payload' });
  const api = await renderApp({ responses });
  await pressButton('QR Pay');
  return api;
}

test('one scan requests one quote', async () => {
  const api = await scanCode();

  await pressButton('Pay Rp25.000');

  expect(api.requests.filter(({ route }) => route === 'POST /qr/quotes')).toHaveLength(1);
});

test('a wrong PIN shows the attempts left', async () => {
  await scanCode({ 'POST /payments': new Refusal('PIN_INCORRECT', { remainingAttemptCount: 2 }) });

  await pressButton('Pay Rp25.000');
  await enterPin();

  expect(await screen.findByText('Wrong PIN. Attempts left: 2.')).toBeOnTheScreen();
});

test('an expired quote whose price changed needs a new confirmation', async () => {
  await scanCode({
    'POST /qr/quotes': answerInTurn(
      createQuote({}, -1),
      createQuote({ fee: 1_000, total: 26_000 })
    ),
  });

  await pressButton('Pay Rp25.000');

  expect(await screen.findByText(/the details have changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay Rp26.000' })).toBeOnTheScreen();
});

test.each(['lostResponse', 'serverError'])(
  'after %s the payment shows as Processing',
  async (failureMode) => {
    const api = await scanCode();
    await pressButton('Pay Rp25.000');
    api.failureMode = failureMode;

    await enterPin();

    expect(await screen.findByText(/finding out whether this went through/)).toBeOnTheScreen();
  }
);

test('a payment is not paid only once the server says so', async () => {
  await scanCode({
    'POST /payments': new Refusal('INTERNAL_ERROR'),
    'GET /payments/outcome': { payment: null, isQuotePayable: false },
  });

  await pressButton('Pay Rp25.000');
  await enterPin();

  expect(await screen.findByText('Not paid')).toBeOnTheScreen();
});

test('"Try again" resends the same idempotency key', async () => {
  const api = await scanCode({
    'POST /payments': answerInTurn(new Refusal('INTERNAL_ERROR'), createTransaction()),
    'GET /payments/outcome': { payment: null, isQuotePayable: true },
  });
  const listKeys = () =>
    api.requests
      .filter(({ route }) => route === 'POST /payments')
      .map(({ headers }) => headers['idempotency-key']);
  await pressButton('Pay Rp25.000');
  await enterPin();

  await pressButton('Try again');
  await enterPin();

  await waitFor(() => expect(listKeys()).toHaveLength(2));
  expect(listKeys()[1]).toBe(listKeys()[0]);
});

test('a confirmation cannot be paid offline', async () => {
  await scanCode();
  await screen.findByRole('button', { name: 'Pay Rp25.000', disabled: false });

  await act(async () => useFakeDevice.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Pay Rp25.000' })).toBeDisabled();
});

test('the receipt is shared as a picture', async () => {
  await scanCode();
  await pressButton('Pay Rp25.000');
  await enterPin();

  await pressButton('Share');

  await waitFor(() =>
    expect(useFakeDevice.getState().events).toEqual(['Shared Wafira-WF270112K7Q4M2XH3A.png'])
  );
});
