import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Stating the key format spares each lookup the work of detecting it.
    keySeparator: '.',
    nsSeparator: false,
    ignoreJSONStructure: false,
    // React draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
