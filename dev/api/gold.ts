import type { Quote, Schemas } from '../../src/services/api';
import { createQuote } from './responses';
import type { CannedResponses } from './server';

export const goldPrice: Schemas['GoldPriceResponse'] = {
  at: '2027-01-12T03:00:00Z',
  buyPerGram: 2_100_000,
  sellPerGram: 2_000_000,
  pauseReason: null,
};

/** A quote for 0.5 g. */
export function createGoldQuote(buyPerGram = goldPrice.buyPerGram, lifetimeSeconds = 60): Quote {
  const amount = buyPerGram / 2;
  const details = {
    kind: 'gold_purchase',
    grams: '0.5000',
    buyPerGram,
    sellPerGram: goldPrice.sellPerGram,
  } as const;
  return createQuote(
    { type: 'invest', counterparty: 'Wafira', amount, total: amount, details },
    lifetimeSeconds
  );
}

const goldValuation = { value: 6_000_000, cost: 5_400_000, gain: 600_000 };
const emptyValuation = { value: 0, cost: 0, gain: 0 };

export const goldResponses: CannedResponses = {
  'GET /gold/price': goldPrice,
  'GET /gold/holding': {
    grams: '3.0000',
    freeGrams: '1.0000',
    reservedGrams: '0.0000',
    pledgedGrams: '2.0000',
    cost: goldValuation.cost,
    avgCost: 1_800_000,
    value: goldValuation.value,
  },
  'GET /gold/movements': { items: [], nextCursor: null },
  'GET /gold/chart': { points: [{ date: '2027-01-12', value: goldPrice.sellPerGram }] },
  'POST /gold/quotes': () => createGoldQuote(),
  'GET /portfolio': {
    total: goldValuation,
    products: {
      gold: { ...goldValuation, grams: '3.0000' },
      bonds: emptyValuation,
      deposits: { ...emptyValuation, nextMaturityDate: null },
      funds: { ...emptyValuation, fundCount: 0 },
    },
    openSeriesCount: 0,
  },
  'GET /portfolio/chart': {
    points: [
      { date: '2027-01-11', value: 5_900_000 },
      { date: '2027-01-12', value: goldValuation.value },
    ],
  },
};
