import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { ErrorLogger } from '../services';
import { Button } from './Button';
import { ScrollScreen } from './ScrollScreen';
import { StatusView } from './StatusView';

interface ErrorBoundaryProps extends PropsWithChildren {
  logError: ErrorLogger;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Confines a rendering error to one screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logError('Screen render failed', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollScreen header={null}>
        <StatusView
          icon={TriangleAlert}
          tone="neutral"
          title="This screen ran into a problem"
          message="Your list, alerts and positions are unchanged."
        >
          <Button label="Retry" onPress={() => this.setState({ hasError: false })} />
        </StatusView>
      </ScrollScreen>
    );
  }
}
