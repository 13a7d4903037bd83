import type { PropsWithChildren } from 'react';
import { Screen } from '../components/primitives/Screen';
import { ErrorBoundary } from '../components/ui/states/ErrorBoundary';
import { NotAllowedState } from '../components/ui/states/ErrorState';
import { useTranslation } from '../context/TranslationProvider';
import { useAppNavigation } from './useAppNavigation';

/** Wraps each screen, so that neither a crash nor a forbidden link is a dead end. */
export function Scene({ allowed = true, children }: PropsWithChildren<{ allowed?: boolean }>) {
  const { t } = useTranslation();
  const wayOut = { label: t('navigation.home'), onPress: useAppNavigation().goHome };
  if (allowed) return <ErrorBoundary wayOut={wayOut}>{children}</ErrorBoundary>;
  return (
    <Screen>
      <NotAllowedState action={wayOut} />
    </Screen>
  );
}
