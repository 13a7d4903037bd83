import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { tabHolds, type Tab } from '../tabs';
import { BottomBar } from './BottomBar';
import { Rail } from './Rail';
import type { TabItem } from './TabItem';

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  const items = tabs.map((tab): TabItem => {
    const selected = tabHolds(tab, state.routes[state.index]?.name);
    // Beside its list, a tab reopens on what was selected. Otherwise a tap leads to the list.
    const resumed =
      isWide && !selected ? state.routes.find(({ name }) => name === tab.name) : undefined;
    return {
      title: t(`navigation.routes.${tab.name}`),
      icon: selected ? tab.icon : `${tab.icon}-outline`,
      selected,
      onPress: () => navigation.navigate(tab.name, resumed?.params),
    };
  });

  const Bar = isWide ? Rail : BottomBar;
  return <Bar items={items} bottomInset={insets.bottom} />;
}
