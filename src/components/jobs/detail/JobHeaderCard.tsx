import { StyleSheet } from 'react-native';
import { formatPhone } from '../../../../domain/customers/phone';
import type { Job } from '../../../../domain/jobs/job';
import { statusLooks } from '../../../constants/statusLooks';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useLayout } from '../../../hooks/useLayout';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { PendingUploadsLink } from '../../sync/PendingUploadsLink';
import { Card } from '../../ui/Card';
import { FactStrip } from '../../ui/FactStrip';
import { NumberTag } from '../../ui/NumberTag';
import { StatusPill } from '../../ui/StatusPill';

export function JobHeaderCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const { windowStart, windowEnd, quote } = job;
  return (
    <Card
      role="region"
      aria-label={t('jobs.detail.title', { number: job.number })}
      stripe={statusLooks[job.status].tone}
      style={styles.card}
    >
      <Column gap="xs">
        <Row wrap gap="sm" justify="between">
          <Row wrap gap="sm" style={styles.titles}>
            <Text variant="title" heading={2} selectable>
              {job.customerName}
            </Text>
            {/* A pane of its own has these in its header. */}
            {isWide && <NumberTag value={job.number} />}
            {isWide && <StatusPill status={job.status} />}
          </Row>
          <PendingUploadsLink job={job} />
        </Row>
        <Caption selectable>
          {[formatPhone(job.customerPhone), job.customerEmail].filter(Boolean).join(' · ')}
        </Caption>
      </Column>
      <FactStrip
        facts={[
          { label: t('jobs.fields.date'), value: format.date(job.date) },
          {
            label: t('jobs.fields.window'),
            value:
              windowStart && windowEnd
                ? format.window(windowStart, windowEnd)
                : t('jobs.detail.notSet'),
          },
          { label: t('jobs.fields.moveType'), value: t(`common.moveTypes.${job.moveType}`) },
          {
            label: t(quote.binding ? 'jobs.detail.bindingEstimate' : 'jobs.detail.estimate'),
            value: format.money(quote.total),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.lg + space.xs },
  titles: { flexShrink: 1 },
});
