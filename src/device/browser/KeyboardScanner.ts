import { useEffect, useEffectEvent } from 'react';
import type { KeyboardScannerProps } from '../Device';

const LONGEST_KEY_GAP_MS = 500;
const SHORTEST_CODE = 3;

export function KeyboardScanner({ onCode }: KeyboardScannerProps): null {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;

    function hear(event: KeyboardEvent) {
      if (event.target instanceof Element && event.target.matches('input, textarea')) return;
      if (event.timeStamp - lastKeyAt > LONGEST_KEY_GAP_MS) typed = '';
      lastKeyAt = event.timeStamp;
      if (event.key.length === 1) typed += event.key;
      if (event.key !== 'Enter') return;

      const code = typed.trim();
      typed = '';
      if (code.length < SHORTEST_CODE) return;
      // The scanner's Enter must not also press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      report(code);
    }

    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);

  return null;
}
