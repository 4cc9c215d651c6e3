import {
  createContext,
  use,
  useCallback,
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
   * Replaces any open sheet. `content` renders outside the navigation container, and keeps the
   * props that it was opened with, so it reads live data from the stores itself.
   */
  openSheet: (request: SheetRequest) => void;
  closeSheet: () => void;
}

interface MountedSheet extends SheetContent {
  id: number;
  isOpen: boolean;
  /** Closes this sheet, and does nothing once another has replaced it. */
  requestClose: () => void;
}

const SheetContext = createContext<SheetControls | null>(null);

/** Hosts the app's one bottom sheet, above the navigator. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<MountedSheet | null>(null);
  const latestIdRef = useRef(0);
  const closeListenerRef = useRef<SheetRequest['onClose']>(undefined);

  const controls = useMemo((): SheetControls => {
    function replaceCloseListener(listener: SheetRequest['onClose']): void {
      closeListenerRef.current?.();
      closeListenerRef.current = listener;
    }

    function closeSheet(): void {
      replaceCloseListener(undefined);
      setSheet((current) => current && { ...current, isOpen: false });
    }

    function openSheet({ title, content, onClose }: SheetRequest): void {
      const id = ++latestIdRef.current;
      const requestClose = (): void => {
        if (id === latestIdRef.current) closeSheet();
      };
      Keyboard.dismiss();
      replaceCloseListener(onClose);
      setSheet({ id, title, content, isOpen: true, requestClose });
    }

    return { openSheet, closeSheet };
  }, []);

  const removeClosedSheet = useCallback(() => {
    setSheet((current) => (current?.isOpen ? current : null));
  }, []);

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
          onRequestClose={sheet.requestClose}
          onClosed={removeClosedSheet}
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
