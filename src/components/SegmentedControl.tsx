import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { playHaptic } from '../theme/haptics';
import { MIN_TOUCH_SIZE, radius, shadow } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

const INDICATOR_INSET = 3;

/** iOS ignores the `tablist` and `tab` roles, and Android rejects `tabbar`. */
const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Drawn before the label. */
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedIndex = segments.findIndex((segment) => segment.value === value);

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceElevated }]}>
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.segments}>
        <SlidingIndicator index={selectedIndex} slotCount={segments.length}>
          <View style={[styles.indicator, { backgroundColor: colors.surfaceSelected }]} />
        </SlidingIndicator>
        {segments.map((segment) => (
          <PressableScale
            key={segment.value}
            role="tab"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-selected={segment.value === value}
            onPress={() => selectValue(segment.value)}
            style={styles.segment}
          >
            {segment.leading}
            <Text
              variant="label"
              color={segment.value === value ? 'text' : 'textMuted'}
              numberOfLines={1}
            >
              {segment.label}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: INDICATOR_INSET, borderRadius: radius.pill },
  segments: { flexDirection: 'row' },
  indicator: {
    flex: 1,
    marginVertical: INDICATOR_INSET,
    borderRadius: radius.pill,
    boxShadow: shadow.indicator,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
