import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAndroidBack } from '../../../components/useAndroidBack';
import { ChartPanel } from '../chart/ChartPanel';
import { DetailHeader } from '../header/DetailHeader';
import type { Detail } from '../useDetail';
import { FiguresAndTabs } from './FiguresAndTabs';

export function FullScreenLayout({ detail }: { detail: Detail }): ReactNode {
  useAndroidBack(useIsFocused(), detail.actions.toggleFullScreen);
  return (
    <>
      <DetailHeader detail={detail} />
      <FiguresAndTabs detail={detail} />
      <ChartPanel detail={detail} />
    </>
  );
}
