import type { CSSProperties } from 'react';

/** A video or canvas keeps its own size unless it is given one. */
export const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
