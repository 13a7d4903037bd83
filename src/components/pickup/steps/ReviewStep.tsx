import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Row } from '../../primitives/Flex';
import { ScrollArea } from '../../primitives/ScrollArea';
import { FigureTile } from '../../ui/FigureTile';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { TaskRow } from '../guide/TaskRow';
import type { GuidedProps } from '../StepProps';

/** The whole guide: what blocks Finish, then what is only worth a look. */
export function ReviewStep(guided: GuidedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { job, phase } = guided;
  const { counts, blockers, advice } = guided.guide;
  const outOf = (value: number, total: number) => ({
    value: format.number(value),
    unit: t('pickup.review.of', { total: format.number(total) }),
  });

  return (
    <ScrollArea>
      <Row wrap gap="md" align="stretch">
        <FigureTile
          icon="qr-code-outline"
          label={t(`pickup.${phase}.itemsScanned`)}
          {...outOf(counts.scanned, counts.items)}
        />
        {phase === 'pickup' ? (
          <FigureTile
            icon="camera-outline"
            label={t('pickup.review.withPhotos')}
            {...outOf(counts.photographed, counts.items - counts.absent)}
          />
        ) : (
          <FigureTile
            icon="bandage-outline"
            label={t('pickup.review.newDamage')}
            {...outOf(job.newDamageCount, counts.items)}
          />
        )}
        <FigureTile
          icon="create-outline"
          label={t('pickup.steps.signatures')}
          {...outOf(counts.signatures, 2)}
        />
      </Row>
      {blockers.length === 0 ? (
        <Notice
          tone="success"
          title={t('pickup.review.ready')}
          message={t(`pickup.${phase}.finishSeals`)}
        />
      ) : (
        <SectionCard
          icon="hand-left-outline"
          tone="danger"
          title={t('pickup.review.blockers')}
          trailing={
            <Pill
              tone="danger"
              icon="alert-circle-outline"
              label={t('pickup.review.required', { count: blockers.length })}
            />
          }
        >
          <RowGroup>
            {blockers.map((task) => (
              <TaskRow key={task.kind} {...guided} task={task} tone="danger" />
            ))}
          </RowGroup>
        </SectionCard>
      )}
      {advice.length > 0 && (
        <SectionCard
          icon="bulb-outline"
          tone="warning"
          title={t('pickup.review.advice')}
          trailing={
            <Pill
              tone="warning"
              icon="information-circle-outline"
              label={t('pickup.review.optional', { count: advice.length })}
            />
          }
        >
          <RowGroup>
            {advice.map((task) => (
              <TaskRow key={task.kind} {...guided} task={task} tone="warning" />
            ))}
          </RowGroup>
        </SectionCard>
      )}
    </ScrollArea>
  );
}
