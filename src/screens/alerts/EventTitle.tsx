import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface EventTitleProps extends PropsWithChildren {
  color?: ColorName;
  /** Shares the title's line, so that the subtitle has the row's whole width. */
  trailing: ReactNode;
}

export function EventTitle({ color, trailing, children }: EventTitleProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="bodyStrong" color={color} style={styles.title}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
