import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { z } from 'zod';
import { LANGUAGES } from '../../domain/accounts/user';
import { useDevice } from './DeviceProvider';
import { useProvided } from './useProvided';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const FILE = 'preferences.json';
const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES).default('system'),
  language: z.enum(LANGUAGES).optional(),
});
type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesValue {
  preferences: Preferences;
  /** Applies at once, and rejects if it could not be stored for the next launch. */
  setPreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Choices that belong to the device and outlast a sign-out. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { files } = useDevice();
  const [preferences, setCurrent] = useState<Preferences | null>(null);

  useEffect(() => {
    void files
      .readText(FILE)
      .then((stored) => preferencesSchema.parse(JSON.parse(stored ?? '{}')))
      .catch(() => preferencesSchema.parse({}))
      .then(setCurrent);
  }, [files]);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        preferences,
        setPreferences(changes) {
          const next = { ...preferences, ...changes };
          setCurrent(next);
          return files.writeText(FILE, JSON.stringify(next));
        },
      },
    [files, preferences],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export const usePreferences = () => useProvided(PreferencesContext, 'PreferencesProvider');
