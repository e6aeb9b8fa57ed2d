import i18next from 'i18next';
import '../../../i18n';
import type { DetailItem } from '../../../types/presentation';
import type { InstalmentTerms, PawnTerms } from '../types';
import { getInstalmentRows, getPawnLoanRows } from './termRows';

const t = i18next.getFixedT('en');
const toLines = (rows: DetailItem[]) => rows.map(({ label, value }) => `${label}: ${value}`);

const pawnTerms = {
  appraisedValue: 20_000_000,
  maxLoan: 17_000_000,
  loan: 17_000_000,
  planSettlement: 3_000_000,
} as PawnTerms;

test('a pawn of a plan shows the loan share and the settlement', () => {
  expect(toLines(getPawnLoanRows(pawnTerms, t))).toEqual([
    'Appraised value: Rp20.000.000',
    'Loan (85%): Rp17.000.000',
    'Settling your plan: −Rp3.000.000',
  ]);
});

test('a smaller loan still shows the loan value', () => {
  const rows = getPawnLoanRows({ ...pawnTerms, loan: 5_000_000, planSettlement: null }, t);

  expect(toLines(rows).slice(1)).toEqual(['Loan value (85%): Rp17.000.000', 'Loan: Rp5.000.000']);
});

test('a last instalment with a remainder is counted apart', () => {
  const terms = {
    annualMarginRate: '0.09',
    margin: 3_168_000,
    tenorMonths: 24,
    monthlyAmount: 865_333,
    lastAmount: 865_341,
    firstDueDate: '2027-02-12',
  } as InstalmentTerms;

  expect(toLines(getInstalmentRows(terms, t))).toEqual(
    expect.arrayContaining(['Monthly instalment: 23 × Rp865.333', 'Last instalment: Rp865.341'])
  );
});
