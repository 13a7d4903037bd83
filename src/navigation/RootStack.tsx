import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../components/primitives/Deferred';
import { Pane } from '../components/primitives/Pane';
import { useTranslation } from '../context/TranslationProvider';
import { useSession } from '../hooks/useSession';
import { ForgotScreen } from '../screens/auth/ForgotScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { ResetScreen } from '../screens/auth/ResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyScreen } from '../screens/auth/VerifyScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { WIZARD_ROUTES, type RootParams } from './routes';
import { Scene } from './Scene';
import type { SignedInApp } from './useSignedInApp';

const { Navigator, Group, Screen } = createNativeStackNavigator<RootParams>();

const IS_WEB = Platform.OS === 'web';
const DEFERRED_ROUTES: readonly (keyof RootParams)[] = ['Labels', 'Pickup', 'Delivery', 'Sync'];

const renderWizards = (app: SignedInApp, jobId?: string) =>
  Object.values(WIZARD_ROUTES).map((name) => (
    <Screen
      key={name}
      name={name}
      component={app.WizardScreen}
      initialParams={jobId ? { jobId } : undefined}
      // A stroke that starts at the edge of the signature pad must not close the wizard.
      options={{ gestureEnabled: false }}
    />
  ));

/** The session decides which screens exist, so signing in or out needs no navigating. */
export function RootStack({ app }: { app: SignedInApp | undefined }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { status, fieldJobId } = useSession();

  return (
    <Navigator
      // Opens the link that someone came by, once they have signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        // Under a web card, the previous screen gets `display: none`, and Back must lay it out again.
        presentation: IS_WEB ? 'transparentModal' : 'card',
        ...(name !== 'Tabs' && {
          title: t(`navigation.routes.${name}`),
          contentStyle: { paddingBottom: bottom },
        }),
      })}
      screenLayout={({ route, children }) => <RootScene route={route.name}>{children}</RootScene>}
    >
      {(!app || status === 'signedOut' || status === 'expired') && (
        <Group>
          <Screen name="SignIn" component={SignInScreen} />
          <Screen name="SignUp" component={SignUpScreen} />
          <Screen name="Verify" component={VerifyScreen} />
          <Screen name="Join" component={JoinScreen} />
          <Screen name="Forgot" component={ForgotScreen} />
          <Screen name="Reset" component={ResetScreen} />
        </Group>
      )}
      {app && status === 'noCompany' && (
        <Group navigationKey={status}>
          <Screen name="CreateCompany" component={app.CreateCompanyScreen} />
          <Screen name="Join" component={JoinScreen} />
        </Group>
      )}
      {app && status === 'signedIn' && (
        <Group>
          <Screen name="Tabs" component={app.RoleTabs} />
          <Screen name="Labels" component={app.LabelsScreen} />
          {renderWizards(app)}
          <Screen name="Sync" component={app.SyncScreen} />
        </Group>
      )}
      {app && status === 'fieldOnly' && fieldJobId ? (
        <Group navigationKey={status}>{renderWizards(app, fieldJobId)}</Group>
      ) : null}
      <Screen name="NotFound" navigationKey={status} component={NotFoundScreen} />
    </Navigator>
  );
}

function RootScene({ route, children }: PropsWithChildren<{ route: keyof RootParams }>) {
  const isFocused = useIsFocused();
  return (
    <Pane hidden={IS_WEB && !isFocused} role={route === 'Tabs' ? undefined : 'main'}>
      <Scene>{DEFERRED_ROUTES.includes(route) ? <Deferred>{children}</Deferred> : children}</Scene>
    </Pane>
  );
}
