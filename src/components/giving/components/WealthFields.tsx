import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, FormAmountField, SectionHeader, SwitchRow, Text } from '../../common';
import nisab from '../data/nisab.json';
import type { WealthForm } from '../hooks/useZakatForms';

export function WealthFields({ control }: Pick<WealthForm, 'control'>) {
  const { t } = useTranslation();
  const { field: haulField } = useController({ control, name: 'isHeldForYear' });
  return (
    <>
      <Column>
        <SectionHeader title={t('giving.zakat.atWafira')} />
        <Text variant="caption" color="textMuted">
          {t('giving.zakat.prefilled')}
        </Text>
      </Column>
      {(['savings', 'gold', 'securities'] as const).map((name) => (
        <FormAmountField
          key={name}
          control={control}
          name={name}
          label={t(`giving.zakat.${name}`)}
        />
      ))}
      <SectionHeader title={t('giving.zakat.elsewhere')} />
      <FormAmountField
        control={control}
        name="otherAssets"
        label={t('giving.zakat.otherAssets')}
        hint={t('giving.zakat.otherAssetsHint')}
      />
      <FormAmountField control={control} name="debts" label={t('giving.zakat.debts')} />
      <Card isList>
        <SwitchRow
          title={t('giving.zakat.heldForYear')}
          subtitle={t('giving.zakat.heldForYearHint', { dayCount: nisab.haulDayCount })}
          isOn={haulField.value}
          onChange={haulField.onChange}
        />
      </Card>
    </>
  );
}
