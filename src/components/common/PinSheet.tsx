import { useTranslation } from 'react-i18next';
import { AccountPinPad } from './AccountPinPad';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface PinPromptProps {
  /** What the PIN authorises. */
  subtitle: string;
  error: unknown;
  isBusy: boolean;
  onComplete: (pin: string) => void;
}

export function PinPrompt({ subtitle, ...padProps }: PinPromptProps) {
  const { t } = useTranslation();
  return (
    <Column gap="gutter">
      <Column>
        <Text variant="header" align="center" role="heading">
          {t('common.pin.enter')}
        </Text>
        <Text color="textMuted" align="center">
          {subtitle}
        </Text>
      </Column>
      <AccountPinPad {...padProps} />
    </Column>
  );
}

/** Asks for the PIN for an action that is not a payment, such as starting a schedule. */
export function PinSheet({ onClose, ...promptProps }: PinPromptProps & { onClose: () => void }) {
  return (
    <Sheet isBusy={promptProps.isBusy} onClose={onClose}>
      <PinPrompt {...promptProps} />
    </Sheet>
  );
}
