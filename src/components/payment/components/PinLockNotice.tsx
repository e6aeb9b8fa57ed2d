import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/useProfile';
import { Notice } from '../../common';
import { usePinLock } from '../hooks/usePinLock';

function PinLockCountdown() {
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

/** Runs no timer unless the profile has a lock. */
export function PinLockNotice() {
  return useProfile().data?.lockedUntil ? <PinLockCountdown /> : null;
}
