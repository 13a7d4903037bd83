import { createContext, use, type Dispatch, type SetStateAction } from 'react';
import type { JobFields } from '../../domain/jobs/edit';
import type { JobSummary } from '../../domain/jobs/job';
import { scheduleFieldsOf } from '../../domain/schedule/trips';
import { useFormat } from '../context/FormatProvider';
import { useToast, type Toast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';
import { jobEdits } from '../sync/edits/jobEdits';
import { useEditor } from './useEditor';

interface Move {
  job: JobSummary;
  fields: Partial<JobFields>;
}

export type Undo = () => Promise<void>;

/** Lets a screen keep every undo, the latest last, after its toast has gone. */
export const UndoHistory = createContext<Dispatch<SetStateAction<Undo[]>> | null>(null);

/** Reschedules jobs as one step that can be undone. Resolves to whether all of it was saved. */
export function useMoveJobs(): (moves: readonly Move[], news: Toast) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEditor();
  const toast = useToast();
  const setHistory = use(UndoHistory);

  /** Gives the moves that lead back. */
  async function queue(moves: readonly Move[]): Promise<Move[]> {
    const back: Move[] = [];
    try {
      for (const { job, fields } of moves) {
        const moved = await editor.change(jobEdits.edit, job, fields);
        back.unshift({ job: moved, fields: scheduleFieldsOf(job) });
      }
    } catch (error) {
      toast.show({
        tone: 'danger',
        message: t('dispatch.moves.failed'),
        detail: format.failure(error),
      });
    }
    return back;
  }

  return async (moves, news) => {
    const back = await queue(moves);
    const undo: Undo = async () => {
      setHistory?.((all) => all.filter((other) => other !== undo));
      const undone = await queue(back);
      if (undone.length === back.length) toast.show({ message: t('dispatch.moves.undone') });
    };
    if (back.length > 0) setHistory?.((all) => [...all, undo]);

    const saved = back.length === moves.length;
    if (saved) toast.show({ ...news, action: { label: t('common.actions.undo'), onPress: undo } });
    return saved;
  };
}
