import { customRangeSchema, RANGE_PRESETS } from '../../../../domain/jobs/dateRanges';
import { JOB_STATUSES, type JobStatus } from '../../../../domain/jobs/states';
import { statusLooks } from '../../../constants/statusLooks';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { Row } from '../../primitives/Flex';
import { Chip } from '../../ui/Chip';
import type { Option } from '../../ui/fields/Option';
import { DateRangeSheet } from '../../ui/overlays/DateRangeSheet';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import type { JobFilters } from './useJobFilters';

export function JobFilterBar({ dates, setDates, status, setStatus, query }: JobFilters) {
  const { t } = useTranslation();
  const format = useFormat();
  const datesSheet = useDisclosure();
  const statusSheet = useDisclosure();
  const statuses: Option<JobStatus | undefined>[] = [
    { value: undefined, label: t('jobs.list.allStatuses'), icon: 'layers-outline' },
    ...JOB_STATUSES.map((value) => ({
      value,
      label: t(`common.status.${value}`),
      icon: statusLooks[value].icon,
    })),
  ];

  return (
    <Row wrap gap="sm">
      <Chip
        fill
        menu
        icon="calendar-clear-outline"
        label={
          typeof dates === 'string'
            ? t(`jobs.ranges.${dates}`)
            : format.dateRange(dates.from, dates.to)
        }
        selected={dates !== 'all'}
        onPress={datesSheet.open}
      />
      <Chip
        fill
        menu
        label={status ? t(`common.status.${status}`) : t('jobs.list.allStatuses')}
        selected={status !== undefined}
        onPress={statusSheet.open}
      />
      {datesSheet.isOpen && (
        <DateRangeSheet
          title={t('jobs.list.dates')}
          presets={RANGE_PRESETS.map((value) => ({ value, label: t(`jobs.ranges.${value}`) }))}
          schema={customRangeSchema}
          range={query}
          value={dates}
          onChange={setDates}
          onClose={datesSheet.close}
        />
      )}
      {statusSheet.isOpen && (
        <OptionSheet
          label={t('jobs.list.status')}
          options={statuses}
          value={status}
          onChange={setStatus}
          onClose={statusSheet.close}
        />
      )}
    </Row>
  );
}
