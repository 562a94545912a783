import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n';
import { ErrorState } from '@/shared/components';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error. Retry mounts the screens again, from the first tab. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorState
        title={i18n.t('workspace.crash.title')}
        message={i18n.t('workspace.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
