import { useTranslation } from 'react-i18next';
import { ContractDisclosure, DetailList, Divider } from '../../common';
import type { InstalmentTerms, PawnTerms } from '../types';
import { getInstalmentAgreement, getPawnAgreement } from '../utils/agreements';
import {
  createRupiahRow,
  getInstalmentRows,
  getPawnCostRows,
  getPawnLoanRows,
} from '../utils/termRows';

/** Every figure of an offer, and its contract. */
export function TermsDetails({ terms }: { terms: InstalmentTerms | PawnTerms }) {
  const { t } = useTranslation();
  if (terms.kind === 'instalment') {
    return (
      <>
        <DetailList items={getInstalmentRows(terms, t)} />
        <ContractDisclosure contract={getInstalmentAgreement(terms, t)} />
      </>
    );
  }
  return (
    <>
      <DetailList
        items={[
          ...getPawnLoanRows(terms, t),
          ...createRupiahRow(t('financing.terms.adminFee'), -terms.adminFee),
        ]}
      />
      <Divider />
      <DetailList items={getPawnCostRows(terms, t)} />
      <ContractDisclosure contract={getPawnAgreement(terms, t)} />
    </>
  );
}
