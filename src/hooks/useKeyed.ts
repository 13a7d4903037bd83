import { useState } from 'react';

/** Holds on to the first object given for a key, so that callers need not memoise theirs. */
export function useKeyed<Keyed extends { key: string } | null>(next: Keyed): Keyed {
  const [held, hold] = useState(next);
  if (held?.key === next?.key) return held;
  hold(next);
  return next;
}
