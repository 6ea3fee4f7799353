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
          message="Your saved progress is safe."
          action={{ label: 'Back to the start', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
