import { Component, type PropsWithChildren, type ReactNode } from 'react';

import Recovery from './Recovery';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores live above this boundary, so a restart keeps the hand that was being entered. */
export default class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <Recovery onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
