import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/primitives/Flex';
import { useSession } from '../hooks/useSession';
import { CreateCompanyScreen } from '../screens/auth/CreateCompanyScreen';
import { ForgotScreen } from '../screens/auth/ForgotScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { ResetScreen } from '../screens/auth/ResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyScreen } from '../screens/auth/VerifyScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { WizardScreen } from '../screens/pickup/WizardScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { RoleTabs } from './RoleTabs';
import { WIZARD_ROUTES, type RootParams } from './routes';
import { Scene } from './Scene';

const { Navigator, Group, Screen } = createNativeStackNavigator<RootParams>();

const wizards = (jobId?: string) =>
  Object.values(WIZARD_ROUTES).map((name) => (
    <Screen
      key={name}
      name={name}
      component={WizardScreen}
      initialParams={jobId ? { jobId } : undefined}
      // A stroke that starts at the edge of the signature pad must not close the wizard.
      options={{ gestureEnabled: false }}
    />
  ));

/** The session decides which screens exist, so signing in or out needs no navigating. */
export function RootStack() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { status, fieldJobId } = useSession();

  return (
    <Navigator
      // Opens the link that someone came by, once they have signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        ...(name !== 'Tabs' && {
          title: t(`navigation.routes.${name}`),
          contentStyle: { paddingBottom: bottom },
        }),
      })}
      screenLayout={({ route, children }) => (
        <Column fill role={route.name === 'Tabs' ? undefined : 'main'}>
          <Scene>{children}</Scene>
        </Column>
      )}
    >
      {(status === 'signedOut' || status === 'expired') && (
        <Group>
          <Screen name="SignIn" component={SignInScreen} />
          <Screen name="SignUp" component={SignUpScreen} />
          <Screen name="Verify" component={VerifyScreen} />
          <Screen name="Join" component={JoinScreen} />
          <Screen name="Forgot" component={ForgotScreen} />
          <Screen name="Reset" component={ResetScreen} />
        </Group>
      )}
      {status === 'noCompany' && (
        <Group navigationKey={status}>
          <Screen name="CreateCompany" component={CreateCompanyScreen} />
          <Screen name="Join" component={JoinScreen} />
        </Group>
      )}
      {status === 'signedIn' && (
        <Group>
          <Screen name="Tabs" component={RoleTabs} />
          <Screen name="Labels" component={LabelsScreen} />
          {wizards()}
          <Screen name="Sync" component={SyncScreen} />
        </Group>
      )}
      {status === 'fieldOnly' && fieldJobId ? (
        <Group navigationKey={status}>{wizards(fieldJobId)}</Group>
      ) : null}
      <Screen name="NotFound" component={NotFoundScreen} />
    </Navigator>
  );
}
