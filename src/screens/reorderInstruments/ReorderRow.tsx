import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AssetLogo } from '../../components/Logo';
import { PressableScale } from '../../components/PressableScale';
import { SymbolText } from '../../components/SymbolText';
import { Text } from '../../components/Text';
import type { Instrument } from '../../engine/instrument';
import { radius, spacing } from '../../theme/layout';
import { useMenuSheet } from '../common/useMenuSheet';
import { ROW_HEIGHT } from './dragGeometry';
import type { DragList } from './useDragList';
import { useRowDrag } from './useRowDrag';

interface ReorderRowProps {
  instrument: Instrument;
  index: number;
  rowCount: number;
  dragList: DragList;
  onMove: (targetIndex: number) => void;
}

/** A row moves by its handle, by the menu that a tap opens, or by an accessibility action. */
export function ReorderRow({
  instrument,
  index,
  rowCount,
  dragList,
  onMove,
}: ReorderRowProps): ReactNode {
  const openMenuSheet = useMenuSheet();
  const { handleGesture, positionStyle } = useRowDrag(instrument.id, dragList, onMove);
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    { label: 'Move up', icon: ArrowUp, targetIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, targetIndex: index + 1 },
    { label: 'Move to bottom', icon: ArrowDownToLine, targetIndex: rowCount - 1 },
  ]
    .filter(
      ({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < rowCount,
    )
    .map((move) => ({ ...move, onPress: () => onMove(move.targetIndex) }));

  return (
    <Animated.View style={[styles.row, positionStyle]}>
      <Card isPadded={false} style={styles.card}>
        <PressableScale
          aria-label={`Move ${instrument.displaySymbol}, ${index + 1} of ${rowCount}`}
          accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moves.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          disabled={moves.length === 0}
          onPress={() => openMenuSheet(instrument.displaySymbol, moves)}
          style={styles.button}
        >
          <Text variant="numberCaption" color="textMuted" align="center" style={styles.number}>
            {index + 1}
          </Text>
          <AssetLogo asset={instrument} size={30} />
          <View style={styles.symbol}>
            <SymbolText instrument={instrument} />
          </View>
        </PressableScale>
        <GestureDetector gesture={handleGesture}>
          <View aria-hidden testID={`handle-${instrument.id}`} style={styles.handle}>
            <Icon glyph={GripVertical} color="textMuted" />
          </View>
        </GestureDetector>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: ROW_HEIGHT,
    paddingBottom: 6,
  },
  card: { flex: 1, flexDirection: 'row', borderRadius: radius.control },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.sm },
  number: { minWidth: spacing.xl },
  symbol: { flex: 1 },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
