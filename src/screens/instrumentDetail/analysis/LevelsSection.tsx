import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListSection } from '../../../components/list/ListSection';
import { useLocale } from '../../../components/LocaleProvider';
import { Text } from '../../../components/Text';
import { WrappingRow } from '../../../components/WrappingRow';
import type { AnalysisResult } from '../../../engine/analysis/analyzeCandles';
import { formatLevels, type Level } from '../../../format/levels';
import { usePrice } from '../../../state/hooks/usePrice';
import { spacing } from '../../../theme/layout';
import { useAlertTargets } from '../useAlertTargets';

interface LevelRowProps {
  level: Level;
  hasAlert: boolean;
  onCreateAlert: (price: number) => void;
}

function LevelRow({ level, hasAlert, onCreateAlert }: LevelRowProps): ReactNode {
  const { name, price, priceText, distanceText } = level;
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={`${name} at ${priceText}, ${distanceText} from the price`}
        style={styles.texts}
      >
        <WrappingRow>
          <Text variant="bodyStrong">{name}</Text>
          <View style={styles.figures}>
            <Text variant="number">{priceText}</Text>
            <Text variant="numberCaption" color="textMuted" align="right" style={styles.distance}>
              {distanceText}
            </Text>
          </View>
        </WrappingRow>
      </View>
      <IconButton
        icon={hasAlert ? BellRing : BellPlus}
        isFilled={hasAlert}
        label={hasAlert ? `${name} has an alert` : `Alert me at ${name}`}
        variant="plain"
        color="accent"
        onPress={() => onCreateAlert(price)}
      />
    </View>
  );
}

interface LevelsSectionProps extends Pick<LevelRowProps, 'onCreateAlert'> {
  instrumentId: string;
  /** The current analysis, in a replay too: an alert at an earlier bar's level would be of no use. */
  analysis: AnalysisResult;
  title: string;
}

export const LevelsSection = memo(function LevelsSection({
  instrumentId,
  analysis,
  title,
  onCreateAlert,
}: LevelsSectionProps): ReactNode {
  const locale = useLocale();
  const priceView = usePrice(instrumentId);
  const alertTargets = useAlertTargets(instrumentId);
  return (
    <ListSection title={title}>
      {formatLevels(analysis, priceView, locale).map((level) => (
        <LevelRow
          key={level.name}
          level={level}
          hasAlert={alertTargets.includes(level.price)}
          onCreateAlert={onCreateAlert}
        />
      ))}
    </ListSection>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // Fits "−10.00%", so the prices of the three rows line up.
  distance: { minWidth: 51 },
});
