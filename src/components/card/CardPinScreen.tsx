import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/types';
import { api, hasErrorCode, type Schemas } from '../../services/api';
import { NewPinPage, PinSheet, Screen, showToast } from '../common';

export function CardPinScreen({ navigation }: RootScreenProps<'CardPin'>) {
  const { t } = useTranslation();
  const [cardPin, setCardPin] = useState<string | null>(null);
  const change = useMutation({
    mutationFn: (body: Schemas['CardPinChangeRequest']) => api.put('/card/pin', { body }),
    onSuccess() {
      showToast(t('card.pin.changed'));
      navigation.goBack();
    },
    onError: (error) => hasErrorCode(error, 'PIN_TOO_SIMPLE') && setCardPin(null),
  });
  const setNewPin = (newPin: string | null) => {
    change.reset();
    setCardPin(newPin);
  };
  return (
    <Screen title={t('card.pin.change')}>
      <NewPinPage
        title={t('card.pin.create')}
        text={t('card.pin.createText')}
        error={cardPin ? null : change.error}
        isBusy={false}
        onComplete={setNewPin}
      />
      {cardPin && (
        <PinSheet
          subtitle={t('card.pin.prompt')}
          error={change.error}
          isBusy={change.isPending}
          onComplete={(pin) => change.mutate({ pin, cardPin })}
          onClose={() => setNewPin(null)}
        />
      )}
    </Screen>
  );
}
