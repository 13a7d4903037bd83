import { View } from 'react-native';
import type { Media } from '../../../../domain/field/media';
import type { IdSide } from '../../../../domain/paperwork/idImages';
import { radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Picture } from '../../../device/Device';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { CARD_SHAPE } from '../../camera/CardFrame';
import { Column, Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { Button } from '../../ui/Button';
import { GroupLabel } from '../../ui/GroupLabel';
import { IdImage } from './IdImage';

interface IdSlotProps {
  side: IdSide;
  image: Media | undefined;
  onCamera: () => void;
  onPicture: (picture: Picture) => Promise<unknown>;
}

/** One side of the customer's ID, in the shape of the card. */
export function IdSlot({ side, image, onCamera, onPicture }: IdSlotProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const choose = usePhotoPicker(onPicture);
  const title = t(`evidence.id.${side}.title`);
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <GroupLabel
        title={title}
        caption={t(image ? 'evidence.id.taken' : `evidence.id.${side}.need`)}
      />
      {image ? (
        <View style={[styles.card, styles.taken]}>
          <IdImage key={image.id} image={image} label={title} />
        </View>
      ) : (
        <Touchable onPress={onCamera} style={[styles.card, styles.empty]}>
          <Icon
            name={side === 'front' ? 'id-card-outline' : 'barcode-outline'}
            size={40}
            color="accent"
          />
          <Text color="accent" weight="bold" align="center">
            {t(`evidence.id.${side}.take`)}
          </Text>
        </Touchable>
      )}
      <Row wrap gap="sm">
        {image && (
          <Button
            fill
            variant="quiet"
            icon="camera-outline"
            label={t('evidence.id.retake')}
            onPress={onCamera}
          />
        )}
        <Button
          fill
          variant="quiet"
          icon="images-outline"
          label={t('evidence.camera.chooseLabel')}
          onPress={choose}
        />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  card: {
    aspectRatio: CARD_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  taken: { borderColor: colors.hairline, backgroundColor: colors.inset },
  empty: { borderStyle: 'dashed', borderColor: colors.brand, backgroundColor: fills.accent },
}));
