import {
  useIsFocused,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { can } from '../../../domain/permissions';
import { Column } from '../../components/primitives/Flex';
import { SearchSheet } from '../../components/search/SearchSheet';
import { useDevice } from '../../context/DeviceProvider';
import { useIsOverlayOpen } from '../../context/OverlayProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import { tabHolds, type Tab } from '../tabs';
import { BottomBar } from './BottomBar';
import { Rail } from './Rail';
import { SEARCH_KEY } from './RailSearch';
import type { TabItem } from './TabItem';

interface TabLayoutProps extends PropsWithChildren {
  tabs: Tab[];
  state: NavigationState;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
}

/** The open tab, with a rail beside it or a bar under it. */
export function TabLayout({ tabs, state, navigation, children }: TabLayoutProps) {
  const insets = useSafeAreaInsets();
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
    <Column fill style={isWide && styles.withRail}>
      {isWide && (
        <Rail
          items={items}
          bottomInset={insets.bottom}
          onSearch={isOffice ? search.open : undefined}
        />
      )}
      {children}
      {!isWide && <BottomBar items={withSearch} bottomInset={insets.bottom} />}
      {isOffice && <SearchShortcut onPress={search.open} />}
      {search.isOpen && <SearchSheet onClose={search.close} />}
    </Column>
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

const styles = StyleSheet.create({ withRail: { flexDirection: 'row' } });
