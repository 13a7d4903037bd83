import { useDeferredValue, useState } from 'react';
import { weekOf } from '../../../domain/calendar';
import { dateSchema } from '../../../domain/values';
import { AssignSheet } from '../../components/dispatch/AssignSheet';
import { BoardActions } from '../../components/dispatch/BoardActions';
import { BoardSkeleton } from '../../components/dispatch/BoardSkeleton';
import { LiftedCard } from '../../components/dispatch/cards/LiftedCard';
import { DayBoard } from '../../components/dispatch/day/DayBoard';
import { DayList } from '../../components/dispatch/day/DayList';
import { DragArea } from '../../components/dispatch/drag/DragArea';
import { Toolbar, type BoardView } from '../../components/dispatch/Toolbar';
import { useBoardMoves } from '../../components/dispatch/useBoardMoves';
import { useTripWords } from '../../components/dispatch/useTripWords';
import { WeekBoard, WeekList } from '../../components/dispatch/week/WeekBoard';
import { Deferred } from '../../components/primitives/Deferred';
import { Screen } from '../../components/primitives/Screen';
import { ErrorState } from '../../components/ui/states/ErrorState';
import { useDispatchSchedule } from '../../hooks/useDispatchSchedule';
import { useLayout } from '../../hooks/useLayout';
import { UndoHistory, type Undo } from '../../hooks/useMoveJobs';
import { useWallClock } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';

export function DispatchScreen(props: TabScreenProps<'Dispatch'>) {
  const [history, setHistory] = useState<Undo[]>([]);
  return (
    <UndoHistory value={setHistory}>
      <Board {...props} undo={history.at(-1)} />
    </UndoHistory>
  );
}

function Board({
  route: { params },
  navigation,
  undo,
}: TabScreenProps<'Dispatch'> & { undo?: Undo }) {
  const { isPhone } = useLayout();
  const now = useWallClock();
  const words = useTripWords();
  const selectedDate = dateSchema.safeParse(params?.date).data ?? now.date;
  const selectedView: BoardView = params?.view === 'week' ? 'week' : 'day';
  // The toolbar shows the selection at once, while the board for it renders in the background.
  const date = useDeferredValue(selectedDate);
  const view = useDeferredValue(selectedView);
  const days = view === 'week' ? weekOf(date) : [];
  const { data: schedule, failure, refresh } = useDispatchSchedule(days[0] ?? date, days.at(-1));
  const { onOpen, onDrop, sheet } = useBoardMoves(schedule, words);
  const board = schedule && { schedule, date, now, words, onOpen };
  const openDay = (day: string) => navigation.setParams({ date: day, view: undefined });

  function body() {
    if (failure) return <ErrorState failure={failure} onRetry={refresh} />;
    if (!board) return <BoardSkeleton />;
    const Day = isPhone ? DayList : DayBoard;
    const Week = isPhone ? WeekList : WeekBoard;
    return (
      <Deferred fallback={<BoardSkeleton />}>
        {view === 'day' ? <Day {...board} /> : <Week {...board} onOpenDay={openDay} />}
      </Deferred>
    );
  }

  return (
    <DragArea
      onDrop={onDrop}
      renderLifted={(trip) => board && <LiftedCard {...board} trip={trip} />}
    >
      <Screen
        scroll={false}
        header={
          <Toolbar
            date={selectedDate}
            view={selectedView}
            onDate={(day) => navigation.setParams({ date: day })}
            onView={(next) => navigation.setParams({ view: next === 'week' ? next : undefined })}
          >
            <BoardActions board={board} undo={undo} />
          </Toolbar>
        }
      >
        {body()}
      </Screen>
      {sheet && <AssignSheet {...sheet} />}
    </DragArea>
  );
}
