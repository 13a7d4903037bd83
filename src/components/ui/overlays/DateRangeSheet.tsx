import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../../../context/TranslationProvider';
import { useToday } from '../../../hooks/useToday';
import { Columns } from '../../primitives/Columns';
import { Row } from '../../primitives/Flex';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FormDateField } from '../fields/FormFields';
import type { Option } from '../fields/Option';
import { GroupLabel } from '../GroupLabel';
import { Sheet } from './Sheet';

type Days = { from: string; to: string };

interface DateRangeSheetProps<Preset> {
  title: string;
  presets: Option<Preset>[];
  /** Checks the dates that the user picks. */
  schema: z.ZodType<Days, Days>;
  value: NoInfer<Preset> | Days;
  /** The days that `value` comes to. */
  range: Partial<Days>;
  onChange: (dates: NoInfer<Preset> | Days) => void;
  onClose: () => void;
}

export function DateRangeSheet<Preset extends string>({
  title,
  presets,
  schema,
  value,
  range,
  onChange,
  onClose,
}: DateRangeSheetProps<Preset>) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { from: range.from ?? today, to: range.to ?? today },
  });

  function pick(dates: Preset | Days) {
    onClose();
    onChange(dates);
  }

  return (
    <Sheet
      title={title}
      icon="calendar-clear-outline"
      footer={<Button fill label={t('common.dateRange.showDates')} onPress={handleSubmit(pick)} />}
      onClose={onClose}
    >
      <Row wrap gap="sm" role="radiogroup" aria-label={title}>
        {presets.map((preset) => (
          <Chip
            key={preset.value}
            role="radio"
            label={preset.label}
            selected={preset.value === value}
            onPress={() => pick(preset.value)}
          />
        ))}
      </Row>
      <GroupLabel title={t('common.dateRange.ownDates')} />
      <Columns>
        <FormDateField control={control} name="from" label={t('common.dateRange.firstDay')} />
        <FormDateField control={control} name="to" label={t('common.dateRange.lastDay')} />
      </Columns>
    </Sheet>
  );
}
