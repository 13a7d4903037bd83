import type { PropsWithChildren } from 'react';
import type { JobSummary } from '../../../domain/jobs/job';
import { getAgreedRoute } from '../../../domain/paperwork/route';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Card } from '../ui/Card';
import { NumberTag } from '../ui/NumberTag';
import { Pill } from '../ui/Pill';
import { RouteLine } from '../ui/RouteLine';
import { StatusPill } from '../ui/StatusPill';

/** The top line of every card of a job. */
export const JobTags = ({ job }: { job: Pick<JobSummary, 'number' | 'status'> }) => (
  <Row wrap gap="sm" justify="between">
    <NumberTag value={job.number} />
    <StatusPill status={job.status} />
  </Row>
);

interface JobCardProps extends PropsWithChildren {
  job: JobSummary;
  /** For a list that is not grouped by day. */
  showDate?: boolean;
  /** Leads with the move date, for a list that is all one customer's. */
  hideCustomer?: boolean;
  selected?: boolean;
  onPress: () => void;
}

/** A job in an office list. The whole card is one button, so its children must hold no other. */
export function JobCard({
  job,
  showDate,
  hideCustomer,
  selected,
  onPress,
  children,
}: JobCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const route = getAgreedRoute(job);
  const when = showDate ? format.date(job.date) : job.windowStart && format.time(job.windowStart);
  const clashes = job.conflicts.length > 0 && job.status !== 'delivered';

  return (
    <Card gap="sm" selected={selected} onPress={onPress}>
      <JobTags job={job} />
      <Column gap="xxs">
        <Row gap="sm" align="baseline">
          <Text fill variant="subtitle" numberOfLines={2}>
            {hideCustomer ? format.date(job.date) : job.customerName}
          </Text>
          {when ? (
            <Caption color="text" weight="medium" tabular>
              {when}
            </Caption>
          ) : null}
        </Row>
        <RouteLine origin={route.origin} destination={route.dest} />
      </Column>
      {(job.needsReview || clashes) && (
        <Row wrap gap="sm">
          {job.needsReview && (
            <Pill tone="warning" icon="flag-outline" label={t('jobs.card.needsReview')} />
          )}
          {clashes && <Pill tone="danger" icon="warning-outline" label={t('jobs.card.conflict')} />}
        </Row>
      )}
      {children}
    </Card>
  );
}
