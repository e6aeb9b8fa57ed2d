import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { Notice } from '../../common';

export function SecurityCapNotice() {
  const { t } = useTranslation();
  const cap = useApiQuery('/security-cap', {}).data;
  return cap ? <Notice icon="shield-check-outline" text={t('access.capNotice', cap)} /> : null;
}
