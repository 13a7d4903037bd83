import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useProvided } from './useProvided';

const RegisterContext = createContext<((id: string) => () => void) | null>(null);
const TopOverlayContext = createContext<string | undefined>(undefined);

/**
 * Knows which overlay is on top. Toasts and questions are drawn inside that one, since nothing
 * outside a native modal can be shown over it.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [open, setOpen] = useState<string[]>([]);

  const register = useCallback((id: string) => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, []);

  return (
    <RegisterContext value={register}>
      <TopOverlayContext value={open.at(-1)}>{children}</TopOverlayContext>
    </RegisterContext>
  );
}

/** Counts the caller as an open overlay for as long as it is mounted. */
export function useOverlayLayer(): { isOnTop: boolean } {
  const id = useId();
  const register = useProvided(RegisterContext, 'OverlayProvider');
  // Synchronous, so that a key typed right after closing reaches the screen underneath.
  useLayoutEffect(() => register(id), [id, register]);
  return { isOnTop: use(TopOverlayContext) === id };
}

export const useIsOverlayOpen = () => use(TopOverlayContext) !== undefined;
