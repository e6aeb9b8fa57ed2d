import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { Schemas } from '../../../services/api';
import { Notice, QueryScreen, Screen } from '../../common';

export type Fund = Schemas['FundResponse'];

export function useFunds() {
  return useApiQuery('/funds', {}, { isPersisted: true });
}

interface FundLoaderProps {
  fundId: string;
  children: (fund: Fund, list: Schemas['FundList']) => ReactNode;
}

/** Finds one fund in the list, and shows a screen of its own until it has. */
export function FundLoader({ fundId, children }: FundLoaderProps) {
  const { t } = useTranslation();
  const title = t('invest.funds.title');
  return (
    <QueryScreen title={title} query={useFunds()}>
      {(list) => {
        const fund = list.items.find((item) => item.id === fundId);
        return fund ? (
          children(fund, list)
        ) : (
          <Screen title={title}>
            <Notice text={t('invest.errors.FUND_NOT_ON_SALE')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
