import { useTranslation } from 'react-i18next';
import { formatRate, formatRupiah } from '../../utils/formatNumbers';
import { Card, ListRow, Notice, QueryView, Screen, SectionHeader } from '../common';
import { useStoredCard } from './hooks/useStoredCard';

const CONTRACTS = [
  { name: 'kafalah', icon: 'shield-check-outline' },
  { name: 'qardh', icon: 'cash' },
  { name: 'ijarah', icon: 'handshake-outline' },
] as const;

export function CardTermsScreen() {
  const { t } = useTranslation();
  const query = useStoredCard();
  return (
    <Screen title={t('card.terms.title')}>
      <SectionHeader title={t('card.terms.fees')} />
      <QueryView query={query}>
        {({ card }) =>
          card && (
            <Card isList>
              {(
                [
                  ['annualFee', formatRupiah(card.terms.annualFee)],
                  ['monthlyFee', formatRate(card.terms.monthlyFeeRate)],
                  ['lateCharge', formatRupiah(card.terms.lateCharge)],
                  ['minimum', formatRate(card.terms.minPaymentRate)],
                ] as const
              ).map(([name, value]) => (
                <ListRow
                  key={name}
                  title={t(`card.terms.${name}.title`)}
                  subtitle={t(`card.terms.${name}.text`, {
                    minPaymentFloor: card.terms.minPaymentFloor,
                  })}
                  value={value}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      <SectionHeader title={t('card.terms.contract')} />
      <Card isList>
        {CONTRACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`card.terms.${name}.title`)}
            subtitle={t(`card.terms.${name}.text`)}
          />
        ))}
      </Card>
      <Notice icon="scale-balance" text={t('card.terms.halal')} />
    </Screen>
  );
}
