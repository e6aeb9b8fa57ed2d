import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, type ButtonProps } from '../../common';
import { PaymentSheet, type PaymentFlow } from '../../payment';

interface ContinueFooterProps extends Partial<ButtonProps> {
  flow: PaymentFlow;
  onPress: () => void;
}

/** The button that requests a quote, with its refusal above it and the sheet that pays it. */
export function ContinueFooter({ flow, ...buttonProps }: ContinueFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={flow.quoteError} />
      <Button
        label={t('common.continue')}
        needsConnection
        isLoading={flow.isQuoting}
        {...buttonProps}
      />
      <PaymentSheet flow={flow} />
    </>
  );
}
