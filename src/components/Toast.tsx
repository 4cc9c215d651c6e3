import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { playHaptic } from '../theme/haptics';
import { radius, shadow, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type LabelledAction } from './TextButton';

const BRIEF_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;
/** Clears the tab bar and a form's footer button. */
const BOTTOM_OFFSET = 68;

interface ToastRequest {
  message: string;
  isError?: boolean;
  /** Pressing one also hides the toast. */
  actions?: readonly LabelledAction[];
}

type ShowToast = (request: ToastRequest) => void;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({
  message,
  isError,
  actions = [],
  onHide,
}: ToastRequest & { onHide: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.toast,
        { backgroundColor: colors.surfaceSelected, borderColor: colors.border },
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

/** Shows one toast at a time, above screens and sheets. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const containerRef = useRef<ToastContainer>(null);

  const showToast = useCallback<ShowToast>((request) => {
    if (request.isError) playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(request.message);
    containerRef.current?.hideAll();
    containerRef.current?.show(request.message, {
      duration: request.isError || request.actions ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS,
      data: request,
    });
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastContainer
        ref={containerRef}
        offsetBottom={BOTTOM_OFFSET + insets.bottom}
        // On iOS the library's swipe starts at any movement and cancels a press on an action.
        swipeEnabled={false}
        renderToast={(toast) => (
          <Toast {...(toast.data as ToastRequest)} onHide={() => toast.onHide()} />
        )}
      />
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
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
