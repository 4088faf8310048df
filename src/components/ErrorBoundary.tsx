import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from './states/EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed app with a message. "Reload" mounts the app again from its stored data. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError: () => void }>,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="warning-outline"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{
          label: t('common.states.reload'),
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
