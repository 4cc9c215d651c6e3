import { min } from 'd3-array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { useLocale } from '../../components/LocaleProvider';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { formatExcludedNote } from '../../format/portfolio';
import { formatTimestamp } from '../../format/time';
import { spacing } from '../../theme/layout';
import type { TotalView } from './useTotals';

function Note({ icon, text }: { icon: IconGlyph; text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon glyph={icon} size={14} color="warning" />
      <Text variant="caption" color="warning" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Says when any of `totals` is stale. The screen's banner or the row gives the cause. */
export function CachedNote({ totals }: { totals: readonly TotalView[] }): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const cachedAt = min(totals, (total) => total.cachedAt);
  if (cachedAt === undefined) return null;
  const timestamp = formatTimestamp(cachedAt, now, locale);
  return <Note icon={History} text={`Uses cached prices, as of ${timestamp}.`} />;
}

export function ExcludedNote({ total }: { total: TotalView }): ReactNode {
  if (total.excludedCount === 0 || total.isLoading) return null;
  return <Note icon={CircleAlert} text={formatExcludedNote(total.excludedCount)} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
