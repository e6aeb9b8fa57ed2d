import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { endSession } from '../../../services/session';
import { ConfirmSheet } from '../../common';

interface SignOutSheetProps {
  title?: string;
  text?: string;
  actionLabel?: string;
  onClose: () => void;
}

export function SignOutSheet({ title, text, actionLabel, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  // Offline, the token is still erased from this device, and the next sign-in revokes it.
  const signOut = useMutation({
    mutationFn: () => api.delete('/sessions/current'),
    onSettled: () => endSession('signed_out'),
  });
  return (
    <ConfirmSheet
      title={title ?? t('profile.signOutTitle')}
      text={text ?? t('profile.signOutText')}
      action={{
        label: actionLabel ?? t('profile.signOut'),
        variant: 'destructive',
        isLoading: signOut.isPending,
        onPress: signOut.mutate,
      }}
      onClose={onClose}
    />
  );
}
