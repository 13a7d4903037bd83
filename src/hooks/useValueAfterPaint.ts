import { useEffect, useState } from 'react';

/**
 * Follows `value` one painted frame later. Unlike `useDeferredValue`, the render that follows cannot
 * be discarded, which FlashList requires of a change to its data: it mutates its layout in render.
 */
export function useValueAfterPaint<Value extends object>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (painted === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [painted, value]);
  return painted;
}
