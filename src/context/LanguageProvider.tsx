import { useEffect, useState, type PropsWithChildren } from 'react';
import type { Language } from '../../domain/accounts/user';
import { usePendingLanguage } from '../hooks/usePendingLanguage';
import { useSession } from '../hooks/useSession';
import { languageFor } from '../localization/languages';
import { loadLanguage } from '../localization/loadLanguage';
import { useDevice } from './DeviceProvider';
import { usePreferences } from './PreferencesProvider';
import { useTranslation } from './TranslationProvider';

/** The account's choice wins once signed in, and the sign-in screen's switch until then. */
function useChosenLanguage(): Language {
  const { status, user } = useSession();
  const { preferences } = usePreferences();
  const device = useDevice();
  const accountLanguage = usePendingLanguage() ?? user?.language;
  const chosen =
    status === 'signedIn'
      ? (accountLanguage ?? preferences.language)
      : (preferences.language ?? accountLanguage);
  return chosen ?? languageFor(device.language());
}

export function LanguageProvider({ children }: PropsWithChildren) {
  const { i18n, language: activeLanguage } = useTranslation();
  const device = useDevice();
  const { status } = useSession();
  const language = useChosenLanguage();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    if (activeLanguage === language) return;
    let isCurrent = true;
    loadLanguage(i18n, language)
      .then(() => {
        if (isCurrent) void i18n.changeLanguage(language);
      })
      .catch(() => setHasLoadFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [i18n, activeLanguage, language]);

  useEffect(() => device.applyLanguage(activeLanguage), [device, activeLanguage]);

  // The first screen waits for its language. A later change keeps the screens mounted.
  const isReady = activeLanguage === language || hasLoadFailed;
  if (!hasStarted && isReady && status !== 'starting') setHasStarted(true);
  return hasStarted || isReady ? children : null;
}
