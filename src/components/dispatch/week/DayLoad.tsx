import { StyleSheet } from 'react-native';
import { dayTotals } from '../../../../domain/schedule/dayTotals';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useLayout } from '../../../hooks/useLayout';
import { Column, Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { ProgressBar } from '../../ui/ProgressBar';
import type { BoardProps } from '../cards/cardProps';

const RESOURCES = ['trucks', 'crew'] as const;

/** A day's name and work, with the hours booked against the hours there are. */
export function DayLoad({ schedule, date, now }: Pick<BoardProps, 'schedule' | 'date' | 'now'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trips, cuFt, hours, conflicts } = dayTotals(schedule, date);
  const count = trips.length;
  const { isPhone } = useLayout();
  // On a phone, empty bars would push the days that have jobs off the screen.
  const resources = isPhone && count === 0 ? [] : RESOURCES;

  return (
    <Column gap="sm" style={styles.grow}>
      <Column style={styles.grow}>
        <Text variant="subtitle" color={date === now.date ? 'accent' : 'text'} numberOfLines={1}>
          {`${format.weekday(date)} ${Number(date.slice(-2))}`}
        </Text>
        <Text variant="small" color="supporting">
          {count === 0 ? t('dispatch.week.noJobs') : t('dispatch.week.jobs', { count })}
        </Text>
        {count > 0 && (
          <Text variant="small" color="supporting">
            {format.cuFt(cuFt)}
          </Text>
        )}
        {conflicts > 0 && (
          <Text variant="small" color="danger" weight="bold">
            {t('dispatch.totals.conflicts', { count: conflicts })}
          </Text>
        )}
      </Column>
      {resources.map((resource) => {
        const { booked, capacity } = hours[resource];
        const over = booked > capacity;
        return (
          <Column key={resource} gap="xxs">
            <Row wrap justify="between">
              <Text variant="small" color="supporting">
                {t(`dispatch.week.${resource}`)}
              </Text>
              <Text variant="small" weight="medium" color={over ? 'danger' : 'text'}>
                {`${format.number(Math.ceil(booked))}/${format.hours(capacity)}`}
              </Text>
            </Row>
            <ProgressBar
              label={t(`dispatch.week.loadOf.${resource}`, { date: format.date(date) })}
              value={booked}
              max={capacity}
              color={over ? 'danger' : 'brand'}
            />
          </Column>
        );
      })}
    </Column>
  );
}

// The bars of days side by side stay level.
const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
