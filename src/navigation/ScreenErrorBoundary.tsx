import type { PropsWithChildren, ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useStores } from '../state/StoresProvider';

export function ScreenErrorBoundary(props: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
  const { services } = useStores();
  return <ErrorBoundary {...props} logError={services.logError} />;
}
