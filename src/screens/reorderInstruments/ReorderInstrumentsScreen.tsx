import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { moveInstrument } from '../../state/actions/instrumentActions';
import { updateSettings } from '../../state/actions/settingsActions';
import { useSetting, useUserData } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { MAX_COLUMN_WIDTH } from '../../theme/layout';
import { useActionRunner } from '../common/useActionRunner';
import { ROW_HEIGHT } from './dragGeometry';
import { ReorderRow } from './ReorderRow';
import { useDragList } from './useDragList';

export function ReorderInstrumentsScreen({
  navigation,
}: StackScreenProps<'ReorderInstruments'>): ReactNode {
  const stores = useStores();
  const runAction = useActionRunner();
  const sort = useSetting('marketSort');
  const instruments = useUserData((data) => data.instruments);
  const storedIds = useUserData((data) => data.instruments.map(({ id }) => id));
  const { dragList, scrollViewProps } = useDragList(storedIds);

  async function saveMove(instrumentId: string, targetIndex: number): Promise<void> {
    if (storedIds[targetIndex] === instrumentId) return;
    try {
      await moveInstrument(stores, instrumentId, targetIndex);
    } catch (error) {
      dragList.orderedIds.set(storedIds);
      throw error;
    }
    // Any other sort would hide the new order on Markets.
    if (sort !== 'manual') await updateSettings(stores, { marketSort: 'manual' });
  }

  return (
    <Screen maxWidth={MAX_COLUMN_WIDTH}>
      <ScreenHeader
        title="Reorder"
        caption="Drag a handle, or tap a row"
        onClose={() => navigation.goBack()}
      />
      <Animated.ScrollView {...scrollViewProps}>
        <View style={{ height: instruments.length * ROW_HEIGHT }}>
          {instruments.map((instrument, index) => (
            <ReorderRow
              key={instrument.id}
              instrument={instrument}
              index={index}
              rowCount={instruments.length}
              dragList={dragList}
              onMove={(targetIndex) => runAction(() => saveMove(instrument.id, targetIndex))}
            />
          ))}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
