import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TONES, type Tone } from '../theme/colors';
import { playHaptic } from '../theme/haptics';
import { spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 96;

interface SwipeAction {
  label: string;
  icon: IconGlyph;
  tone: Tone;
  onTrigger: () => void;
}

interface SwipeRowProps extends PropsWithChildren {
  /** Identifies the item, so that a recycled row returns to its closed position. */
  itemId: string;
  /** Runs after a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Runs after a swipe to the left. */
  trailingAction: SwipeAction;
  /** Rounds the action panels, for a row that is a card of its own. */
  borderRadius?: number;
}

function ActionPanel({
  action,
  borderRadius,
}: {
  action: SwipeAction;
  borderRadius?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[action.tone];
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[background], borderRadius }]}>
      <Icon glyph={action.icon} color={foreground} />
      <Text variant="badge" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {action.label}
      </Text>
    </View>
  );
}

/** Runs an action when the row is swiped, then closes. The caller offers an alternative to each swipe. */
export function SwipeRow({
  itemId,
  leadingAction,
  trailingAction,
  borderRadius,
  children,
}: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  function triggerAction(direction: SwipeDirection): void {
    playHaptic('threshold');
    swipeableRef.current?.close();
    const action = direction === SwipeDirection.RIGHT ? leadingAction : trailingAction;
    action?.onTrigger();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID={`swipe-${itemId}`}
      overshootFriction={4}
      onSwipeableWillOpen={triggerAction}
      renderLeftActions={
        leadingAction && (() => <ActionPanel action={leadingAction} borderRadius={borderRadius} />)
      }
      renderRightActions={() => <ActionPanel action={trailingAction} borderRadius={borderRadius} />}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  panel: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
