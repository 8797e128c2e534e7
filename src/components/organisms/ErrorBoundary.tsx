import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from '../templates/FailureScreen';

/** Replaces a tree that failed to render with an error state. Retry mounts the tree again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <FailureScreen
          messageKey="states.crashMessage"
          onRetry={() => this.setState({ hasError: false })}
        />
      );
    }
    return this.props.children;
  }
}
