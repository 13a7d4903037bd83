import type { i18n as I18n, TFunction } from 'i18next';
import {
  createContext,
  useCallback,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import type { Language } from '../../domain/accounts/user';
import { createTranslator } from '../localization/createTranslator';
import { languageFor } from '../localization/languages';
import { useProvided } from './useProvided';

const TranslationContext = createContext<{ t: TFunction; i18n: I18n; language: Language } | null>(
  null,
);

interface TranslationProviderProps extends PropsWithChildren {
  i18n: I18n;
  /** Overrides the app's language for `children`. */
  fixedLanguage?: Language;
}

/** Subscribes to `i18n` once, so that each component's `useTranslation` is only a context read. */
export function TranslationProvider({ i18n, fixedLanguage, children }: TranslationProviderProps) {
  const subscribe = useCallback(
    (listener: () => void) => {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
    [i18n],
  );
  const language = useSyncExternalStore(
    subscribe,
    () => fixedLanguage ?? languageFor(i18n.language),
  );
  const value = useMemo(
    () => ({ t: createTranslator(i18n, language), i18n, language }),
    [i18n, language],
  );
  return <TranslationContext value={value}>{children}</TranslationContext>;
}

export const useTranslation = () => useProvided(TranslationContext, 'TranslationProvider');
