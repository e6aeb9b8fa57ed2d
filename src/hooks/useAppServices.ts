import { focusManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { getLocaleLanguage } from '../i18n';
import { connectLiveUpdates, setApiUrl } from '../services/api';
import { watchConnectivity } from '../services/connectivity';
import type { DeviceAdapters } from '../services/device';
import { usePreferences } from '../services/preferences';
import { restoreSession, useSession } from '../services/session';
import { useIsAppActive } from './useIsAppActive';

/** Starts the services that live as long as the app. Returns true once screens may render. */
export function useAppServices({ environment, network, secureStorage }: DeviceAdapters): boolean {
  const { apiUrl, locale } = environment;
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);
  const language = usePreferences((state) => state.language) ?? getLocaleLanguage(locale);
  const accessToken = useSession((state) => state.session?.accessToken);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    setApiUrl(apiUrl);
    // The boundary offers "Try again", for a keychain that was briefly unavailable.
    Promise.all([usePreferences.persist.rehydrate(), restoreSession(secureStorage)]).then(
      () => setIsReady(true),
      showBoundary
    );
    return watchConnectivity(apiUrl, network);
  }, [apiUrl, network, secureStorage, showBoundary]);

  useEffect(() => void i18next.changeLanguage(language), [language]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(
    () => (isReady && accessToken ? connectLiveUpdates(apiUrl, accessToken) : undefined),
    [isReady, apiUrl, accessToken]
  );

  return isReady;
}
