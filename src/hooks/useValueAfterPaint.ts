import { useEffect, useState } from 'react';
import { runAfterPaint } from './runAfterPaint';

/**
 * Follows `value` one painted frame later. Unlike `useDeferredValue`, the render that follows cannot
 * be discarded, which FlashList requires of a change to its data: it mutates its layout in render.
 */
export function useValueAfterPaint<Value extends object>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return;
    return runAfterPaint(() => setPainted(value));
  }, [painted, value]);
  return painted;
}
