import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../i18n';
import { IconBadge } from './Icon';
import { Column } from './Layout';
import { PinPad } from './PinPad';
import { Text } from './Text';

interface PinPageProps {
  title: string;
  text: string;
  /** The PIN pad. */
  children: ReactNode;
}

/** A screen's content when all it asks for is a PIN. */
export function PinPage({ title, text, children }: PinPageProps) {
  return (
    <>
      <Column align="center" justify="center" gap="sm" style={styles.heading}>
        <IconBadge name="shield-key-outline" size={64} />
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {text}
        </Text>
      </Column>
      {children}
    </>
  );
}

interface NewPinPageProps {
  /** Default to the texts for the account's PIN. */
  title?: string;
  text?: string;
  error: unknown;
  isBusy: boolean;
  onComplete: (pin: string) => void;
}

/** Asks for a new PIN twice. */
export function NewPinPage({ title, text, error, isBusy, onComplete }: NewPinPageProps) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatched, setIsMismatched] = useState(false);
  const isConfirming = firstPin !== null || isBusy;

  const handleComplete = (pin: string) => {
    setFirstPin(firstPin === null ? pin : null);
    setIsMismatched(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) {
      onComplete(pin);
    }
  };

  const refusalText = error && !isConfirming ? getErrorText(error) : undefined;
  return (
    <PinPage
      title={isConfirming ? t('common.pin.confirm') : (title ?? t('common.pin.create'))}
      text={isConfirming ? t('common.pin.confirmText') : (text ?? t('common.pin.createText'))}
    >
      <PinPad
        onComplete={handleComplete}
        isBusy={isBusy}
        errorText={isMismatched ? t('common.pin.mismatch') : refusalText}
      />
    </PinPage>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1 } });
