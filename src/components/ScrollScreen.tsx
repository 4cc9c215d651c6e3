import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_COLUMN_WIDTH, spacing } from '../theme/layout';
import { useFocusedInputScrolling } from './form/useFocusedInputScrolling';
import { Screen } from './Screen';
import { useScreenInsets } from './useScreenInsets';

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

/** One centred, scrolling column for a form or a page. The keyboard covers none of it. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactNode {
  const scrollingProps = useFocusedInputScrolling();
  const insets = useScreenInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which `Screen` has already added.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen maxWidth={MAX_COLUMN_WIDTH}>
        {header}
        <ScrollView
          {...scrollingProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
