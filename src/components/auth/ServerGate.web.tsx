import type { ReactNode } from 'react';

/** A browser talks to the server that served the page, so it needs no form or scanner for one. */
export function ServerGate({ children }: { children: (serverButton: ReactNode) => ReactNode }) {
  return children(null);
}
