import { useState } from 'react';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Failure } from '../../../sync/failure';
import { EmptyState, type EmptyStateProps } from './EmptyState';

type WayOut = Pick<EmptyStateProps, 'action'>;

export function NotAllowedState({ action }: WayOut) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('common.states.notAllowed.title')}
      message={t('common.states.notAllowed.message')}
      action={action}
    />
  );
}

export function NotFoundState({ action }: WayOut) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="compass-outline"
      tone="neutral"
      title={t('common.states.notFound.title')}
      message={t('common.states.notFound.message')}
      action={action}
    />
  );
}

interface ErrorStateProps {
  failure: Failure;
  onRetry: () => Promise<unknown>;
}

/** Why something could not be read, with Retry wherever trying again can help. */
export function ErrorState({ failure: { code }, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  if (code === 'forbidden') return <NotAllowedState />;
  if (code === 'not_found') return <NotFoundState />;

  function retry() {
    setBusy(true);
    void onRetry().finally(() => setBusy(false));
  }

  const isOffline = code === 'unreachable';
  const kind = isOffline ? 'unreachable' : 'failed';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(`common.states.${kind}.title`)}
      message={t(`common.states.${kind}.message`)}
      action={{ label: t('common.actions.retry'), icon: 'refresh', busy, onPress: retry }}
    />
  );
}
