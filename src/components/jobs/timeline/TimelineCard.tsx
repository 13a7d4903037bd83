import type { Job } from '../../../../domain/jobs/job';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Button } from '../../ui/Button';
import { SectionCard } from '../../ui/SectionCard';
import { EventRail } from './EventRail';

const EVENTS_AT_FIRST = 6;

export function TimelineCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const earlier = useDisclosure();
  // Notes have a card of their own.
  const events = job.timeline.filter(({ type }) => type !== 'noted').reverse();
  const shown = earlier.isOpen ? events : events.slice(0, EVENTS_AT_FIRST);

  return (
    <SectionCard icon="time-outline" title={t('jobs.timeline.title')}>
      <EventRail events={shown} />
      {shown.length < events.length && (
        <Button
          variant="link"
          label={t('jobs.timeline.earlier', { count: events.length - shown.length })}
          onPress={earlier.open}
        />
      )}
    </SectionCard>
  );
}
