import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../components/useIsTablet';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { EventList } from './EventList';
import { buildAlertItems, buildSignalItems } from './listItems';
import { useNewEventIds } from './useNewEventIds';

/** On a phone the signals follow the alerts, and this limit keeps them within a short scroll. */
const COLLAPSED_ALERT_COUNT = 12;

/** Alerts and signals: one list on a phone, and two side by side on a tablet. */
export function EventSections(): ReactNode {
  const isTablet = useIsTablet();
  const alerts = useUserData((data) => data.alerts);
  const signals = useUserData((data) => data.signals);
  const newEventIds = useNewEventIds();
  const [isExpanded, setIsExpanded] = useState(false);

  const isCollapsed = !isTablet && !isExpanded && signals.length > 0;
  const alertItems = useMemo(
    () => buildAlertItems(alerts, newEventIds, isCollapsed ? COLLAPSED_ALERT_COUNT : Infinity),
    [alerts, newEventIds, isCollapsed],
  );
  const signalItems = useMemo(() => buildSignalItems(signals, newEventIds), [signals, newEventIds]);
  const showAllAlerts = (): void => setIsExpanded(true);

  if (!isTablet) {
    return <EventList items={[...alertItems, ...signalItems]} onShowAll={showAllAlerts} />;
  }
  return (
    <View style={styles.columns}>
      <View style={styles.alertColumn}>
        <EventList items={alertItems} onShowAll={showAllAlerts} />
      </View>
      <View style={styles.signalColumn}>
        <EventList items={signalItems} onShowAll={showAllAlerts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  alertColumn: { flex: 1 },
  // The two lists share one gutter instead of adding up their padding.
  signalColumn: { flex: 1, marginLeft: -spacing.lg },
});
