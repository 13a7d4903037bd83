import { formatPhone } from '../../../../domain/customers/phone';
import { assignmentOf } from '../../../../domain/schedule/trips';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useNames } from '../../../hooks/useNames';
import { useToday } from '../../../hooks/useToday';
import { ContactActions } from '../../customers/ContactActions';
import { JobNewsCard } from '../../jobs/crew/JobNewsCard';
import { RouteCard } from '../../jobs/detail/RouteCard';
import { Columns } from '../../primitives/Columns';
import { Column, Row } from '../../primitives/Flex';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Caption, Text } from '../../primitives/Text';
import { FactStrip } from '../../ui/FactStrip';
import { Inset } from '../../ui/Inset';
import { Notice } from '../../ui/Notice';
import { SectionCard } from '../../ui/SectionCard';
import type { GuidedProps } from '../StepProps';
import { RoomsCard } from './RoomsCard';

const EVEN_HEIGHT = { flexGrow: 1 };

/** What to know before knocking. The guide's bar under it records the arrival. */
export function ArrivalStep(guided: GuidedProps) {
  const { job, phase, guide } = guided;
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const today = useToday();
  const { date, windowStart, windowEnd, truckId, crewIds } = assignmentOf(job, phase);
  const { arrivedAt } = job[phase];
  const window = windowStart && windowEnd ? format.window(windowStart, windowEnd) : null;
  // Unless the delivery is a separate trip, the date and the window are the pickup's.
  const loadedAt = phase === 'delivery' && job.deliveryDate === null ? job.pickedUpAt : null;
  const timing = loadedAt
    ? { label: t('pickup.arrival.loadedAt'), value: format.timestamp(loadedAt) }
    : { label: format.day(date), value: window ?? t('pickup.arrival.anyTime') };
  const load = t('pickup.arrival.load', { count: guide.counts.items });

  return (
    <ScrollArea>
      {arrivedAt !== null && (
        <Notice
          tone="success"
          message={t('pickup.arrival.done', { time: format.timestamp(arrivedAt) })}
        />
      )}
      {arrivedAt === null && loadedAt === null && date !== today && (
        <Notice
          tone="warning"
          title={t('pickup.arrival.otherDay', { date: format.date(date) })}
          message={t('pickup.arrival.otherDayCheck')}
        />
      )}
      <JobNewsCard jobId={job.id} />
      <SectionCard icon="clipboard-outline" title={t('pickup.arrival.plan')}>
        <FactStrip
          facts={[
            timing,
            { label: t(`pickup.${phase}.toMove`), value: load },
            { label: t('pickup.arrival.truck'), value: names.truck(truckId) },
            { label: t('pickup.arrival.crew'), value: format.list(crewIds.map(names.person), 3) },
          ]}
        />
        {job.notes ? (
          <Inset gap="xxs">
            <Caption>{t('pickup.arrival.instructions')}</Caption>
            <Text selectable>{job.notes}</Text>
          </Inset>
        ) : null}
      </SectionCard>
      <Columns>
        <RouteCard job={job} style={EVEN_HEIGHT} />
        <SectionCard icon="person-outline" title={t('pickup.arrival.customer')} style={EVEN_HEIGHT}>
          <Column>
            <Text weight="medium">{job.customerName}</Text>
            <Caption selectable>{formatPhone(job.customerPhone)}</Caption>
          </Column>
          <Row wrap gap="sm">
            <ContactActions name={job.customerName} phone={job.customerPhone} email={null} />
          </Row>
        </SectionCard>
      </Columns>
      <RoomsCard {...guided} />
    </ScrollArea>
  );
}
