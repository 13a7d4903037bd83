import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { can } from '../../../domain/permissions';
import { SearchSheet } from '../../components/search/SearchSheet';
import { useDevice } from '../../context/DeviceProvider';
import { useIsOverlayOpen } from '../../context/OverlayProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import { tabHolds, type Tab } from '../tabs';
import { BottomBar } from './BottomBar';
import { Rail } from './Rail';
import { SEARCH_KEY } from './RailSearch';
import type { TabItem } from './TabItem';

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const search = useDisclosure();
  const isOffice = can(useUser(), 'readAllJobs');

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

  const searchItem: TabItem = {
    title: t('search.title'),
    icon: 'search-outline',
    selected: false,
    onPress: search.open,
  };
  const withSearch = isOffice ? [...items.slice(0, -1), searchItem, ...items.slice(-1)] : items;

  return (
    <>
      {isWide ? (
        <Rail
          items={items}
          bottomInset={insets.bottom}
          onSearch={isOffice ? search.open : undefined}
        />
      ) : (
        <BottomBar items={withSearch} bottomInset={insets.bottom} />
      )}
      {isOffice && <SearchShortcut onPress={search.open} />}
      {search.isOpen && <SearchSheet onClose={search.close} />}
    </>
  );
}

/** A component of its own, so that opening a sheet does not re-render the tab bar. */
function SearchShortcut({ onPress }: { onPress: () => void }) {
  const device = useDevice();
  const isInView = useIsFocused();
  const isCovered = useIsOverlayOpen() || !isInView;
  useEffect(
    () => (isCovered ? undefined : device.onShortcut(SEARCH_KEY, onPress)),
    [device, isCovered, onPress],
  );
  return null;
}
