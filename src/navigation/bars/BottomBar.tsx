import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { MenuSheet } from '../../components/ui/overlays/MenuSheet';
import { heights, radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useLayout } from '../../hooks/useLayout';
import type { TabItem } from './TabItem';

const MOST_ON_A_PHONE = 5;
const NARROWEST_TAB = 84;

export function BottomBar({ items, bottomInset }: { items: TabItem[]; bottomInset: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { width } = useWindowDimensions();
  const menu = useDisclosure();
  if (useIsKeyboardOpen()) return null;

  const most = isPhone ? MOST_ON_A_PHONE : Math.floor(width / NARROWEST_TAB);
  const overflows = items.length > most;
  const tucked = items.slice(most - 1);
  const more: TabItem = {
    title: t('navigation.more'),
    icon: 'ellipsis-horizontal',
    selected: tucked.some((item) => item.selected),
    onPress: menu.open,
  };
  const shown = overflows ? [...items.slice(0, most - 1), more] : items;

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottomInset }]}>
      <Row role="tablist" aria-label={t('navigation.sections')} align="stretch">
        {shown.map(({ title, icon, selected, onPress }) => (
          <Touchable
            key={title}
            role="tab"
            aria-selected={selected}
            onPress={onPress}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={selected ? 'accent' : 'supporting'} />
            <Text
              variant="small"
              color={selected ? 'accent' : 'supporting'}
              weight={selected ? 'bold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        ))}
      </Row>
      {menu.isOpen && <MenuSheet title={more.title} items={tucked} onClose={menu.close} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: heights.glove,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
}));
