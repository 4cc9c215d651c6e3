import type { ReactNode } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';

export function SettingsScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Settings" />} />;
}
