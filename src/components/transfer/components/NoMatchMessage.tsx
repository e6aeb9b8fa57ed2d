import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../common';

export function NoMatchMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="magnify"
      title={t('transfer.noMatch.title')}
      text={t('transfer.noMatch.text')}
    />
  );
}
