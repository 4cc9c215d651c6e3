import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAndroidBack } from '../../../components/useAndroidBack';
import { spacing } from '../../../theme/layout';
import { ChartPanel } from '../chart/ChartPanel';
import { DetailHeader } from '../header/DetailHeader';
import { KeyFigures } from '../header/KeyFigures';
import { TimeframeTabs } from '../TimeframeTabs';
import type { Detail } from '../useDetail';
import { FiguresAndTabs } from './FiguresAndTabs';

/** From this width the figures fit in the header, and the tabs beside the legend. */
const MIN_WIDE_WINDOW_WIDTH = 640;

export function FullScreenLayout({ detail }: { detail: Detail }): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  useAndroidBack(useIsFocused(), detail.actions.toggleFullScreen);
  return (
    <>
      <DetailHeader detail={detail}>
        {isWide && (
          <View style={styles.figures}>
            <KeyFigures detail={detail} />
          </View>
        )}
      </DetailHeader>
      {!isWide && <FiguresAndTabs detail={detail} />}
      <ChartPanel detail={detail}>
        {isWide && (
          <View style={styles.tabs}>
            <TimeframeTabs detail={detail} />
          </View>
        )}
      </ChartPanel>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingRight: spacing.md },
  tabs: { width: 280, marginLeft: spacing.sm, marginVertical: 2 },
});
