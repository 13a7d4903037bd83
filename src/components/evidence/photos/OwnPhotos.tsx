import type { Media } from '../../../../domain/field/media';
import type { Item } from '../../../../domain/jobs/item';
import { photosFor } from '../../../../domain/paperwork/photos';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { PhotoCamera } from '../PhotoCamera';
import type { PhaseProps } from '../PhaseProps';
import { PhotoGrid } from './PhotoGrid';

/** The photos that the crew is taking of an item or of the job. After Finish none can be removed. */
export function OwnPhotos({ job, phase, item }: PhaseProps & { item: Item | null }) {
  const { t } = useTranslation();
  const record = useRecordFacts(job.id, phase);
  const camera = useDisclosure();
  const remove = ({ id }: Media) => record({ type: 'photo_removed', mediaId: id });
  return (
    <>
      <PhotoGrid
        title={item ? t('evidence.item', item) : t('evidence.photos.general')}
        photos={photosFor(job, phase, item?.id ?? null)}
        onAdd={camera.open}
        onRemove={job[phase].finishedAt ? undefined : remove}
      />
      {camera.isOpen && <PhotoCamera {...{ job, phase, item }} onClose={camera.close} />}
    </>
  );
}
