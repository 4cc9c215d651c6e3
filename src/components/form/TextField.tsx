import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamily, MAX_FONT_SCALE, typography } from '../../theme/typography';
import { Field, FieldBox } from './Field';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only, as for a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** With `inputMode="decimal"` the text is set in the monospaced face. */
export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputFontFamily = inputProps.inputMode === 'decimal' ? fontFamily.mono : fontFamily.regular;
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text, fontFamily: inputFontFamily }]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: typography.heading.fontSize,
    // FieldBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
