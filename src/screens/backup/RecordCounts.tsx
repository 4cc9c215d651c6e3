import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useUserData } from '../../state/hooks/useUserData';
import { radius, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { BACKUP_CONTENTS } from '../common/backupContents';

function RecordCount({ collection, label }: (typeof BACKUP_CONTENTS)[number]): ReactNode {
  const recordCount = useUserData((data) => data[collection].length);
  return (
    <View accessible aria-label={`${label}: ${recordCount}`} style={styles.count}>
      <Text variant="numberTitle">{recordCount}</Text>
      <Text variant="micro" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** The number of records that a backup exported now would hold. */
export function RecordCounts(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.counts, { backgroundColor: colors.surfaceElevated }]}>
      {BACKUP_CONTENTS.map((content) => (
        <RecordCount key={content.collection} {...content} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  count: { flexGrow: 1, alignItems: 'center' },
});
