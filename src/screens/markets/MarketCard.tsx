import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { FavouriteButton } from '../../components/FavouriteButton';
import { useLocale } from '../../components/LocaleProvider';
import { PressableScale } from '../../components/PressableScale';
import { SwipeRow } from '../../components/SwipeRow';
import type { Instrument } from '../../engine/instrument';
import { SPARKLINE_TIMEFRAME } from '../../engine/sparkline';
import { formatSourceTag } from '../../format/labels';
import { usePrice } from '../../state/hooks/usePrice';
import { useSeries, useSeriesDemand, type SeriesView } from '../../state/hooks/useSeries';
import { useSetting } from '../../state/hooks/useUserData';
import { radius } from '../../theme/layout';
import { describePrice } from '../common/describePrice';
import { formatCardLine } from './cardText';
import { MarketCardBody } from './MarketCardBody';
import { useInstrumentActions, type InstrumentActions } from './useInstrumentActions';

/** The list mounts only the cards in or near its viewport, so their series load first. */
function useVisibleSeries(instrumentId: string): SeriesView {
  const scoreTimeframe = useSetting('scoreTimeframe');
  useSeriesDemand(
    useMemo(
      () => ({
        instrumentIds: [instrumentId],
        timeframes: [...new Set([scoreTimeframe, SPARKLINE_TIMEFRAME])],
        priority: 'visible',
      }),
      [instrumentId, scoreTimeframe],
    ),
  );
  return useSeries(instrumentId, scoreTimeframe);
}

interface CardButtonProps {
  instrument: Instrument;
  actions: InstrumentActions;
}

/** The part of a card that subscribes to market data. */
function CardButton({ instrument, actions }: CardButtonProps): ReactNode {
  const locale = useLocale();
  const priceView = usePrice(instrument.id);
  const seriesView = useVisibleSeries(instrument.id);
  const score = seriesView.analysis?.score ?? null;
  const sourceTag = formatSourceTag(instrument.primarySource, priceView.source);
  const summaryLine = formatCardLine(instrument, priceView, seriesView);
  const labelPhrases = [
    instrument.displaySymbol,
    describePrice(priceView, locale),
    score !== null && `score ${score}`,
    summaryLine,
    sourceTag,
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'favourite') actions.toggleFavourite();
    if (nativeEvent.actionName === 'delete') actions.requestDeletion();
  }

  return (
    <PressableScale
      aria-label={labelPhrases.filter(Boolean).join(', ')}
      accessibilityActions={[
        { name: 'favourite', label: actions.favouriteLabel },
        { name: 'delete', label: 'Delete' },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={actions.openDetail}
      onLongPress={actions.openMenu}
    >
      <MarketCardBody
        instrument={instrument}
        priceView={priceView}
        sourceTag={sourceTag}
        score={score}
        summaryLine={summaryLine}
      />
    </PressableScale>
  );
}

export const MarketCard = memo(function MarketCard({
  instrument,
}: {
  instrument: Instrument;
}): ReactNode {
  const actions = useInstrumentActions(instrument);
  return (
    <SwipeRow
      itemId={instrument.id}
      borderRadius={radius.card}
      leadingAction={{
        label: instrument.isFavourite ? 'Unfavourite' : 'Favourite',
        icon: instrument.isFavourite ? StarOff : Star,
        tone: 'warning',
        onTrigger: actions.toggleFavourite,
      }}
      trailingAction={{
        label: 'Delete',
        icon: Trash2,
        tone: 'loss',
        onTrigger: actions.requestDeletion,
      }}
    >
      <CardButton instrument={instrument} actions={actions} />
      <View style={styles.favourite}>
        <FavouriteButton
          symbol={instrument.displaySymbol}
          isFavourite={instrument.isFavourite}
          onChange={actions.toggleFavourite}
          variant="plain"
        />
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  // A sibling of the card's button, because a screen reader cannot focus a nested one.
  favourite: { position: 'absolute', right: 2, bottom: 2 },
});
