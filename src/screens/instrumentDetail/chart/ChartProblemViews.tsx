import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { memo, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useLocale } from '../../../components/LocaleProvider';
import { StatusView } from '../../../components/StatusView';
import type { LabelledAction } from '../../../components/TextButton';
import { useNow } from '../../../components/useNow';
import type { Instrument } from '../../../engine/instrument';
import { formatTimestamp } from '../../../format/time';
import type { MarketErrorKind } from '../../../market/MarketError';
import type { StackNavigation } from '../../../navigation/routes';
import { useSetting } from '../../../state/hooks/useUserData';
import { useManualRefresh } from '../../common/useManualRefresh';
import { useSourcePicker } from '../header/useSourcePicker';
import { describeChartProblem, type ChartProblem, type ChartRemedy } from './chartProblem';

const PROBLEM_ICONS = { key_needed: KeyRound, not_trading: Ban, failed: CloudOff };

interface ChartProblemProps {
  instrument: Instrument;
  errorKind: MarketErrorKind;
}

interface RemedyAction extends LabelledAction {
  /** For a banner, where the message needs the width. */
  shortLabel?: string;
}

function useChartProblem({
  instrument,
  errorKind,
}: ChartProblemProps): ChartProblem & { actions: RemedyAction[] } {
  const navigation = useNavigation<StackNavigation>();
  const openSourcePicker = useSourcePicker(instrument);
  const { isRefreshing, startRefresh } = useManualRefresh();
  const problem = describeChartProblem(instrument, errorKind, useSetting('fallbackEnabled'));
  const actions: Record<ChartRemedy, RemedyAction> = {
    retry: { label: isRefreshing ? 'Retrying…' : 'Retry', onPress: startRefresh },
    chooseSource: {
      label: 'Choose another source',
      shortLabel: 'Change source',
      onPress: openSourcePicker,
    },
    enterKey: { label: 'Enter key', onPress: () => navigation.navigate('StockKey') },
  };
  return { ...problem, actions: problem.remedies.map((remedy) => actions[remedy]) };
}

/** Replaces a chart that has no cached candles. */
export function ChartErrorView(props: ChartProblemProps): ReactNode {
  const { kind, title, message, actions } = useChartProblem(props);
  return (
    <StatusView icon={PROBLEM_ICONS[kind]} tone="neutral" title={title} message={message}>
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={index}
          label={label}
          onPress={onPress}
          variant={index === 0 ? 'primary' : 'link'}
        />
      ))}
    </StatusView>
  );
}

/** Accompanies a chart that shows the candles cached at `fetchedAt`. */
export const CachedChartBanner = memo(function CachedChartBanner({
  fetchedAt,
  ...props
}: ChartProblemProps & { fetchedAt: number }): ReactNode {
  const {
    kind,
    message,
    actions: [action],
  } = useChartProblem(props);
  const timestamp = formatTimestamp(fetchedAt, useNow(), useLocale());
  return (
    <Banner
      icon={PROBLEM_ICONS[kind]}
      title={`Cached, as of ${timestamp}`}
      message={message}
      action={action && { label: action.shortLabel ?? action.label, onPress: action.onPress }}
    />
  );
});
