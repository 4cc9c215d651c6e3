import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, radius, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { useAndroidBack } from '../useAndroidBack';
import { useIsTablet } from '../useIsTablet';

const MAX_HEIGHT_RATIO = 0.85;

export interface SheetContent {
  title?: string;
  content: ReactNode;
}

interface SheetProps extends SheetContent {
  /** The sheet opens when it mounts, and slides out when this becomes false. */
  isOpen: boolean;
  onRequestClose: () => void;
  onClosed: () => void;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint=""
    />
  );
}

export function Sheet({ title, content, isOpen, onRequestClose, onClosed }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const sheetRef = useRef<BottomSheet>(null);

  useAndroidBack(isOpen, onRequestClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
        detached={isTablet}
        bottomInset={isTablet ? insets.bottom + spacing.xxl : 0}
        onClose={onClosed}
        backdropComponent={Backdrop}
        style={{ marginHorizontal: Math.max(0, (width - MAX_COLUMN_WIDTH) / 2) }}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.controlOutline }]}
      >
        <BottomSheetScrollView>
          <View
            style={[styles.content, { paddingBottom: spacing.lg + (isTablet ? 0 : insets.bottom) }]}
          >
            {title !== undefined && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  background: { borderRadius: radius.card },
  handle: { width: 36, height: 4, opacity: 0.5 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
