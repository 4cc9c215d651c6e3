import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { Sheet, type SheetContent } from './Sheet';

interface SheetRequest extends SheetContent {
  /** Called once, when the sheet starts to close for any reason. */
  onClose?: () => void;
}

interface SheetControls {
  /**
   * Replaces any open sheet. `content` renders at the app's root and keeps the props that it was
   * opened with, so it reads live data from the stores itself.
   */
  openSheet: (request: SheetRequest) => void;
  closeSheet: () => void;
}

interface MountedSheet extends SheetContent {
  id: number;
  isOpen: boolean;
}

const SheetContext = createContext<SheetControls | null>(null);

/** Hosts the app's one bottom sheet, above the navigator. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<MountedSheet | null>(null);
  const closeListenerRef = useRef<SheetRequest['onClose']>(undefined);

  const controls = useMemo((): SheetControls => {
    function replaceCloseListener(listener: SheetRequest['onClose']): void {
      closeListenerRef.current?.();
      closeListenerRef.current = listener;
    }
    return {
      openSheet: ({ title, content, onClose }) => {
        Keyboard.dismiss();
        replaceCloseListener(onClose);
        setSheet((previous) => ({ id: (previous?.id ?? 0) + 1, title, content, isOpen: true }));
      },
      closeSheet: () => {
        replaceCloseListener(undefined);
        setSheet((current) => current && { ...current, isOpen: false });
      },
    };
  }, []);

  function removeSheet(): void {
    controls.closeSheet();
    setSheet(null);
  }

  return (
    <SheetContext value={controls}>
      <View aria-hidden={sheet?.isOpen ?? false} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {sheet && (
        <Sheet
          key={sheet.id}
          title={sheet.title}
          content={sheet.content}
          isOpen={sheet.isOpen}
          onRequestClose={controls.closeSheet}
          onClosed={removeSheet}
        />
      )}
    </SheetContext>
  );
}

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('useSheet requires a SheetProvider ancestor');
  return controls;
}
