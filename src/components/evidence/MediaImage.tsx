import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Media } from '../../../domain/field/media';
import type { ColorRole } from '../../constants/palette';
import { useTranslation } from '../../context/TranslationProvider';
import { useMediaUri, type MediaUri } from '../../hooks/useMediaUri';
import { Column } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface MediaImageProps {
  media: Media;
  /** Left out inside a button, which carries the name. */
  label?: string;
  /** A thumbnail covers its parent, and a full picture fits inside it. */
  size?: 'thumb' | 'full';
  /** For the words that stand in for a picture that cannot be shown. */
  color?: ColorRole;
}

const ABSENCE_ICONS = {
  awaited: 'cloud-upload-outline',
  hidden: 'eye-off-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
} satisfies Record<string, IconName>;

function absenceOf({ state, failure }: MediaUri): keyof typeof ABSENCE_ICONS | null {
  if (state === 'loading' || state === 'ready') return null;
  return failure?.code === 'unreachable' ? 'offline' : state;
}

/** Fills its parent with a job's picture, or says why it cannot. It enters no image cache. */
export function MediaImage({
  media,
  label = '',
  size = 'full',
  color = 'supporting',
}: MediaImageProps) {
  const { t } = useTranslation();
  const shown = useMediaUri(media, size);
  const absence = absenceOf(shown);

  if (shown.uri) {
    return (
      <Image
        source={{ uri: shown.uri }}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit={size === 'thumb' ? 'cover' : 'contain'}
        style={styles.fill}
      />
    );
  }
  return (
    <Column gap="xs" padding="xs" align="center" justify="center" style={styles.fill}>
      <Icon name={absence ? ABSENCE_ICONS[absence] : 'image-outline'} color={color} />
      {absence && (
        <Text variant="small" color={color} align="center" numberOfLines={2}>
          {t(`evidence.picture.${absence}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
