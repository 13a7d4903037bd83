import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useTimeZone } from '../hooks/useTimeZone';
import { createFormats, type Formats } from '../localization/formats/createFormats';
import { useTranslation } from './TranslationProvider';
import { useProvided } from './useProvided';

const FormatContext = createContext<Formats | null>(null);

/** Intl's formatters are slow to make, so one set serves the whole app. */
export function FormatProvider({ children }: PropsWithChildren) {
  const { t, language } = useTranslation();
  const timeZone = useTimeZone();
  const formats = useMemo(() => createFormats(language, t, timeZone), [language, t, timeZone]);
  return <FormatContext value={formats}>{children}</FormatContext>;
}

export const useFormat = () => useProvided(FormatContext, 'FormatProvider');
