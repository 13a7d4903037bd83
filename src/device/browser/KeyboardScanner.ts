import { useEffect, useEffectEvent } from 'react';
import type { KeyboardScannerProps } from '../Device';

const LONGEST_KEY_GAP_MS = 500;
const SHORTEST_CODE = 3;
const ENDINGS = ['Enter', 'Tab'];

export function KeyboardScanner({ onCode }: KeyboardScannerProps): null {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;

    function hear(event: KeyboardEvent) {
      const isInField = event.target instanceof Element && event.target.matches('input, textarea');
      if (isInField || event.ctrlKey || event.metaKey) return;
      if (event.timeStamp - lastKeyAt > LONGEST_KEY_GAP_MS) typed = '';
      lastKeyAt = event.timeStamp;

      const code = typed.trim();
      const isEnding = ENDINGS.includes(event.key);
      if (isEnding) typed = '';
      else if (event.key.length === 1) typed += event.key;
      if (code.length < (isEnding ? SHORTEST_CODE : 1)) return;

      // A code's spaces, slashes and Enter must not also press a button or start a search.
      event.preventDefault();
      event.stopPropagation();
      if (isEnding) report(code);
    }

    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);

  return null;
}
