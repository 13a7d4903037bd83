import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  type NavigationState,
  type TabNavigationState,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useProvided } from '../context/useProvided';
import type { RootParams, TabParams } from './routes';

type Destination<Params> = {
  [Name in keyof Params]: undefined extends Params[Name]
    ? [name: Name, params?: Params[Name]]
    : [name: Name, params: Params[Name]];
}[keyof Params];

const isTabState = (state: { type?: string } | undefined): state is TabNavigationState<TabParams> =>
  state?.type === 'tab';

/** Whether the step before this one was another selection from the same list. */
function followsSibling(stack: NavigationState | undefined): boolean {
  const tabs = stack?.routes[stack.index]?.state;
  if (!isTabState(tabs)) return false;
  const previous = tabs.history.at(-2);
  return previous?.params !== undefined && previous.key === tabs.history.at(-1)?.key;
}

/** Goes anywhere from anywhere, without the caller knowing how the navigators nest. */
export function useAppNavigation() {
  const root = useProvided(NavigationContainerRefContext, 'NavigationContainer');

  return useMemo(() => {
    function openTab(...[screen, params]: Destination<TabParams>) {
      const stack = root.getRootState();
      const areTabsOnTop = isTabState(stack?.routes[stack.index]?.state);
      // Going through the stack renders both navigators twice.
      root.dispatch(
        areTabsOnTop
          ? CommonActions.navigate(screen, params)
          : StackActions.popTo('Tabs', { screen, params }),
      );
    }

    return {
      openTab,
      /** Opens a screen over the tabs. */
      open(...[name, params]: Destination<RootParams>) {
        root.dispatch(CommonActions.navigate(name, params, { pop: true }));
      },
      /** Back to where the user came from, or to `fallback` if they came by a link. */
      goBack(...fallback: Destination<TabParams>) {
        if (root.canGoBack() && !followsSibling(root.getRootState())) root.goBack();
        else openTab(...fallback);
      },
      /** Starts again from the first screen, signed in or not. */
      goHome() {
        const name = root.getRootState()?.routeNames[0];
        if (name) root.resetRoot({ routes: [{ name }] });
      },
    };
  }, [root]);
}
