import { focusManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { getLocaleLanguage } from '../i18n';
import { connectLiveUpdates, setApiUrl } from '../services/api';
import { watchConnectivity } from '../services/connectivity';
import { useDevice } from '../services/device';
import { usePreferences } from '../services/preferences';
import { restoreSession, useSession } from '../services/session';
import { useIsAppActive } from './useIsAppActive';

/** Starts the services that live as long as the app. Returns true once screens may render. */
export function useAppServices(): boolean {
  const { appearance, environment, files, network, secureStorage } = useDevice();
  const { apiUrl, locale } = environment;
  const { showBoundary } = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);
  const language = usePreferences((state) => state.language) ?? getLocaleLanguage(locale);
  const theme = usePreferences((state) => state.theme);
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
  useEffect(
    () => appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    [appearance, theme]
  );
  // Runs at launch and at each sign-in and sign-out.
  useEffect(() => void files.deleteTemporaryFiles(), [files, accessToken]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  useEffect(
    () => (isReady && accessToken ? connectLiveUpdates(apiUrl, accessToken) : undefined),
    [isReady, apiUrl, accessToken]
  );

  return isReady;
}
