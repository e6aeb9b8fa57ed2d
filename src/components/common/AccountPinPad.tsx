import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { getErrorText } from '../../i18n';
import { hasErrorCode } from '../../services/api';
import { PinPad, type PinPadProps } from './PinPad';

interface AccountPinPadProps extends Pick<PinPadProps, 'onComplete' | 'isBusy' | 'cornerAction'> {
  /** The last attempt's error. */
  error: unknown;
}

/** Takes the account's existing PIN. During a PIN lock it counts down and accepts no input. */
export function AccountPinPad({ error, ...padProps }: AccountPinPadProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const lockedUntil = hasErrorCode(error, 'PIN_LOCKED')
    ? Date.parse(String(error.details.lockedUntil))
    : null;
  const hasLockEnded = lockedUntil !== null && now >= lockedUntil;
  return (
    <PinPad
      cornerAction={{
        label: t('access.forgotPin'),
        onPress: () => navigation.navigate('ForgotPin'),
      }}
      {...padProps}
      isDisabled={lockedUntil !== null && !hasLockEnded}
      errorText={error && !hasLockEnded ? getErrorText(error) : undefined}
    />
  );
}
