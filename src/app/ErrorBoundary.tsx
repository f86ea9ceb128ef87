import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from './RenderErrorScreen';

/** The session runs outside React, so it continues while this boundary replaces the screens. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onReload={() => this.setState({ hasError: false })} />;
  }
}
