import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useInterruptedPath } from '../hooks/useReopenAfterKill';

const NAMES_A_SCREEN = /\/app\/\w/;

/** Returns to the work that a kill cut short, unless the app was opened by a link to elsewhere. */
export function ReopenInterrupted() {
  const note = useInterruptedPath();
  const linkTo = useLinkTo();
  const reopen = useEffectEvent((path: string) => {
    void note.clear();
    linkTo(path);
  });

  useEffect(() => {
    const path = note.read();
    if (path)
      void Linking.getInitialURL().then((url) => NAMES_A_SCREEN.test(url ?? '') || reopen(path));
  }, [note]);
  return null;
}
