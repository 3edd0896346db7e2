import { Component } from 'react';

import { queryClient } from '../services/queryClient';
import EmptyState from './EmptyState';

/** Offers a fresh start when rendering throws, where React would leave a blank screen. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetApp = () => {
    // Cached data is the likeliest cause, and would throw again.
    queryClient.clear();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Your claims and readings are safe."
        actionLabel="Try again"
        onAction={this.resetApp}
      />
    );
  }
}
