import type {
  NavigationAction,
  ParamListBase,
  Router,
  TabNavigationState,
} from '@react-navigation/native';

/**
 * A tab shows what is selected through its params, and the stock router overwrites them. This
 * keeps each selection as a step of history, so that Back returns from a detail to its list.
 */
export function rememberSelections<
  State extends TabNavigationState<ParamListBase>,
  Action extends NavigationAction,
>(stock: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = stock.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false) return next;

      const [left, entered] = [state.history.at(-1), next.history.at(-1)];
      if (!left || !entered || left.key !== entered.key) return next;
      if (JSON.stringify(left.params ?? {}) === JSON.stringify(entered.params ?? {})) return next;
      return { ...next, history: [...state.history, entered] };
    },
  };
}
