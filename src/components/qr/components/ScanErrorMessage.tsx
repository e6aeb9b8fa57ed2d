import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../../i18n';
import { hasErrorCode } from '../../../services/api';
import { StateMessage } from '../../common';

export function ScanErrorMessage({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'QR_CODE_UNSUPPORTED')) {
    const text = t(`qr.reasons.${error.details.reason}`, t('qr.reasons.not_payment_code'));
    return (
      <StateMessage icon="qrcode-remove" tone="error" title={getErrorText(error)} text={text} />
    );
  }
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title={t('qr.checkFailed')}
      text={getErrorText(error)}
    />
  );
}
