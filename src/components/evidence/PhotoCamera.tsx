import { View } from 'react-native';
import type { Item } from '../../../domain/jobs/item';
import { photosFor } from '../../../domain/paperwork/photos';
import { radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useRecordPicture } from '../../hooks/useRecordFacts';
import { StillCamera } from '../camera/StillCamera';
import { Row } from '../primitives/Flex';
import { MediaImage } from './MediaImage';
import type { PhaseProps } from './PhaseProps';

interface PhotoCameraProps extends PhaseProps {
  /** Null for photos of the home or the truck. */
  item: Item | null;
  onClose: () => void;
}

const LATEST_SHOWN = 4;

/** Takes several photos in a row. Render it only while open, and with no other camera on. */
export function PhotoCamera({ job, phase, item, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keep = useRecordPicture(job.id, phase);
  const itemId = item?.id ?? null;
  const photos = photosFor(job, phase, itemId);

  return (
    <StillCamera
      title={item ? t('evidence.item', item) : t('evidence.photos.general')}
      caption={
        photos.length > 0
          ? t('evidence.photos.count', { count: photos.length })
          : t('evidence.camera.several')
      }
      onPicture={(picture) => keep(picture, (mediaId) => ({ type: 'photo', mediaId, itemId }))}
      onClose={onClose}
    >
      <Row aria-hidden gap="sm" style={styles.strip}>
        {photos.slice(-LATEST_SHOWN).map((photo) => (
          <View key={photo.id} style={styles.taken}>
            <MediaImage media={photo} size="thumb" color="onMedia" />
          </View>
        ))}
      </Row>
    </StillCamera>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { position: 'absolute', left: space.md, bottom: space.md, pointerEvents: 'none' },
  taken: {
    width: 72,
    height: 72,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.media,
    overflow: 'hidden',
  },
}));
