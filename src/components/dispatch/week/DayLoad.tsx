import { useTranslation } from 'react-i18next';
import { dayTotals } from '../../../../domain/schedule/dayTotals';
import { useFormat } from '../../../context/FormatProvider';
import { Column, Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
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

  return (
    <Column gap="sm">
      <Column>
        <Row gap="xs">
          <Text
            fill
            variant="subtitle"
            color={date === now.date ? 'accent' : 'text'}
            numberOfLines={1}
          >
            {`${format.weekday(date)} ${Number(date.slice(-2))}`}
          </Text>
          {conflicts > 0 && <Icon name="warning" size={16} color="danger" />}
        </Row>
        <Text variant="small" color="supporting" numberOfLines={1}>
          {count === 0
            ? t('dispatch.week.noJobs')
            : `${t('dispatch.week.jobs', { count })} · ${format.cuFt(cuFt)}`}
        </Text>
      </Column>
      {RESOURCES.map((resource) => {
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
