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
  const values = {
    fullName: data.fullName,
    nationalId: data.maskedNationalId,
    birthDate: data.birthDate && formatDate(data.birthDate),
    address: data.address,
    occupation: data.occupation && (occupations[data.occupation] ?? data.occupation),
    incomeBand: data.incomeBand && t(`onboarding.incomeBands.${data.incomeBand}`),
  };
  const names = (Object.keys(values) as (keyof typeof values)[]).filter((name) => values[name]);
  return (
    <>
      <Card gap="lg">
        {names.map((name) => (
          <Column key={name}>
            <Text variant="caption" color="textMuted">
              {t(`onboarding.data.${name}`)}
            </Text>
            <Text variant="rowTitle">{values[name]}</Text>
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
