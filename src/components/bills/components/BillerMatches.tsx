import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Schemas } from '../../../services/api';
import { Card, Column, ListRow, SectionHeader, StateMessage, Text } from '../../common';
import { cacheBiller } from '../hooks/useBillers';
import type { Biller, BillerCategory } from '../types';
import { CATEGORY_STYLES } from '../utils/categories';
import { labelCustomerNumber } from '../utils/customerNumbers';

export function describeBiller({ category, city, code, fee }: Biller, t: TFunction): string {
  const feeText = fee ? t('bills.number.fee', { fee }) : t('bills.number.noFee');
  return [city, category === 'education' ? t('bills.search.code', { code }) : feeText]
    .filter(Boolean)
    .join(' · ');
}

interface BillerMatchesProps {
  category: BillerCategory;
  matches: Schemas['BillerMatchList'];
  isSearching: boolean;
}

export function BillerMatches({ category, matches, isSearching }: BillerMatchesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const openMatch = ({ biller, customerNumber }: Schemas['BillerMatch']) => {
    cacheBiller(biller);
    if (customerNumber) {
      navigation.navigate('BillInquiry', { billerId: biller.id, customerNumber });
    } else {
      navigation.navigate('BillNumber', { billerId: biller.id });
    }
  };

  if (matches.items.length === 0) {
    return isSearching ? (
      <StateMessage
        icon="magnify"
        title={t('bills.search.noMatchTitle')}
        text={t('bills.search.noMatchText')}
      />
    ) : (
      <StateMessage
        {...CATEGORY_STYLES[category]}
        title={t('bills.search.emptyTitle')}
        text={t('bills.search.emptyText')}
      />
    );
  }
  return (
    <Column gap="md">
      <SectionHeader
        title={t(category === 'education' ? 'bills.search.institutions' : 'bills.search.providers')}
      />
      <Card isList>
        {matches.items.map((match) => (
          <ListRow
            key={match.biller.id}
            {...CATEGORY_STYLES[category]}
            title={match.biller.name}
            subtitle={
              match.customerNumber
                ? labelCustomerNumber(match.biller, match.customerNumber)
                : describeBiller(match.biller, t)
            }
            subtitleColor={match.customerNumber ? 'accent' : undefined}
            onPress={() => openMatch(match)}
          />
        ))}
      </Card>
      {matches.hasMore && (
        <Text variant="caption" color="textMuted" align="center">
          {t('bills.search.hasMore')}
        </Text>
      )}
    </Column>
  );
}
