import { Fragment, useState } from 'react';
import { PHASES } from '../../../../domain/field/entry';
import type { Media } from '../../../../domain/field/media';
import type { Job } from '../../../../domain/jobs/job';
import { hasEvidence, lossesFirst } from '../../../../domain/paperwork/evidence';
import { photosFor } from '../../../../domain/paperwork/photos';
import { canOpenMedia } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';
import { useUser } from '../../../hooks/useSession';
import { Divider } from '../../primitives/Divider';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { SectionCard } from '../../ui/SectionCard';
import { PhotoViewer, type Slide } from '../photos/PhotoViewer';
import { ItemPhotos } from './ItemPhotos';

const SHOWN_FIRST = 3;
const SHOWN_NEXT = 20;

/** Photos and condition by item, with whatever is missing or newly damaged first. */
export function PhotosCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const mayOpen = canOpenMedia(useUser(), job);
  const [shown, setShown] = useState(SHOWN_FIRST);
  const [opened, setOpened] = useState<Media>();
  const hasScenes = PHASES.some((phase) => job[phase].photoIds.length > 0);
  const subjects = [...lossesFirst(job.items.filter(hasEvidence)), ...(hasScenes ? [null] : [])];

  const slides = (): Slide[] =>
    subjects.flatMap((item) =>
      PHASES.flatMap((phase) => {
        const title = item ? t(`evidence.itemAt.${phase}`, item) : t(`evidence.at.${phase}`);
        return photosFor(job, phase, item?.id ?? null).map((photo) => ({ photo, title }));
      }),
    );

  return (
    <SectionCard
      icon="camera-outline"
      title={t('evidence.photos.title')}
      caption={subjects.length === 0 ? t('evidence.onFile.noneYet') : undefined}
    >
      {!mayOpen && subjects.length > 0 && <Caption>{t('evidence.onFile.restricted')}</Caption>}
      {subjects.slice(0, shown).map((item, index) => (
        <Fragment key={item?.id ?? job.id}>
          {index > 0 && <Divider />}
          <ItemPhotos job={job} item={item} onOpen={mayOpen ? setOpened : undefined} />
        </Fragment>
      ))}
      {subjects.length > shown && (
        <Button
          variant="quiet"
          label={t('evidence.onFile.showMore', {
            number: Math.min(SHOWN_NEXT, subjects.length - shown),
          })}
          onPress={() => setShown(shown + SHOWN_NEXT)}
        />
      )}
      {opened && (
        <PhotoViewer slides={slides()} firstId={opened.id} onClose={() => setOpened(undefined)} />
      )}
    </SectionCard>
  );
}
