import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme/ThemeProvider';
import { getTimeAxisLabels } from '../geometry/axisContent';
import type { ChartFrame } from '../geometry/chartFrame';
import { getTextWidth, TAG_HEIGHT, TAG_RADIUS, TIME_AXIS_HEIGHT } from '../geometry/chartLayout';
import type { TimeTag } from '../geometry/crosshair';
import { AxisText, TickLabel } from './AxisText';

interface TimeAxisProps {
  frame: ChartFrame;
  crosshairTag: TimeTag | null;
}

export function TimeAxis({ frame, crosshairTag: tag }: TimeAxisProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {getTimeAxisLabels(frame, tag).map(({ barIndex, x, label }) => (
        <TickLabel
          key={barIndex}
          label={label}
          left={x - getTextWidth(label.length) / 2}
          y={frame.layout.height - TIME_AXIS_HEIGHT / 2}
        />
      ))}
      {tag && (
        <View
          testID="time-tag"
          style={[
            styles.tag,
            { left: tag.x - tag.width / 2, width: tag.width, backgroundColor: colors.text },
          ]}
        >
          <AxisText color="surface">{tag.label}</AxisText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    bottom: (TIME_AXIS_HEIGHT - TAG_HEIGHT) / 2,
    height: TAG_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TAG_RADIUS,
  },
});
