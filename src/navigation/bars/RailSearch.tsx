import { Icon } from '../../components/primitives/Icon';
import { Caption, Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { heights, radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';

export const SEARCH_KEY = '/';

/** Looks like a search field, and shows the key that opens it too. */
export function RailSearch({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Icon name="search-outline" />
      <Text fill color="supporting" maxFontSizeMultiplier={1.2}>
        {t('search.title')}
      </Text>
      <Caption aria-hidden weight="bold" allowFontScaling={false} style={styles.key}>
        {SEARCH_KEY}
      </Caption>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: heights.touch,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  key: { paddingHorizontal: 7, borderRadius: space.xs, backgroundColor: fills.neutral },
}));
