import { LinearGradient } from 'expo-linear-gradient';
import type { Media } from '../../../../domain/field/media';
import { radius, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { MediaImage } from '../MediaImage';

/** Three stand side by side in a card on a phone. */
const SIDE = 100;

export function PhotoTile({ photo, onPress }: { photo: Media; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable
      aria-label={t('evidence.photos.takenAt', { time: format.timestamp(photo.createdAt) })}
      onPress={onPress}
      style={[styles.tile, styles.photo]}
    >
      <MediaImage media={photo} size="thumb" />
      <LinearGradient colors={['transparent', colors.mediaScrim]} style={styles.fade}>
        <Text variant="small" color="onMedia" weight="bold" numberOfLines={1}>
          {format.timeOf(photo.createdAt)}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.add]}>
      <Icon name="camera-outline" size={26} color="accent" />
      <Caption color="accent" weight="bold" align="center">
        {t('evidence.photos.add')}
      </Caption>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  tile: { width: SIDE, minHeight: SIDE, borderRadius: radius.card, overflow: 'hidden' },
  photo: { justifyContent: 'flex-end', backgroundColor: fills.neutral },
  fade: { paddingTop: space.sm, paddingBottom: space.xs, paddingHorizontal: space.sm },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: fills.accent,
  },
}));
