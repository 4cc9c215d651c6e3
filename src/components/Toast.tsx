import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  LogBox,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { playHaptic } from '../theme/haptics';
import { radius, shadow, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type LabelledAction } from './TextButton';

// The library renders React Native's deprecated SafeAreaView, and has no option to replace it.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

const BRIEF_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;
/** Clears the tab bar and a form's footer button. */
const BOTTOM_OFFSET = 68;
const MAX_WIDTH = 480;

interface ToastRequest {
  message: string;
  isError?: boolean;
  /** Pressing one also hides the toast. */
  actions?: readonly LabelledAction[];
}

type ShowToast = (request: ToastRequest) => void;

const ToastContext = createContext<ShowToast | null>(null);

function useToastWidth(): number {
  return Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * spacing.lg);
}

function ToastCard({
  message,
  isError,
  actions = [],
  onHide,
}: ToastRequest & { onHide: () => void }): ReactNode {
  const { colors } = useTheme();
  const maxWidth = useToastWidth();
  return (
    <View
      style={[
        styles.card,
        { maxWidth, backgroundColor: colors.surfaceSelected, borderColor: colors.border },
      ]}
    >
      <Icon glyph={isError ? CircleAlert : CircleCheck} color={isError ? 'loss' : 'accent'} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {actions.map(({ label, onPress }) => (
        <TextButton
          key={label}
          label={label}
          onPress={() => {
            onHide();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

/**
 * Each toast has its own container. The library updates a container from stale state, so the
 * removal of one toast could also remove a toast that was added in the same frame.
 */
function SingleToast({ request }: { request: ToastRequest }): ReactNode {
  const insets = useSafeAreaInsets();
  const containerRef = useRef<ToastContainer>(null);

  useEffect(() => {
    containerRef.current?.show(request.message);
  }, [request]);

  return (
    <ToastContainer
      ref={containerRef}
      duration={request.isError || request.actions ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS}
      offsetBottom={BOTTOM_OFFSET + insets.bottom}
      // On iOS the library's swipe starts at any movement and cancels a press on an action.
      swipeEnabled={false}
      renderToast={(toast) => <ToastCard {...request} onHide={() => toast.onHide()} />}
    />
  );
}

/** A centred column above the keyboard. The library avoids the keyboard on iOS only. */
function ToastOverlay({ children }: PropsWithChildren): ReactNode {
  // The library reads the window's width once, at import, and limits it to this width.
  const width = useToastWidth();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={[styles.column, { width }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Shows one toast at a time, above screens and sheets. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [latestToast, setLatestToast] = useState<{ id: number; request: ToastRequest }>();

  const showToast = useCallback<ShowToast>((request) => {
    if (request.isError) playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(request.message);
    setLatestToast((previous) => ({ id: (previous?.id ?? 0) + 1, request }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastOverlay>
        {latestToast && <SingleToast key={latestToast.id} request={latestToast.request} />}
      </ToastOverlay>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // The library's own keyboard avoidance measures from the top of this column. At half height it
  // finds no overlap, so iOS does not raise a toast twice.
  column: { height: '50%', pointerEvents: 'box-none' },
  card: {
    width: '100%',
    minHeight: 52,
    marginVertical: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    boxShadow: shadow.modal,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
