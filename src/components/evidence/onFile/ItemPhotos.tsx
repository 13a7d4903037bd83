import { StyleSheet } from 'react-native';
import { PHASES, type Phase } from '../../../../domain/field/entry';
import type { Media } from '../../../../domain/field/media';
import { handlingOf } from '../../../../domain/field/work';
import type { Item } from '../../../../domain/jobs/item';
import type { Job } from '../../../../domain/jobs/job';
import { photosFor } from '../../../../domain/paperwork/photos';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAbsenceReasons } from '../../../hooks/useAbsenceReasons';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { NumberTag } from '../../ui/NumberTag';
import { useConditionWords } from '../condition/useConditionWords';
import { LossPill } from '../LossPill';
import { PhotoTile } from '../photos/PhotoTile';

interface ItemPhotosProps {
  job: Job;
  /** Null for photos of the home and the truck. */
  item: Item | null;
  /** Left out for someone who may know that the photos exist, but not see them. */
  onOpen?: (photo: Media) => void;
}

export function ItemPhotos({ job, item, onOpen }: ItemPhotosProps) {
  const { t } = useTranslation();
  const { translateReason } = useAbsenceReasons();
  const words = useConditionWords();

  function end(phase: Phase) {
    const photos = photosFor(job, phase, item?.id ?? null);
    const handling = item && handlingOf(item, phase);
    const notes = [
      handling?.absentReason && translateReason(handling.absentReason),
      ...words.lines(handling?.condition ?? null),
      !onOpen && photos.length > 0 && t('evidence.photos.count', { count: photos.length }),
    ].filter(Boolean);
    if (photos.length + notes.length === 0) return null;
    return (
      <Column key={phase} gap="xs">
        <Caption>{[t(`evidence.at.${phase}`), ...notes].join(' · ')}</Caption>
        {onOpen && photos.length > 0 && (
          <Row wrap gap="sm">
            {photos.map((photo) => (
              <PhotoTile key={photo.id} photo={photo} onPress={() => onOpen(photo)} />
            ))}
          </Row>
        )}
      </Column>
    );
  }

  return (
    <Column gap="sm">
      <Row wrap gap="sm" justify="between">
        <Row gap="sm" style={styles.title}>
          {item && <NumberTag value={String(item.number)} />}
          <Text weight="medium" heading={3}>
            {item?.name ?? t('evidence.photos.general')}
          </Text>
        </Row>
        {item && <LossPill item={item} />}
      </Row>
      {PHASES.map(end)}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
