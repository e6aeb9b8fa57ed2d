import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../common';
import type { PaymentFlow } from '../hooks/usePaymentFlow';

interface QuoteButtonProps extends Pick<ButtonProps, 'onPress' | 'variant' | 'isDisabled'> {
  flow: PaymentFlow;
  /** Defaults to "Continue". */
  label?: string;
}

/** Starts a payment: disabled while offline, and busy while `flow` requests its quote. */
export function QuoteButton({ flow, label, ...buttonProps }: QuoteButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={label ?? t('common.continue')}
      needsConnection
      isLoading={flow.isQuoting}
    />
  );
}
