import { useState, type PropsWithChildren } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ui/states/ErrorBoundary';
import type { Device } from '../device/Device';
import { createI18n } from '../localization/createI18n';
import { DeviceProvider } from './DeviceProvider';
import { DialogProvider } from './DialogProvider';
import { FormatProvider } from './FormatProvider';
import { LanguageProvider } from './LanguageProvider';
import { OverlayProvider } from './OverlayProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionProvider } from './SessionProvider';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';
import { TranslationProvider } from './TranslationProvider';

/** Outermost first: each may use those before it. */
const LAYERS = [
  PreferencesProvider,
  ThemeProvider,
  ErrorBoundary,
  OverlayProvider,
  ToastProvider,
  DialogProvider,
  SessionProvider,
  LanguageProvider,
  FormatProvider,
];

export function AppProviders({ device, children }: PropsWithChildren<{ device: Device }>) {
  const [i18n] = useState(createI18n);
  return (
    <DeviceProvider device={device}>
      <TranslationProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {LAYERS.reduceRight(
            (inner, Layer) => (
              <Layer>{inner}</Layer>
            ),
            children,
          )}
        </SafeAreaProvider>
      </TranslationProvider>
    </DeviceProvider>
  );
}
