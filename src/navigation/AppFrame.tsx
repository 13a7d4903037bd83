import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { ActivityIndicator, KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Feedback } from '../components/ui/overlays/Feedback';
import { useAppSlots } from '../context/AppSlots';
import { useIsOverlayOpen } from '../context/OverlayProvider';
import { useTheme } from '../context/ThemeProvider';
import { useTranslation } from '../context/TranslationProvider';
import { themedStyles } from '../hooks/themedStyles';
import { useLayout } from '../hooks/useLayout';
import { useSession } from '../hooks/useSession';
import { OfflineBar } from './bars/OfflineBar';
import { UpdateBar } from './bars/UpdateBar';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { useIsRouteOpen } from './useIsRouteOpen';
import { useSignedInApp } from './useSignedInApp';

/** Keeps every screen clear of the system bars and the keyboard. */
export function AppFrame() {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useNavigationTheme();
  const { Banner } = useAppSlots();
  const { status } = useSession();
  const app = useSignedInApp();
  const isAwaitingApp = !app && status !== 'signedOut' && status !== 'expired';
  // The initial link is resolved once, at mount, so the screen that it names must exist by then.
  const [hasMounted, setHasMounted] = useState(false);
  if (status === 'starting' || (isAwaitingApp && !hasMounted)) return null;
  if (!hasMounted) setHasMounted(true);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onReady={hideSplash}
    >
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
          {Banner && <Banner />}
          <UpdateBar />
          <OfflineBar />
          <RootStack app={app} />
          {isAwaitingApp && (
            <ActivityIndicator
              size="large"
              aria-label={t('common.states.loading')}
              color={theme.colors.primary}
              style={styles.loading}
            />
          )}
        </SafeAreaView>
      </KeyboardAvoidingView>
      {status === 'signedIn' && app && <app.RefusalPrompt />}
      {status === 'signedIn' && app && <app.ReopenInterrupted />}
      {status === 'signedIn' && app && <app.LanguageSync />}
      <PageFeedback />
    </NavigationContainer>
  );
}

/** A toast moves to the bottom where it would cover the board's toolbar or the Back button of Settings. */
function PageFeedback() {
  const { isPhone } = useLayout();
  const isBoardOpen = useIsRouteOpen('Dispatch');
  const isSettingsOpen = useIsRouteOpen('Settings');
  if (useIsOverlayOpen()) return null;
  return <Feedback toastEdge={isBoardOpen || (isSettingsOpen && isPhone) ? 'bottom' : 'top'} />;
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.page },
}));
