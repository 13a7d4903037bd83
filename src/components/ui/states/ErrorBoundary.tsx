import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from '../../../context/TranslationProvider';
import { Screen } from '../../primitives/Screen';
import { Button, type Action } from '../Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Leads elsewhere, for when trying again fails the same way. */
  wayOut?: Action;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  // A crash at launch would otherwise stay hidden behind the splash screen.
  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Crashed wayOut={this.props.wayOut} onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crashed({ wayOut, onRetry }: ErrorBoundaryProps & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('common.states.crashed.title')}
        message={t('common.states.crashed.message')}
        action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
      >
        {wayOut && (
          <Button
            variant="link"
            {...wayOut}
            onPress={() => {
              wayOut.onPress?.();
              onRetry();
            }}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
