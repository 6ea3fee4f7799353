import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-canvas px-screen">
        <EmptyState
          icon="construct"
          title="Something went wrong"
          message="Your saved progress is safe. Try again to go back to the start."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
