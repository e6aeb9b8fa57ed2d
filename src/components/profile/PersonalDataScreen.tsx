import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { Schemas } from '../../services/api';
import { formatDate } from '../../utils/formatDates';
import { Card, Column, ContractDisclosure, Notice, QueryView, Screen, Text } from '../common';
import { translateContract } from '../onboarding';

function PersonalData({ data }: { data: Schemas['PersonalDataResponse'] }) {
  const { t } = useTranslation();
  // An account opened at a branch can have any text as its occupation.
  const occupations: Record<string, string> = t('onboarding.occupations', { returnObjects: true });
  const rows = [
    { label: t('onboarding.data.fullName'), value: data.fullName },
    { label: t('auth.fields.nationalId'), value: data.maskedNationalId },
    { label: t('auth.fields.birthDate'), value: data.birthDate && formatDate(data.birthDate) },
    { label: t('onboarding.data.address'), value: data.address },
    {
      label: t('onboarding.data.occupation'),
      value: data.occupation && (occupations[data.occupation] ?? data.occupation),
    },
    {
      label: t('onboarding.data.incomeBand'),
      value: data.incomeBand && t(`onboarding.incomeBands.${data.incomeBand}`),
    },
  ].filter(({ value }) => value);
  return (
    <>
      <Card gap="lg">
        {rows.map(({ label, value }) => (
          <Column key={label}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="rowTitle">{value}</Text>
          </Column>
        ))}
      </Card>
      {data.contract && (
        <Card gap="md">
          <Text variant="label">
            {t('profile.contractAccepted', { date: data.contractAcceptedAt })}
          </Text>
          <ContractDisclosure contract={translateContract(data.contract)} />
        </Card>
      )}
      <Notice text={t('profile.correctionHint')} />
    </>
  );
}

export function PersonalDataScreen() {
  const { t } = useTranslation();
  const query = useApiQuery('/profile/personal-data', {});
  return (
    <Screen title={t('profile.personalData')}>
      <QueryView query={query}>{(data) => <PersonalData data={data} />}</QueryView>
    </Screen>
  );
}
