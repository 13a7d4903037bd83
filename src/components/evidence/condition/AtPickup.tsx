import type { Item } from '../../../../domain/jobs/item';
import type { Job } from '../../../../domain/jobs/job';
import { photosFor } from '../../../../domain/paperwork/photos';
import { useTranslation } from '../../../context/TranslationProvider';
import { Text } from '../../primitives/Text';
import { Card } from '../../ui/Card';
import { GroupLabel } from '../../ui/GroupLabel';
import { PhotoGrid } from '../photos/PhotoGrid';
import { useConditionWords } from './useConditionWords';

/** How an item left, to hold against how it arrived. */
export function AtPickup({ job, item }: { job: Job; item: Item }) {
  const { t } = useTranslation();
  const noted = useConditionWords().lines(item.condition);
  const photos = photosFor(job, 'pickup', item.id);
  return (
    <Card gap="sm" padding="md" role="region" aria-label={t('evidence.at.pickup')}>
      <GroupLabel
        title={t('evidence.at.pickup')}
        caption={t('evidence.photos.count', { count: photos.length })}
      />
      <Text>{noted.join('\n') || t('evidence.condition.nothingNoted')}</Text>
      {photos.length > 0 && <PhotoGrid title={t('evidence.itemAt.pickup', item)} photos={photos} />}
    </Card>
  );
}
