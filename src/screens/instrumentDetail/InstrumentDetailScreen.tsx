import type { ReactNode } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';

export function InstrumentDetailScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="InstrumentDetail" />} />;
}
