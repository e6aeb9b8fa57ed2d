import type { Account, Quote, Schemas, Transaction } from '../../src/services/api';
import type { CannedResponses } from './server';

const savingsAccount: Account = {
  id: 'savings-account',
  number: '7120458831',
  type: 'savings',
  status: 'active',
  balance: 100_000,
  openedAt: '2026-01-05T03:00:00Z',
};

const qrMerchant: Schemas['QrMerchant'] = {
  merchantName: 'Kedai Ranum',
  merchantCity: 'Sukabumi',
  merchantPan: '936009990000000001',
  acquirerName: 'Bank Mitra',
  nmid: 'ID1099662907733',
  terminal: 'A01',
  isDynamic: true,
  amount: 25_000,
  tipMode: 'none',
  fixedFee: null,
  feePercentage: null,
  maxTotal: 10_000_000,
};

const qrOrder = {
  type: 'qr',
  direction: 'debit',
  counterparty: qrMerchant.merchantName,
  amount: 25_000,
  fee: 0,
  total: 25_000,
  details: {
    kind: 'qr_payment',
    payload: 'payload',
    merchant: qrMerchant,
    price: 25_000,
    tip: 0,
    merchantFee: 0,
    refundedAmount: 0,
  },
} as const;

export function createQuote(changes: Partial<Quote> = {}, lifetimeSeconds = 300): Quote {
  const expiresAt = new Date(Date.now() + lifetimeSeconds * 1000).toISOString();
  return {
    ...qrOrder,
    id: 'quote',
    expiresAt,
    accountTypes: ['savings'],
    duplicatePaidAt: null,
    ...changes,
  };
}

export function createTransaction(changes: Partial<Transaction> = {}): Transaction {
  return {
    ...qrOrder,
    id: 'transaction',
    accountId: savingsAccount.id,
    status: 'success',
    reference: 'WF270112K7Q4M2XH3A',
    partnerReference: null,
    relatedTransactionId: null,
    createdAt: '2027-01-12T03:00:00Z',
    ...changes,
  };
}

export const defaultResponses: CannedResponses = {
  'GET /health': { status: 'ok' },
  'GET /profile': {
    id: 'customer',
    fullName: 'Siti Rahmawati',
    phone: '+6281200001111',
    email: 'siti@example.com',
    language: 'en',
    lockedUntil: null,
  },
  'GET /accounts': { bankName: 'Wafira', bankCode: '999', items: [savingsAccount] },
  'GET /transactions': { items: [], nextCursor: null },
  'POST /qr/decode': qrMerchant,
  'POST /qr/quotes': () => createQuote(),
  'POST /payments': createTransaction(),
  'GET /payments/{id}': createTransaction(),
};
