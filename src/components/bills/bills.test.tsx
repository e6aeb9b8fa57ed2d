import { screen } from '@testing-library/react-native';
import { billResponses, createBillInquiry, createBillQuote } from '../../../dev/api/bills';
import { answerInTurn, Refusal } from '../../../dev/api/server';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

async function continueWithSavedStudent(responses) {
  const api = await renderApp({ responses: { ...billResponses, ...responses } });
  await pressButton('Bills');
  await pressButton(/Kakak/);
  await pressButton('Continue');
  return api;
}

test('an inquiry that only the server holds expired is run again', async () => {
  const api = await continueWithSavedStudent({
    'POST /bills/inquiry': answerInTurn(createBillInquiry('first'), createBillInquiry('second')),
    'POST /bills/quotes': answerInTurn(new Refusal('BILL_INQUIRY_EXPIRED'), createBillQuote()),
  });

  await screen.findByRole('button', { name: 'Pay Rp652.000' });

  const quoteRequests = api.requests.filter(({ route }) => route === 'POST /bills/quotes');
  expect(quoteRequests.map(({ body }) => body.inquiryId)).toEqual(['first', 'second']);
});

test('a re-check that finds the bill paid takes it off the screen', async () => {
  await continueWithSavedStudent({
    'POST /bills/inquiry': answerInTurn(
      createBillInquiry('first', -1),
      new Refusal('BILL_ALREADY_PAID')
    ),
  });

  expect(await screen.findByText('Already paid')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('an outage during a re-check keeps the selection', async () => {
  await continueWithSavedStudent({
    'POST /bills/inquiry': answerInTurn(
      createBillInquiry('first', -1),
      new Refusal('BILLER_UNAVAILABLE')
    ),
  });

  expect(await screen.findByText(/not answering properly/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeChecked();
});
