import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/useNow';
import { getErrorText } from '../../../i18n';
import { api } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { fonts, MIN_TOUCH_SIZE } from '../../../theme';
import { formatCountdown } from '../../../utils/formatNumbers';
import { Button, Introduction, Screen, showToast, Text, TextField } from '../../common';
import type { VerificationStepProps } from './types';

const CODE_LENGTH = 6;

function ResendButton({ resendAt, onPress }: { resendAt: string | null; onPress: () => void }) {
  const { t } = useTranslation();
  const remainingMilliseconds = Date.parse(resendAt ?? '') - useNow();
  return remainingMilliseconds > 0 ? (
    <Text variant="label" color="textMuted" align="center" isTabular style={styles.countdown}>
      {t('auth.otp.resendIn', { countdown: formatCountdown(remainingMilliseconds) })}
    </Text>
  ) : (
    <Button variant="link" onPress={onPress} label={t('auth.otp.resend')} />
  );
}

interface OtpStepProps extends VerificationStepProps {
  onChangeEmail: () => void;
}

export function OtpStep({
  verification,
  onChange,
  onChangeEmail,
  header,
  extraAction,
}: OtpStepProps) {
  const { t } = useTranslation();
  const { otpReader } = useDevice();
  const [code, setCode] = useState('');
  const { token: verificationToken, step, maskedRecipient, resendAt } = verification;
  const channel = step === 'phone_otp' ? 'phone' : 'email';

  const check = useMutation({
    mutationFn: (enteredCode: string) =>
      api.post('/otp/verify', { body: { verificationToken, code: enteredCode } }),
    onSuccess: onChange,
    onError: () => setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => api.post('/otp/send', { body: { verificationToken } }),
    onSuccess(newVerification) {
      check.reset();
      onChange(newVerification);
      showToast(t('auth.otp.resent'));
    },
  });

  // A code read from an SMS is only filled in: before Android 13 any app can forge that broadcast.
  useEffect(
    () => (channel === 'phone' ? otpReader.subscribe(setCode) : undefined),
    [channel, otpReader, resendAt]
  );

  const handleChangeText = (text: string) => {
    const digits = /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code && !check.isPending) {
      check.mutate(digits);
    }
  };

  return (
    <Screen
      {...header}
      error={resend.error}
      footer={
        <Button
          label={t('auth.otp.verify')}
          isLoading={check.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => check.mutate(code)}
        />
      }
    >
      <Introduction
        title={t(`auth.otp.${channel}Title`)}
        text={t('auth.otp.text', { recipient: maskedRecipient?.replace(/ /g, '\u00a0') })}
      />
      <TextField
        label={t('auth.otp.code')}
        value={code}
        onChangeText={handleChangeText}
        error={check.error ? getErrorText(check.error) : undefined}
        placeholder="••••••"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ResendButton resendAt={resendAt} onPress={resend.mutate} />
      {verification.isEmailEditable && (
        <Button variant="link" label={t('auth.email.change')} onPress={onChangeEmail} />
      )}
      {extraAction}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that replaces it.
  countdown: { lineHeight: MIN_TOUCH_SIZE },
  code: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: 12, textAlign: 'center' },
});
