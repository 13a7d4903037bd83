import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../hooks/useSession';
import { languageFor } from '../localization/languages';
import { useDevice } from './DeviceProvider';

/** Speaks the language that the signed-in person chose, or else the device's. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const device = useDevice();
  const language = useSession().user?.language ?? languageFor(device.language());

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    device.applyLanguage(language);
  }, [device, i18n, language]);

  return children;
}
