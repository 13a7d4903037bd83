import { useState } from 'react';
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
  const date = dateSchema.safeParse(params?.date).data ?? now.date;
  const view: BoardView = params?.view === 'week' ? 'week' : 'day';
  const days = view === 'week' ? weekOf(date) : [];
  const { data: schedule, failure, refresh } = useDispatchSchedule(days[0] ?? date, days.at(-1));
  const { onOpen, onDrop, sheet } = useBoardMoves(schedule, words);
  const board = schedule && { schedule, date, now, words, onOpen };

  function body() {
    if (failure) return <ErrorState failure={failure} onRetry={refresh} />;
    if (!board) return <BoardSkeleton />;
    if (view === 'day') return isPhone ? <DayList {...board} /> : <DayBoard {...board} />;
    const Week = isPhone ? WeekList : WeekBoard;
    return (
      <Week {...board} onOpenDay={(day) => navigation.setParams({ date: day, view: undefined })} />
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
            date={date}
            view={view}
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
