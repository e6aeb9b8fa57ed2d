import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { api, type Schemas } from '../../services/api';
import { AccountPinPad, NewPinPage, PinPage, Screen, showToast } from '../common';

export function ChangePinScreen({ navigation }: RootScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const verify = useMutation({
    mutationFn: (pin: string) => api.post('/pin/verify', { body: { pin } }),
  });
  const change = useMutation({
    mutationFn: (body: Schemas['PinChangeRequest']) => api.put('/pin', { body }),
    onSuccess() {
      showToast(t('access.changePin.done'));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('access.changePin.title')}
      step={{ number: verify.isSuccess ? 2 : 1, count: 2 }}
    >
      {verify.isSuccess ? (
        <NewPinPage
          title={t('access.newPin')}
          error={change.error}
          isBusy={change.isPending}
          onComplete={(newPin) => change.mutate({ pin: verify.variables, newPin })}
        />
      ) : (
        <PinPage title={t('access.changePin.current')} text={t('access.changePin.currentText')}>
          <AccountPinPad
            error={verify.error}
            isBusy={verify.isPending}
            onComplete={verify.mutate}
          />
        </PinPage>
      )}
    </Screen>
  );
}
