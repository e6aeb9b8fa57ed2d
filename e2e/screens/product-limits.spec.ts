import { test, type Bank, type Phone } from '../support';

const MAX_AMOUNT = 1_000_000_000_000;
const AMOUNT_FACTOR = 1_000;
const MIN_SCALED_AMOUNT = 10_000;
const UNSCALED_KEY_PATTERN = /Gram$|^minAmount$/;
const NAME_SUFFIX = ' Muhammadiyah Berkah Sejahtera Nusantara'.repeat(3);

/** The lengths that the console's forms accept. */
const MAX_TEXT_LENGTHS: Record<string, number> = {
  name: 100,
  title: 100,
  campaignTitle: 100,
  counterparty: 100,
  dealerName: 100,
  holderName: 100,
  organizer: 100,
  city: 100,
  departureCity: 100,
  description: 200,
  manager: 60,
};

/** Pads names to their limit and multiplies amounts, so that millions become billions. */
function enlargeValue(value: unknown, key: string): unknown {
  if (Array.isArray(value)) {
    return value.map((item) => enlargeValue(item, key));
  }
  if (value && typeof value === 'object') {
    const isTextPair = 'en' in value;
    return Object.fromEntries(
      Object.entries(value).map(([name, item]) => [
        name,
        enlargeValue(item, isTextPair ? key : name),
      ])
    );
  }
  if (
    typeof value === 'number' &&
    Math.abs(value) >= MIN_SCALED_AMOUNT &&
    !UNSCALED_KEY_PATTERN.test(key)
  ) {
    return Math.min(value * AMOUNT_FACTOR, MAX_AMOUNT);
  }
  const maxLength = MAX_TEXT_LENGTHS[key];
  return typeof value === 'string' && maxLength ? value.padEnd(maxLength, NAME_SUFFIX) : value;
}

async function launchEnlarged(phone: Phone, bank: Bank): Promise<void> {
  const customer = await bank.seedLogins();
  await phone.page.route(
    /api\/(accounts|bonds|card|deposits|financing|funds|giving|gold|hajj|portfolio|zakat)/,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: enlargeValue(await response.json(), '') });
    }
  );
  await phone.launch(customer);
}

/** Taps `control`, waits for `expectedText` and saves the screen as `limits/<name>`. */
async function visitScreen(
  phone: Phone,
  control: string | RegExp,
  expectedText: string | RegExp,
  name: string
): Promise<void> {
  await phone.tap(control);
  await phone.expectText(expectedText);
  await phone.capture(`limits/${name}`);
}

async function captureAtText(phone: Phone, text: string | RegExp, name: string): Promise<void> {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.findText(text).evaluate((element) => element.scrollIntoView());
  await phone.capture(`limits/${name}`);
}

async function openTab(phone: Phone, name: string): Promise<void> {
  await phone.launch();
  await phone.tap(name);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('investments at their limits', async ({ phone, bank }) => {
  await launchEnlarged(phone, bank);
  await visitScreen(phone, 'Invest', /^Today$/, 'portfolio');
  await captureAtText(phone, /^Gold$/, 'portfolio-products');
  await visitScreen(phone, 'Gold', 'Average cost / gram', 'gold');
  await captureAtText(phone, /^Activity$/, 'gold-activity');
  await phone.tap('Back');
  await visitScreen(phone, 'Government sukuk', 'Offer window', 'bonds');
  await visitScreen(phone, 'Open', 'Coupon before tax', 'bond-series');
  await phone.tap('Back');
  await visitScreen(phone, 'My sukuk', 'Allotted', 'bond-orders');
  await visitScreen(phone, 'Allotted', 'Coupons received', 'bond-order');
  await openTab(phone, 'Invest');
  await visitScreen(phone, 'Mutual funds', 'Your funds', 'funds');
  await visitScreen(phone, /^Berimbang Barakah/, 'Your investment', 'fund');
  await captureAtText(phone, 'Your investment', 'fund-position');
  await visitScreen(phone, 'Sell', 'Sell all', 'fund-sell');
  await openTab(phone, 'Invest');
  await phone.tap('Time deposit');
  await visitScreen(phone, '6-month deposit', 'Profit shares', 'deposit');
  await visitScreen(phone, 'Withdraw early', 'You give up', 'deposit-withdrawal');
});

test('financing at its limits', async ({ phone, bank }) => {
  await launchEnlarged(phone, bank);
  await visitScreen(phone, 'Financing', 'Gold pawn 3 gram', 'financing');
  await visitScreen(phone, 'My applications', 'Disbursed', 'applications');
  await visitScreen(phone, 'Multipurpose financing', 'Signed terms', 'application');
  await captureAtText(phone, 'Signed terms', 'application-terms');
  await visitScreen(phone, 'See this financing', 'Next instalment', 'contract');
  await captureAtText(phone, /^Schedule$/, 'schedule');
  await openTab(phone, 'Financing');
  await visitScreen(phone, 'Gold pawn 3 gram', 'Owed today', 'pawn');
  await captureAtText(phone, /^Statement$/, 'pawn-statement');
  await phone.tap('Back');
  await visitScreen(phone, 'Work out my cash', 'Cash you receive', 'pawn-form');
  await captureAtText(phone, 'Cash you receive', 'pawn-terms');
  await phone.tap('Back');
  await phone.tap('Vehicle financing');
  await phone.fill('Vehicle price', '300.000.000');
  await visitScreen(phone, 'Dealer: Choose', /^Berkah Motor/, 'dealers');
  await visitScreen(phone, /^Berkah Motor/, 'Your costs', 'vehicle-form');
  await captureAtText(phone, 'Tenor in months', 'vehicle-dealer');
});

test('the card, giving and hajj at their limits', async ({ phone, bank }) => {
  await launchEnlarged(phone, bank);
  await visitScreen(phone, 'Sharia credit card', 'SPBU Cikini', 'card');
  await captureAtText(phone, 'Card transactions', 'card-transactions');
  await visitScreen(phone, 'Pay bill', 'Another amount', 'card-payment');
  await openTab(phone, 'Worship');
  await captureAtText(phone, /^Next deposit Rp/, 'hajj-progress');
  await visitScreen(phone, 'Infaq', /^Scholarships/, 'campaigns');
  await visitScreen(phone, /^Scholarships/, 'No fee', 'campaign');
  await phone.tap('Rp100.000');
  await visitScreen(phone, 'Continue', /^Give Rp/, 'gift-confirmation');
  await openTab(phone, 'Worship');
  await phone.tap('Zakat');
  await visitScreen(phone, 'Calculate zakat', 'How it is calculated', 'zakat-result');
  await phone.tap('Back');
  await visitScreen(phone, 'Zakat paid', /^Paid in/, 'zakat-history');
  await openTab(phone, 'Worship');
  await visitScreen(phone, 'Hajj', 'Scheduled savings', 'hajj');
  await visitScreen(phone, 'Hajj and umrah packages', /^Umrah Economy/, 'packages');
  await visitScreen(phone, /^Umrah Economy/, 'Included', 'package');
});
