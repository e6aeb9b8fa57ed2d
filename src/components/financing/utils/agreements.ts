import type { TFunction } from 'i18next';
import type { Contract } from '../../../types/presentation';
import { formatRate } from '../../../utils/formatNumbers';
import type { InstalmentTerms, PawnTerms } from '../types';

function getSaleKey({ product, contractType }: InstalmentTerms) {
  if (product === 'gold_instalment' || product === 'vehicle') {
    return product;
  }
  return contractType === 'ijarah' ? 'service' : 'goods';
}

export function getInstalmentAgreement(terms: InstalmentTerms, t: TFunction): Contract {
  return {
    name: t(`financing.agreements.${terms.contractType}`),
    paragraphs: [
      t(`financing.agreements.sale.${getSaleKey(terms)}`, { ...terms }),
      t('financing.agreements.instalments', { ...terms }),
      t('financing.agreements.earlySettlement'),
    ],
  };
}

type PawnAgreementTerms = Pick<
  PawnTerms,
  'loan' | 'grams' | 'storageFee' | 'storageFeeRate' | 'dueDate' | 'firstSaleDate'
>;

export function getPawnAgreement(terms: PawnAgreementTerms, t: TFunction): Contract {
  const values = { ...terms, rate: formatRate(terms.storageFeeRate) };
  return {
    name: t('financing.agreements.pawn'),
    paragraphs: (['qardh', 'rahn', 'storage', 'default'] as const).map((key) =>
      t(`financing.agreements.${key}`, values)
    ),
  };
}
