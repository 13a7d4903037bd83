import { isEditable } from '../../../../domain/jobs/edit';
import type { Job } from '../../../../domain/jobs/job';
import { can } from '../../../../domain/permissions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { Row } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { Figure } from '../../ui/Figure';
import { Pill } from '../../ui/Pill';
import { ProgressBar } from '../../ui/ProgressBar';
import { SectionCard } from '../../ui/SectionCard';
import { InventorySheet } from './InventorySheet';

export function InventoryCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useDisclosure();
  const mayEdit = can(useUser(), 'editJobs') && isEditable(job.status, 'putItems');

  const [done, total, unit] = job.deliveryArrivedAt
    ? ([job.unloadedCount, job.scannedCount, 'ofUnloaded'] as const)
    : ([job.scannedCount, job.itemCount, 'ofScanned'] as const);
  const progress = t(`jobs.inventory.${unit}`, { total: format.number(total) });
  const exceptions = (
    [
      ['leftBehind', job.items.filter((item) => item.notPickedUpReason !== null).length],
      ['missing', job.missingCount],
      ['damaged', job.newDamageCount],
    ] as const
  ).filter(([, count]) => count > 0);

  return (
    <SectionCard
      icon="cube-outline"
      title={t('jobs.inventory.title')}
      action={{
        label: t(mayEdit ? 'common.actions.edit' : 'common.actions.view'),
        'aria-label': t(mayEdit ? 'jobs.inventory.edit' : 'jobs.inventory.view'),
        onPress: sheet.open,
      }}
    >
      <Row gap="sm" align="baseline" justify="between">
        {job.arrivedAt ? (
          <Figure value={format.number(done)} unit={progress} />
        ) : (
          <Figure value={format.number(total)} unit={t('jobs.inventory.unit', { count: total })} />
        )}
        <Caption tabular>{format.cuFt(job.totalCuFt)}</Caption>
      </Row>
      {job.arrivedAt ? (
        <ProgressBar label={`${done} ${progress}`} value={done} max={total} />
      ) : null}
      {exceptions.length > 0 && (
        <Row wrap gap="sm">
          {exceptions.map(([kind, count]) => (
            <Pill
              key={kind}
              icon="alert-circle-outline"
              tone={kind === 'leftBehind' ? 'warning' : 'danger'}
              label={t(`jobs.inventory.${kind}`, { count })}
            />
          ))}
        </Row>
      )}
      {sheet.isOpen && <InventorySheet job={job} onClose={sheet.close} />}
    </SectionCard>
  );
}
