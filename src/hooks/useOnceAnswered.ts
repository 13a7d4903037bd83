import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * For Enter in a search field. A quick typist or a scanner presses it before the answer is in, so
 * `act` waits for that, or it would open what an earlier keystroke found.
 */
export function useOnceAnswered({ provisional }: { provisional?: boolean }, act: () => void) {
  const isWaiting = useRef(false);
  const onAnswered = useEffectEvent(act);
  useEffect(() => {
    if (provisional || !isWaiting.current) return;
    isWaiting.current = false;
    onAnswered();
  }, [provisional]);

  return () => {
    if (provisional) isWaiting.current = true;
    else act();
  };
}
