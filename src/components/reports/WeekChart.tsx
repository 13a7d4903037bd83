import { useState } from 'react';
import type { Period } from '../../../domain/reports/report';
import { space } from '../../constants/tokens';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Divider } from '../primitives/Divider';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { BarChart, type BarChartProps } from './BarChart';

interface WeekChartProps extends Pick<BarChartProps, 'label' | 'series' | 'overlaid' | 'unit'> {
  weeks: (Period & { jobs: number })[];
  formatValue: (value: number) => string;
}

/** Bars by week, with one week's figures in words under them, which is the legend too. */
export function WeekChart({ weeks, formatValue, ...chart }: WeekChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, choose] = useState<number>();
  const selected = chosen ?? weeks.findLastIndex(({ jobs }) => jobs > 0);
  const week = weeks[selected];
  if (!week) return null;

  const stepper = (step: 1 | -1) => (
    <Button
      iconOnly
      variant="plain"
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(step < 0 ? 'reports.earlierWeek' : 'reports.laterWeek')}
      disabled={!weeks[selected + step]}
      onPress={() => choose(selected + step)}
    />
  );

  return (
    <Inset>
      <BarChart
        {...chart}
        categories={weeks.map(({ from }) => format.monthAndDay(from))}
        selected={selected}
        onSelect={choose}
      />
      <Divider />
      <Row>
        {stepper(-1)}
        <Column fill align="center" gap="xxs" aria-live="polite">
          <Caption color="text" weight="bold" align="center">
            {format.dateRange(week.from, week.to)} ·{' '}
            {t('reports.jobs', { count: week.jobs, number: format.number(week.jobs) })}
          </Caption>
          <Row wrap justify="center" style={{ columnGap: space.md }}>
            {chart.series.map(({ label, color, values }) => (
              <Row key={label} gap="xs">
                <Icon name="square" size={12} color={color} />
                <Caption>{label}</Caption>
                <Caption color="text" weight="bold" tabular>
                  {formatValue(values[selected] ?? 0)}
                </Caption>
              </Row>
            ))}
          </Row>
        </Column>
        {stepper(1)}
      </Row>
    </Inset>
  );
}
