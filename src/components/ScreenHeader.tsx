import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  caption?: string;
  /** Shows a back button, for a pushed screen. */
  onBack?: () => void;
  /** Shows a close button, for a form. */
  onClose?: () => void;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View style={styles.back}>
      <IconButton icon={ChevronLeft} iconSize={26} label="Back" variant="plain" onPress={onPress} />
    </View>
  );
}

/** Children are the trailing actions. A header without `onBack` or `onClose` shows the brand mark. */
export function ScreenHeader({
  title,
  caption,
  onBack,
  onClose,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <BackButton onPress={onBack} />}
      {!onBack && !onClose && <BrandMark size={32} />}
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {children}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
  caption: { marginTop: -2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -2 },
});
