import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PIN_LENGTH = 6;
const DIGIT_ROWS = ['123', '456', '789'];

export interface PinPadProps {
  /** Called once with each complete PIN; the dots then clear. */
  onComplete: (pin: string) => void;
  errorText?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The key left of zero. */
  cornerAction?: { label: string; onPress: () => void };
}

export function PinPad({ onComplete, errorText, isBusy, isDisabled, cornerAction }: PinPadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A ref, so that two taps before a render cannot both complete the PIN.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const isLocked = isBusy || isDisabled;

  const setDigits = (newDigits: string) => {
    digits.current = newDigits.length === PIN_LENGTH ? '' : newDigits;
    setDigitCount(digits.current.length);
    if (newDigits.length === PIN_LENGTH) {
      onComplete(newDigits);
    }
  };

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isLocked}
      onPress={() => setDigits(digits.current + digit)}
      style={styles.key}
    >
      <Text variant="title" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column>
      <Row
        justify="center"
        gap="lg"
        accessible
        role="img"
        aria-label={t('common.pin.progress', { digitCount })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              isBusy || index < digitCount
                ? { backgroundColor: colors.accent, borderColor: colors.accent }
                : { borderColor: colors.textMuted },
            ]}
          />
        ))}
      </Row>
      <View style={styles.message}>
        {isBusy ? (
          <ActivityIndicator size={20} aria-label={t('common.loading')} />
        ) : (
          <Text variant="label" color="error" align="center" aria-live="assertive">
            {errorText}
          </Text>
        )}
      </View>
      {DIGIT_ROWS.map((row) => (
        <Row key={row}>{[...row].map(renderDigitKey)}</Row>
      ))}
      <Row>
        {cornerAction ? (
          <Touchable disabled={isBusy} onPress={() => cornerAction.onPress()} style={styles.key}>
            <Text variant="label" color="accent" align="center">
              {cornerAction.label}
            </Text>
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.pin.deleteDigit')}
          disabled={isLocked}
          onPress={() => setDigits(digits.current.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 },
  message: { minHeight: 48, paddingVertical: 4, justifyContent: 'center' },
  key: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
});
