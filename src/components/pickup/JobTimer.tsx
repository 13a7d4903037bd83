import { openBreak } from '../../../domain/field/breaks';
import { timeWorked } from '../../../domain/field/hours';
import { currentPhase } from '../../../domain/field/stage';
import type { Job } from '../../../domain/jobs/job';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { useRecordFacts } from '../../hooks/useRecordFacts';
import { Row } from '../primitives/Flex';
import { Button } from '../ui/Button';
import { FactStrip } from '../ui/FactStrip';
import { Figure } from '../ui/Figure';
import { Sheet } from '../ui/overlays/Sheet';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionCard } from '../ui/SectionCard';

const PARTS = ['loading', 'driving', 'unloading', 'breaks'] as const;

function JobTimer({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = currentPhase(job);
  const record = useRecordFacts(job.id, phase);
  const worked = timeWorked(job, useNow());
  const pause = openBreak(job[phase]);
  const estimated = t('pickup.timer.ofEstimate', { hours: format.hours(job.hours) });

  return (
    <>
      <Row wrap gap="sm" justify="between">
        <Figure value={format.duration(worked.total)} unit={estimated} />
        {pause && (
          <Pill
            tone="warning"
            icon="pause"
            label={t('pickup.timer.onBreakSince', { time: format.timestamp(pause.startedAt) })}
          />
        )}
      </Row>
      <ProgressBar label={t('pickup.timer.title')} value={worked.total} max={job.hours * 60} />
      <FactStrip
        facts={PARTS.map((part) => ({
          label: t(`pickup.timer.${part}`),
          value: format.duration(worked[part]),
        }))}
      />
      <Button
        size="glove"
        variant={pause ? 'primary' : 'outline'}
        icon={pause ? 'play-outline' : 'pause-outline'}
        label={t(pause ? 'pickup.timer.endBreak' : 'pickup.timer.startBreak')}
        onPress={() => void record({ type: pause ? 'break_ended' : 'break_started' })}
      />
    </>
  );
}

/** The clock runs from the arrival at the pickup, so until then there is nothing to draw. */
export function JobTimerCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (job.arrivedAt === null) return null;
  return (
    <SectionCard icon="stopwatch-outline" title={t('pickup.timer.title')}>
      <JobTimer job={job} />
    </SectionCard>
  );
}

export function JobTimerButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const time = useFormat().duration(timeWorked(job, useNow()).total);
  if (job.arrivedAt === null) return null;
  const isOnBreak = openBreak(job[currentPhase(job)]) !== undefined;
  const label = isOnBreak ? t('pickup.timer.onBreak') : time;

  return (
    <>
      <Button
        variant="quiet"
        icon={isOnBreak ? 'pause' : 'stopwatch-outline'}
        color={isOnBreak ? 'warning' : 'text'}
        label={label}
        aria-label={t('pickup.timer.open', { state: label })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          icon="stopwatch-outline"
          title={t('pickup.timer.title')}
          caption={t('pickup.timer.caption')}
          onClose={sheet.close}
        >
          <JobTimer job={job} />
        </Sheet>
      )}
    </>
  );
}
