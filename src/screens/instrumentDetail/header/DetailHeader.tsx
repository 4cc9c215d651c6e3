import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '../../../components/FavouriteButton';
import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../components/LocaleProvider';
import { BackButton } from '../../../components/ScreenHeader';
import type { Instrument } from '../../../engine/instrument';
import { TIMEFRAME_LABELS } from '../../../format/labels';
import { formatPrice } from '../../../format/numbers';
import { formatCandleTime } from '../../../format/time';
import { setFavourite } from '../../../state/actions/instrumentActions';
import { usePrice } from '../../../state/hooks/usePrice';
import { useStores } from '../../../state/StoresProvider';
import { spacing } from '../../../theme/layout';
import { useActionRunner } from '../../common/useActionRunner';
import type { Detail } from '../useDetail';
import { useIsWideWindow } from '../useIsWideWindow';
import { InstrumentTitle } from './InstrumentTitle';
import { KeyFigures } from './KeyFigures';

const FavouriteToggle = memo(function FavouriteToggle({
  instrument,
}: {
  instrument: Instrument;
}): ReactNode {
  const stores = useStores();
  const runAction = useActionRunner();
  return (
    <FavouriteButton
      symbol={instrument.displaySymbol}
      isFavourite={instrument.isFavourite}
      onChange={(isFavourite) => runAction(() => setFavourite(stores, instrument.id, isFavourite))}
      variant="muted"
    />
  );
});

interface DetailHeaderProps extends PropsWithChildren {
  detail: Detail;
  /** True once the price has scrolled out of view. The caption then repeats it. */
  isPriceHidden?: boolean;
}

function useCaption(
  { instrument, timeframe, selectedCandle }: Detail,
  isPriceHidden: boolean,
): string | undefined {
  const locale = useLocale();
  const { price, tickSize } = usePrice(instrument.id);
  const timeframeLabel = TIMEFRAME_LABELS[timeframe];
  if (selectedCandle) {
    const { data, index, openTime } = selectedCandle;
    // Says why the readout has no indicator values.
    const suffix = index === data.closedCandles.length ? 'forming' : timeframeLabel;
    return `${formatCandleTime(openTime, timeframe, locale)} · ${suffix}`;
  }
  return isPriceHidden && price !== null
    ? `${formatPrice(price, locale, tickSize)} · ${timeframeLabel}`
    : undefined;
}

/** In a wide window it includes the figures. Children come between those and the buttons. */
export function DetailHeader({
  detail,
  isPriceHidden = false,
  children,
}: DetailHeaderProps): ReactNode {
  const { instrument, timeframe, crosshair, isFullScreen, actions, createAlert } = detail;
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const caption = useCaption(detail, isPriceHidden);
  const crosshairPrice = crosshair && detail.selectedCandle ? crosshair.price : null;
  return (
    <View style={styles.header}>
      <BackButton onPress={isFullScreen ? actions.toggleFullScreen : () => navigation.goBack()} />
      <View style={[styles.title, isWide && styles.titleBesideFigures]}>
        <InstrumentTitle instrument={instrument} timeframe={timeframe} caption={caption} />
      </View>
      <View style={[styles.spacer, isWide && styles.figures]}>
        {isWide && <KeyFigures detail={detail} />}
      </View>
      {children}
      <View style={styles.actions}>
        <FavouriteToggle instrument={instrument} />
        <IconButton
          icon={BellPlus}
          label="Add price alert"
          variant="primary"
          onPress={() => createAlert(crosshairPrice)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1, marginHorizontal: spacing.sm, flexDirection: 'row' },
  // Fits a candle's time, so the figures do not move with the crosshair.
  titleBesideFigures: { width: 208 },
  spacer: { flex: 1 },
  figures: { paddingVertical: spacing.xs, paddingRight: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.xs, marginRight: -2 },
});
