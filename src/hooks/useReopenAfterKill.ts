import { useEffect } from 'react';
import { useDraft } from './useDraft';

export const useInterruptedPath = () => useDraft<string>('interruptedPath');

/** Notes a path for as long as work is under way there. Only a kill leaves the note behind. */
export function useReopenAfterKill(path: string | null): void {
  const note = useInterruptedPath();
  useEffect(() => {
    if (!path) return;
    void note.save(path);
    return () => void note.clear();
  }, [note, path]);
}
