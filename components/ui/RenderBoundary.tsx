import { Component, type ReactNode } from 'react';

interface RenderBoundaryProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Shows `fallback` from the first render error of `children`, which React logs, until unmounted. */
export class RenderBoundary extends Component<RenderBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children;
  }
}
