import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../services/api';
import type { DetailItem } from '../../../types/presentation';
import { formatRate, formatRupiah } from '../../../utils/formatNumbers';
import { Amount, Card, Column, DetailList, Divider, HeroCard, Text } from '../../common';
import nisab from '../data/nisab.json';

type Assessment = Schemas['ZakatAssessment'];

function createRow(label: string, amount: number): DetailItem {
  return { label, value: formatRupiah(amount) };
}

function listAssetRows({ basis, assets, debts, netAssets }: Assessment, t: TFunction) {
  return basis === 'income'
    ? [createRow(t('giving.zakat.income'), assets)]
    : [
        createRow(t('giving.zakat.assets'), assets),
        createRow(t('giving.zakat.debts'), -debts),
        createRow(t('giving.zakat.netAssets'), netAssets),
      ];
}

function listNisabRows(assessment: Assessment, t: TFunction) {
  return assessment.goldPricePerGram === null
    ? [createRow(t('giving.zakat.nisab'), assessment.nisab)]
    : [
        createRow(t('giving.zakat.goldPrice'), assessment.goldPricePerGram),
        createRow(t('giving.zakat.goldNisab', { grams: nisab.goldGrams }), assessment.nisab),
      ];
}

/** The verdict, then the working behind it. */
export function ZakatAssessment({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation();
  const { verdict, amount, netAssets, goldPriceAt } = assessment;
  return (
    <>
      <HeroCard kind="worship">
        {verdict === 'due' ? (
          <>
            <Text color="onHeroMuted">{t('giving.zakat.due')}</Text>
            <Amount value={amount} />
            <Text color="onHeroMuted">
              {formatRate(nisab.rate)} × {formatRupiah(netAssets)}
            </Text>
          </>
        ) : (
          <Column gap="xs">
            <Text variant="title" role="heading">
              {t('giving.zakat.notObligatory')}
            </Text>
            <Text color="onHeroMuted">
              {verdict === 'below_nisab'
                ? t('giving.zakat.belowNisab', { shortfall: assessment.nisab - netAssets })
                : t('giving.zakat.heldUnderAYear')}
            </Text>
          </Column>
        )}
      </HeroCard>
      <Card gap="md">
        <Text variant="section" role="heading">
          {t('giving.zakat.working')}
        </Text>
        <DetailList items={listAssetRows(assessment, t)} />
        <Divider />
        <DetailList items={listNisabRows(assessment, t)} />
        {!!goldPriceAt && (
          <Text variant="caption" color="textMuted">
            {t('giving.zakat.priceTime', { at: goldPriceAt })}
          </Text>
        )}
      </Card>
    </>
  );
}
