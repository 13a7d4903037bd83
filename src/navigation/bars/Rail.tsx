import { ScrollView, View } from 'react-native';
import { Divider } from '../../components/primitives/Divider';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Logo } from '../../components/ui/Logo';
import { heights, radius, space, widths } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { RailSearch } from './RailSearch';
import { SyncIndicator } from './SyncIndicator';
import type { TabItem } from './TabItem';
import { UserFooter } from './UserFooter';

interface RailProps {
  items: TabItem[];
  bottomInset: number;
  onSearch: (() => void) | undefined;
}

export function Rail({ items, bottomInset, onSearch }: RailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.rail, { paddingBottom: bottomInset }]}>
      <View style={styles.logo}>
        <Logo />
      </View>
      {onSearch && <RailSearch onPress={onSearch} />}
      <ScrollView
        role="tablist"
        aria-label={t('navigation.sections')}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.tabs}
      >
        {items.map(({ title, icon, selected, onPress }) => (
          <Touchable
            key={title}
            role="tab"
            aria-selected={selected}
            onPress={onPress}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={icon} size={22} color={selected ? 'accent' : 'supporting'} />
            <Text
              color={selected ? 'accent' : 'supporting'}
              weight={selected ? 'bold' : 'medium'}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <SyncIndicator />
      <Divider />
      <UserFooter />
    </View>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  rail: {
    width: widths.rail,
    paddingHorizontal: space.sm,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  logo: { height: 80, justifyContent: 'center', paddingLeft: space.md },
  tabs: { gap: space.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: heights.control,
    paddingLeft: space.md,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  selected: { backgroundColor: fills.accent },
}));
