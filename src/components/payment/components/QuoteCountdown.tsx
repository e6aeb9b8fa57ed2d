import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../utils/formatNumbers';
import { Pill } from '../../common';

interface QuoteCountdownProps {
  expiresAt: string;
  onExpire: () => void;
}

export function QuoteCountdown({ expiresAt, onExpire }: QuoteCountdownProps) {
  const { t } = useTranslation();
  const remainingMilliseconds = Date.parse(expiresAt) - useNow();
  const isExpired = remainingMilliseconds <= 0;
  const handleExpire = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) {
      handleExpire();
    }
  }, [isExpired]);
  const label = t('payment.priceValidFor', { countdown: formatCountdown(remainingMilliseconds) });
  return <Pill tone="gold" icon="timer-outline" label={label} />;
}
