import { truckDays } from '../../../../domain/schedule/truckDays';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column } from '../../primitives/Flex';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Caption } from '../../primitives/Text';
import { cardProps, type BoardProps } from '../cards/cardProps';
import { ListCard } from '../cards/ListCard';
import { DayTotals, NoJobs, NoTrucks, PlanButton, UnassignedHeading } from './DayParts';
import { TruckLoad } from './TruckHeader';

/** The day on a phone: the unassigned trips, then each truck's. A tap opens the Assign sheet. */
export function DayList(board: BoardProps) {
  const { t } = useTranslation();
  const { schedule, date } = board;
  const days = truckDays(schedule, date);
  const all = schedule.tripsOn(date);
  const waiting = all.filter(({ truckId }) => truckId === null);
  const cards = (trips: typeof all) =>
    trips.map((trip) => <ListCard key={trip.key} {...cardProps(board, trip)} />);
  if (all.length === 0) return days.length === 0 ? <NoTrucks /> : <NoJobs {...board} />;

  return (
    // Keyed, so that another day opens at the top, on its unassigned jobs.
    <ScrollArea key={date} gap="xl" contentContainerStyle={{ paddingTop: 0 }}>
      <Column gap="md">
        <DayTotals {...board} />
        {waiting.length > 0 && <UnassignedHeading count={waiting.length} />}
        <PlanButton {...board} />
        {cards(waiting)}
      </Column>
      {days.length === 0 && <NoTrucks />}
      {days.map((day) => (
        <Column key={day.truck.id} gap="md" role="group" aria-label={day.truck.name}>
          <TruckLoad day={day} />
          {cards(day.stints.map(({ trip }) => trip))}
          {day.stints.length === 0 && <Caption>{t('dispatch.board.truckFree')}</Caption>}
        </Column>
      ))}
    </ScrollArea>
  );
}
