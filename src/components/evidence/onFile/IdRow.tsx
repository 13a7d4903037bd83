import type { Job } from '../../../../domain/jobs/job';
import {
  ID_RETENTION_DAYS,
  ID_SIDES,
  idImageOf,
  idsExpireAt,
  isDeleted,
} from '../../../../domain/paperwork/idImages';
import { canOpenMedia } from '../../../../domain/permissions';
import { wallClock } from '../../../../domain/zones';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { PhotoViewer } from '../photos/PhotoViewer';

/** The customer's ID is fetched only when someone asks for it, since each opening is logged. */
export function IdRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const mayOpen = canOpenMedia(useUser(), job);
  const viewer = useDisclosure();
  const sides = ID_SIDES.flatMap((side) => {
    const photo = idImageOf(job, side);
    return photo ? { photo, title: t(`evidence.id.${side}.title`) } : [];
  });
  const slides = sides.filter(({ photo }) => !isDeleted(photo));
  const [first] = slides;
  if (sides.length === 0) return null;

  const facts = first
    ? [
        t(mayOpen ? 'evidence.id.logged' : 'evidence.onFile.restricted'),
        job.closedAt &&
          t('evidence.id.keptUntil', {
            date: format.shortDate(wallClock(idsExpireAt(job.closedAt), timeZone).date),
          }),
      ]
    : [t('evidence.id.deleted', { days: ID_RETENTION_DAYS })];
  return (
    <>
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title={t('evidence.id.onFile')}
          caption={[job.pickup.idName, facts.filter(Boolean).join(' ')].filter(Boolean).join('\n')}
          onPress={first && mayOpen ? viewer.open : undefined}
        />
      </RowGroup>
      {viewer.isOpen && first && (
        <PhotoViewer slides={slides} firstId={first.photo.id} onClose={viewer.close} />
      )}
    </>
  );
}
