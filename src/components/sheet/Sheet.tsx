import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, spacing } from '../../theme/layout';
import { durationMs } from '../../theme/motion';
import { Text } from '../Text';
import { useAndroidBack } from '../useAndroidBack';
import { useAnnouncement } from '../useAnnouncement';
import { useIsTablet } from '../useIsTablet';
import { CLOSED_INDEX, SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

const MAX_HEIGHT_RATIO = 0.85;

export interface SheetContent {
  title?: string;
  content: ReactNode;
}

interface SheetProps extends SheetContent {
  /** The sheet opens when it mounts, and slides out when this becomes false. */
  isOpen: boolean;
  onRequestClose: () => void;
  /** Called after `isOpen` became false, once the sheet can be unmounted. */
  onClosed: () => void;
}

export function Sheet({ title, content, isOpen, onRequestClose, onClosed }: SheetProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const bottomInset = isTablet ? insets.bottom + spacing.xxl : 0;
  const sheetRef = useRef<BottomSheet>(null);
  const hasAppearedRef = useRef(false);

  useAnnouncement(title);
  useAndroidBack(isOpen, onRequestClose);

  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.forceClose();
    // The library ignores `forceClose` before its first layout, and omits `onClose` when the
    // content resizes while closing, so a timer ends the closing state.
    const timer = setTimeout(onClosed, hasAppearedRef.current ? durationMs.long : 0);
    return () => clearTimeout(timer);
  }, [isOpen, onClosed]);

  const handleAnimationStart = useCallback(
    (_fromIndex: number, toIndex: number) => {
      hasAppearedRef.current = true;
      if (toIndex === CLOSED_INDEX) onRequestClose();
    },
    [onRequestClose],
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={onRequestClose} />,
    [onRequestClose],
  );

  return (
    <View
      aria-hidden={!isOpen}
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // By default the container is one "slider" element, which hides its children.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose
        maxDynamicContentSize={(height - bottomInset) * MAX_HEIGHT_RATIO}
        detached={isTablet}
        bottomInset={bottomInset}
        onAnimate={handleAnimationStart}
        // `onAnimate` omits a drag that closes the sheet before it has finished opening.
        onClose={onRequestClose}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_COLUMN_WIDTH) / 2) }}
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
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
