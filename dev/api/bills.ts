import type { Schemas } from '../../src/services/api';
import { createQuote } from './responses';
import type { CannedResponses } from './server';

const school: Schemas['BillerResponse'] = {
  id: 'school',
  category: 'education',
  orderKind: 'bills',
  code: '9101',
  name: 'SMA Islam Cendekia Lazuar',
  city: 'Depok',
  numberLabel: { en: 'Student number', id: 'Nomor induk siswa' },
  numberFormat: 'digits',
  minDigitCount: 5,
  maxDigitCount: 10,
  fee: 2_000,
  isOldestFirst: true,
};

const student = {
  biller: school,
  customerNumber: '0024118',
  customerName: 'Nadia Putri',
  customerDetails: [],
};

const tuition = {
  id: 'INV2701',
  name: { en: 'Tuition', id: 'SPP' },
  period: 'Januari 2027',
  components: [],
  amount: 650_000,
};

export function createBillInquiry(
  id = 'inquiry',
  lifetimeSeconds = 600
): Schemas['BillInquiryResponse'] {
  return {
    ...student,
    id,
    amount: tuition.amount,
    expiresAt: new Date(Date.now() + lifetimeSeconds * 1000).toISOString(),
    items: [
      {
        ...tuition,
        mode: 'exact',
        minimumAmount: tuition.amount,
        maximumAmount: tuition.amount,
        paidAmount: 0,
        dueDate: '2027-01-17',
        overdueDayCount: 0,
        isPending: false,
        requiredItemIds: [],
      },
    ],
  };
}

export function createBillQuote() {
  return createQuote({
    type: 'bill',
    counterparty: school.name,
    amount: tuition.amount,
    fee: school.fee,
    total: tuition.amount + school.fee,
    details: {
      ...student,
      kind: 'bill_payment',
      inquiryId: 'inquiry',
      items: [{ ...tuition, remainingAmount: null }],
      token: null,
      refusalReason: null,
    },
  });
}

/** One saved student with one open bill. */
export const billResponses: CannedResponses = {
  'GET /bills/billers/{id}': school,
  'GET /bills/saved-numbers': {
    items: [
      {
        id: 'saved',
        biller: school,
        customerNumber: student.customerNumber,
        nickname: 'Kakak',
        hasReminders: true,
        nextDueDate: null,
      },
    ],
  },
  'POST /bills/inquiry': () => createBillInquiry(),
  'POST /bills/quotes': createBillQuote,
};
