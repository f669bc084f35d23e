import { Component } from 'react';
import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your reports and photos are safe on this phone."
        action={{
          title: 'Start again',
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
