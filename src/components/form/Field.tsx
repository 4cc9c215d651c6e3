import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldProps extends PropsWithChildren {
  label?: string;
  error?: string | null;
}

/** The label above a control and the error below it. The control carries the accessible name. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="loss">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  isInvalid: boolean;
}

export function FieldBox({ isFocused, isInvalid, children }: FieldBoxProps): ReactNode {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.surfaceElevated;
  const borderColor = isInvalid ? colors.loss : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceElevated, borderColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 2,
  },
});
