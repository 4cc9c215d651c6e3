import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useStores } from '../state/StoresProvider';

function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { services } = useStores();
  return <ErrorBoundary logError={services.logError}>{children}</ErrorBoundary>;
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
