import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/useProfile';
import { getLanguage } from '../../../i18n';
import { api, invalidatePath } from '../../../services/api';
import { useIsOnline } from '../../../services/connectivity';
import type { Language } from '../../../services/preferences';

/** Keeps the language of SMS and e-mail equal to the app's, also after a change made offline. */
export function LanguageEffect() {
  useTranslation();
  const language = getLanguage();
  const serverLanguage = useProfile().data?.language;
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: (newLanguage: Language) =>
      api.put('/profile/language', { body: { language: newLanguage } }),
    onSuccess: () => invalidatePath('/profile'),
  });
  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== language) {
      mutate(language);
    }
  }, [isOnline, language, mutate, serverLanguage]);
  return null;
}
