import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { RenderErrorScreen } from '@/features/recovery/screens/RenderErrorScreen';

import { AppStack, Stack } from './AppStack';

interface BoundaryState {
  hasError: boolean;
}

/** Replaces a crashed tree with a recovery stack, from which SOS and Guides still open. */
export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  BoundaryState
> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <OverlayHost key="recovery">
        <AppStack>
          <Stack.Screen name="RenderError">
            {() => (
              <RenderErrorScreen
                onRetry={() => this.setState({ hasError: false })}
              />
            )}
          </Stack.Screen>
        </AppStack>
      </OverlayHost>
    );
  }
}
