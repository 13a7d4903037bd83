import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '../components/primitives/Deferred';
import { Pane } from '../components/primitives/Pane';
import { PausableUpdates } from '../context/PausableUpdates';
import { useTranslation } from '../context/TranslationProvider';
import { useLayout } from '../hooks/useLayout';
import { useUser } from '../hooks/useSession';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { DispatchScreen } from '../screens/dispatch/DispatchScreen';
import { EstimateEditorScreen } from '../screens/estimates/EstimateEditorScreen';
import { EstimatesScreen } from '../screens/estimates/EstimatesScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MyJobsScreen } from '../screens/jobs/MyJobsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabLayout } from './bars/TabLayout';
import { rememberSelections } from './rememberSelections';
import type { TabParams, TabRoute } from './routes';
import { Scene } from './Scene';
import { tabHolds, tabsFor, type Tab } from './tabs';
import { useAppNavigation } from './useAppNavigation';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

/** Every route is there for every role, so that a link to a forbidden one can say so. */
export function RoleTabs() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const tabs = tabsFor(useUser().role);

  return (
    <Navigator
      initialRouteName={tabs[0]?.name}
      backBehavior="fullHistory"
      UNSTABLE_router={rememberSelections}
      // Changing `tabBarPosition` on rotation would re-insert the screens and reset their scrolling.
      tabBar={() => null}
      layout={(layout) => <TabLayout {...layout} tabs={tabs} />}
      screenOptions={({ route }) => ({
        title: t(`navigation.routes.${route.name}`),
        headerShown: false,
        sceneStyle: { paddingBottom: isWide ? bottom : 0 },
      })}
      screenLayout={({ route, children }) => (
        <TabScene route={route.name} tab={tabs.find((tab) => tabHolds(tab, route.name))}>
          {children}
        </TabScene>
      )}
    >
      <Screen name="Today" component={TodayScreen} />
      <Screen name="Customers" component={CustomersScreen} />
      <Screen name="Estimates" component={EstimatesScreen} />
      <Screen name="EstimateEditor" component={EstimateEditorScreen} />
      <Screen name="Jobs" component={JobsScreen} />
      <Screen name="Dispatch" component={DispatchScreen} />
      <Screen name="MyJobs" component={MyJobsScreen} />
      <Screen name="Reports" component={ReportsScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}

function TabScene({ route, tab, children }: PropsWithChildren<{ route: TabRoute; tab?: Tab }>) {
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.name === route);
  // Deferred, so that a tab is painted before it catches up on the changes that it missed.
  const isFocused = useDeferredValue(useIsFocused());

  // When a role change revokes the open tab, the new role's first tab replaces it.
  const { goHome } = useAppNavigation();
  const [wasAllowed] = useState(tab !== undefined);
  const isRevoked = wasAllowed && tab === undefined;
  useEffect(() => {
    if (isRevoked && isFocused) goHome();
  }, [isRevoked, isFocused, goHome]);

  // A tab keeps its state while another is open. A route within a tab starts afresh each time.
  if (!isOpen && tab?.name !== route) return null;
  return (
    <Pane role="main" hidden={!isOpen}>
      <Scene allowed={tab !== undefined}>
        <PausableUpdates paused={!isFocused}>
          <Deferred>{children}</Deferred>
        </PausableUpdates>
      </Scene>
    </Pane>
  );
}
