import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  customRangeSchema,
  presetRange,
  RANGE_PRESETS,
  type CustomRange,
  type RangePreset,
} from '../../../../domain/jobs/dateRanges';
import { useToday } from '../../../hooks/useToday';
import { Columns } from '../../primitives/Columns';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormDateField } from '../../ui/fields/FormFields';
import { GroupLabel } from '../../ui/GroupLabel';
import { Sheet } from '../../ui/overlays/Sheet';

interface DateRangeSheetProps {
  value: RangePreset | CustomRange;
  onChange: (dates: RangePreset | CustomRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ value, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customRangeSchema),
    defaultValues: {
      from: today,
      to: today,
      ...(typeof value === 'string' ? presetRange(value, today) : value),
    },
  });

  function pick(dates: RangePreset | CustomRange) {
    onClose();
    onChange(dates);
  }

  return (
    <Sheet
      title={t('jobs.list.dates')}
      icon="calendar-clear-outline"
      footer={<Button fill label={t('jobs.list.showDates')} onPress={handleSubmit(pick)} />}
      onClose={onClose}
    >
      <Row wrap gap="sm" role="radiogroup" aria-label={t('jobs.list.dates')}>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`jobs.ranges.${preset}`)}
            selected={preset === value}
            onPress={() => pick(preset)}
          />
        ))}
      </Row>
      <GroupLabel title={t('jobs.list.ownDates')} />
      <Columns>
        <FormDateField control={control} name="from" label={t('jobs.list.firstDay')} />
        <FormDateField control={control} name="to" label={t('jobs.list.lastDay')} />
      </Columns>
    </Sheet>
  );
}
