import { useTranslation } from 'react-i18next';
import { pickText } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import { Card, Column, Notice, RadioList, SectionHeader } from '../../common';

interface InstitutionChoiceProps {
  institutions: Schemas['InstitutionResponse'][];
  value: string | undefined;
  onChange: (institutionId: string) => void;
}

export function InstitutionChoice({ institutions, ...choiceProps }: InstitutionChoiceProps) {
  const { t } = useTranslation();
  if (institutions.length === 0) {
    return (
      <Notice
        tone="warning"
        title={t('giving.noInstitutionTitle')}
        text={t('giving.noInstitutionText')}
      />
    );
  }
  const options = institutions.map((item) => ({
    value: item.id,
    label: item.name,
    description: pickText(item.description),
  }));
  return (
    <Column gap="sm">
      <SectionHeader title={t('giving.institution')} />
      <Card isList>
        <RadioList options={options} {...choiceProps} />
      </Card>
    </Column>
  );
}
