import { useTranslation } from 'react-i18next';
import { Notice } from '../../common';
import { usePinLock } from '../hooks/usePinLock';

export function PinLockNotice() {
  const { t } = useTranslation();
  const lockedUntil = usePinLock();
  return lockedUntil ? (
    <Notice
      tone="warning"
      icon="lock-clock"
      text={t('common.errors.PIN_LOCKED', { lockedUntil })}
    />
  ) : null;
}
