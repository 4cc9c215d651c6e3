import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import type { ErrorLogger } from '../services';
import { Button } from './Button';
import { ScrollScreen } from './ScrollScreen';
import { StatusView } from './StatusView';

interface ErrorBoundaryProps extends PropsWithChildren {
  logError: ErrorLogger;
  /** Replaces the back button that the failed screen can no longer draw. */
  onBack?: () => void;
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
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <ScrollScreen header={null}>
        <StatusView
          icon={TriangleAlert}
          tone="neutral"
          title="This screen ran into a problem"
          message="Your list, alerts and positions are unchanged."
        >
          <Button label="Retry" onPress={() => this.setState({ hasError: false })} />
          {onBack && <Button label="Go back" variant="link" onPress={onBack} />}
        </StatusView>
      </ScrollScreen>
    );
  }
}
