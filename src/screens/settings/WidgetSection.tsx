import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '../../components/list/ListSection';
import { SwitchRow } from '../../components/list/SwitchRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ASSET_FILTERS } from '../../engine/instrument';
import { ASSET_FILTER_LABELS } from '../../format/labels';
import { useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { IconTile } from '../common/IconTile';
import { useSettingsUpdater } from '../common/useSettingsUpdater';

const FILTER_SEGMENTS = ASSET_FILTERS.map((value) => ({
  value,
  label: ASSET_FILTER_LABELS[value],
}));

export function WidgetSection(): ReactNode {
  const { showsAmountsByDefault } = useStores().services.widgetPublisher;
  const widgetFilter = useSetting('widgetFilter');
  const showsAmounts = useSetting('widgetShowAmounts') ?? showsAmountsByDefault;
  const saveSettings = useSettingsUpdater();

  function setShowsAmounts(isOn: boolean): void {
    // Where on is the default it is saved as null, so a backup cannot turn it on for Android.
    saveSettings({ widgetShowAmounts: isOn && showsAmountsByDefault ? null : isOn });
  }

  return (
    <ListSection
      title="Widget"
      footnote={
        showsAmountsByDefault
          ? 'Lock Screen widgets always show percentages only.'
          : 'Amounts are off by default, because other apps on Android can read a widget’s image.'
      }
    >
      <View style={styles.filter}>
        <SegmentedControl
          segments={FILTER_SEGMENTS}
          value={widgetFilter}
          onChange={(filter) => saveSettings({ widgetFilter: filter })}
        />
      </View>
      <SwitchRow
        leading={<IconTile icon={Eye} />}
        title="Show amounts"
        subtitle="Portfolio value on the Home Screen"
        isOn={showsAmounts}
        onChange={setShowsAmounts}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  filter: { padding: spacing.md },
});
