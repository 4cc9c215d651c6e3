import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import type { ChartFrame } from '../geometry/chartFrame';
import type { CrosshairGeometry, Point } from '../geometry/crosshair';
import { buildHorizontalLines, buildVerticalLine } from '../geometry/pathCommands';
import { clampTagY } from '../geometry/priceTags';
import { getBarX, getNearestCandleIndex } from '../geometry/scales';
import { Pane, Stroke } from './svgPrimitives';

const DASH_PATTERN = [3, 3];
/** Each line is drawn along the middle of a strip, which is moved as a whole. */
const STRIP_HALF_WIDTH = 1;
const DOT_RADIUS = 4.5;

function Dot({ y, color }: { y: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.dot,
        { top: y - DOT_RADIUS, backgroundColor: colors[color], borderColor: colors.surface },
      ]}
    />
  );
}

interface CrosshairLayerProps extends PropsWithChildren {
  frame: ChartFrame;
  geometry: CrosshairGeometry;
  touchPoint: SharedValue<Point | null>;
}

/**
 * Follows `touchPoint` on the UI thread during a hold, and rests at `geometry` after it. The child
 * is a button that moves with the right end of the horizontal line.
 */
export function CrosshairLayer({
  frame,
  geometry,
  touchPoint,
  children,
}: CrosshairLayerProps): ReactNode {
  const { indexScale } = frame;
  const { plotWidth, pricePane, rsiPane } = frame.layout;
  const { x: restingX, rsiY, priceTag } = geometry;
  const restingY = priceTag?.lineY ?? 0;
  const isCandleVisible = restingX >= 0 && restingX <= plotWidth;
  const isPriceVisible = priceTag?.overflow === null;

  const position = useDerivedValue(() => {
    const touch = touchPoint.get();
    if (!touch) return { x: restingX, y: restingY };
    return {
      x: getBarX(indexScale, getNearestCandleIndex(indexScale, touch.x)),
      y: clampTagY(touch.y, pricePane),
    };
  });
  const verticalLineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }],
  }));
  const horizontalLineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get().y }],
  }));
  const buttonStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, position.get().y - MIN_TOUCH_SIZE / 2) }],
  }));

  return (
    <>
      {isPriceVisible && (
        <Animated.View aria-hidden style={[styles.line, horizontalLineStyle]}>
          <Pane width={plotWidth} bounds={{ top: -STRIP_HALF_WIDTH, bottom: STRIP_HALF_WIDTH }}>
            <Stroke
              path={buildHorizontalLines([0], plotWidth)}
              color="text"
              dashPattern={DASH_PATTERN}
            />
          </Pane>
        </Animated.View>
      )}
      {isCandleVisible && (
        <Animated.View aria-hidden style={[styles.line, styles.verticalLine, verticalLineStyle]}>
          <Pane width={2 * STRIP_HALF_WIDTH} bounds={{ top: 0, bottom: rsiPane.bottom }}>
            <Stroke
              path={buildVerticalLine(STRIP_HALF_WIDTH, 0, rsiPane.bottom)}
              color="text"
              dashPattern={DASH_PATTERN}
            />
          </Pane>
          {rsiY !== null && <Dot y={rsiY} color="rsi" />}
          {isPriceVisible && (
            <Animated.View style={horizontalLineStyle}>
              <Dot y={0} color="text" />
            </Animated.View>
          )}
        </Animated.View>
      )}
      {isPriceVisible && (
        <Animated.View style={[styles.button, { left: plotWidth - MIN_TOUCH_SIZE }, buttonStyle]}>
          {children}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, pointerEvents: 'none' },
  verticalLine: { left: -STRIP_HALF_WIDTH },
  dot: {
    position: 'absolute',
    left: STRIP_HALF_WIDTH - DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  button: { position: 'absolute', top: 0 },
});
