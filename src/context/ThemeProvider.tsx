import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { themes } from '../constants/palette';
import { useDevice } from './DeviceProvider';
import { usePreferences } from './PreferencesProvider';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = usePreferences().preferences.theme;
  const theme = themes[choice === 'system' ? systemScheme : choice];

  useEffect(
    () => device.applyTheme({ choice, background: theme.colors.page }),
    [device, choice, theme],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
