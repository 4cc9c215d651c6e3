import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { UserData } from '../../engine/userData';
import { MISSING_VALUE } from '../../format/numbers';
import { spacing } from '../../theme/layout';
import { BACKUP_CONTENTS } from './backupContents';

interface RestoreComparisonProps {
  /** Null when the stored document failed to load. */
  currentData: UserData | null;
  backupData: UserData;
}

/** A table of the record counts on this device and in the backup. */
export function RestoreComparison({ currentData, backupData }: RestoreComparisonProps): ReactNode {
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        {['Now', 'Backup'].map((heading) => (
          <Text
            key={heading}
            variant="overline"
            color="textMuted"
            align="right"
            style={styles.count}
          >
            {heading}
          </Text>
        ))}
      </View>
      {BACKUP_CONTENTS.map(({ collection, label }) => {
        const currentCount = currentData?.[collection].length;
        const backupCount = backupData[collection].length;
        return (
          <View
            key={collection}
            accessible
            aria-label={`${label}: ${currentCount ?? 'unknown'} now, ${backupCount} in the backup`}
            style={styles.row}
          >
            <Text variant="bodyStrong" style={styles.label}>
              {label}
            </Text>
            <Text variant="numberHeading" color="textMuted" align="right" style={styles.count}>
              {currentCount ?? MISSING_VALUE}
            </Text>
            <Text variant="numberHeading" align="right" style={styles.count}>
              {backupCount}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { width: '26%' },
});
