import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { Field, FieldBox } from './Field';

interface SelectFieldProps extends PropsWithChildren {
  label: string;
  /** Null while nothing is selected. Children, when present, are drawn instead of it. */
  valueText: string | null;
  error?: string | null;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  label,
  valueText,
  error,
  onPress,
  children,
}: SelectFieldProps): ReactNode {
  const text = valueText ?? 'Choose';
  return (
    <Field label={label} error={error}>
      <PressableScale aria-label={`${label}: ${text}`} onPress={onPress}>
        <FieldBox isInvalid={Boolean(error)}>
          <View style={styles.value}>
            {children ?? (
              <Text color={valueText === null ? 'textMuted' : 'text'} numberOfLines={1}>
                {text}
              </Text>
            )}
          </View>
          <Icon glyph={ChevronDown} size={18} color="textMuted" />
        </FieldBox>
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
