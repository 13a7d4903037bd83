import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RefusalPrompt } from '../components/sync/RefusalPrompt';
import { Feedback } from '../components/ui/overlays/Feedback';
import { useAppSlots } from '../context/AppSlots';
import { useIsOverlayOpen } from '../context/OverlayProvider';
import { useTheme } from '../context/ThemeProvider';
import { themedStyles } from '../hooks/themedStyles';
import { useSession } from '../hooks/useSession';
import { OfflineBar } from './bars/OfflineBar';
import { UpdateBar } from './bars/UpdateBar';
import { linking } from './linking';
import { ReopenInterrupted } from './ReopenInterrupted';
import { RootStack } from './RootStack';

/** Keeps every screen clear of the system bars and the keyboard. */
export function AppFrame() {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useNavigationTheme();
  const { Banner } = useAppSlots();
  const { status } = useSession();
  if (status === 'starting') return null;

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
          <RootStack />
        </SafeAreaView>
      </KeyboardAvoidingView>
      {status === 'signedIn' && <RefusalPrompt />}
      {status === 'signedIn' && <ReopenInterrupted />}
      <PageFeedback />
    </NavigationContainer>
  );
}

const PageFeedback = () => (useIsOverlayOpen() ? null : <Feedback />);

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
}));
