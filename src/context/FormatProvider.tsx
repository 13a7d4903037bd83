import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeZone } from '../hooks/useTimeZone';
import { createFormats, type Formats } from '../localization/formats/createFormats';
import { useProvided } from './useProvided';

const FormatContext = createContext<Formats | null>(null);

/** Intl's formatters are slow to make, so one set serves the whole app. */
export function FormatProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation();
  const timeZone = useTimeZone();
  const formats = useMemo(
    () => createFormats(i18n.language, t, timeZone),
    [i18n.language, t, timeZone],
  );
  return <FormatContext value={formats}>{children}</FormatContext>;
}

export const useFormat = () => useProvided(FormatContext, 'FormatProvider');
