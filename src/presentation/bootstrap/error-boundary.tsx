import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './failure-screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores and the timer live above this boundary, so a roast keeps running through a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
