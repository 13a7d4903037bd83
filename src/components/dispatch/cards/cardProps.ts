import type { Schedule, Warning } from '../../../../domain/schedule/Schedule';
import { isLate, type Trip } from '../../../../domain/schedule/trips';
import type { WallClock } from '../../../../domain/zones';
import { sameJson } from '../../../sync/memo';
import type { TripWords } from '../useTripWords';

/** What every view of the schedule is given. */
export interface BoardProps {
  schedule: Schedule;
  date: string;
  now: WallClock;
  words: TripWords;
  onOpen: (trip: Trip) => void;
}

export interface TripCardProps extends Pick<BoardProps, 'words' | 'onOpen'> {
  trip: Trip;
  warnings: readonly Warning[];
  late: boolean;
}

export const cardProps = (
  { schedule, now, words, onOpen }: BoardProps,
  trip: Trip,
): TripCardProps => ({
  trip,
  warnings: schedule.warningsOf(trip),
  late: isLate(trip, now),
  words,
  onOpen,
});

/** Trips are made anew whenever any job changes, but a card is drawn again only for its own. */
export function sameCard(
  { trip, words, onOpen, ...facts }: TripCardProps,
  { trip: nextTrip, words: nextWords, onOpen: nextOnOpen, ...nextFacts }: TripCardProps,
): boolean {
  return (
    trip.job === nextTrip.job &&
    words === nextWords &&
    onOpen === nextOnOpen &&
    sameJson(facts, nextFacts)
  );
}
