import type { Crosshair } from '../../components/chart/geometry/crosshair';
import {
  ALL_LAYERS_VISIBLE,
  type LayerVisibility,
  type OptionalLayer,
} from '../../components/chart/geometry/layerVisibility';
import {
  DEFAULT_ANCHOR,
  type AnchorUpdate,
  type ViewportAnchor,
} from '../../components/chart/geometry/viewport';
import type { Timeframe } from '../../engine/timeframe';

/** What the user has chosen on the screen. It lives above the layouts, so rotation keeps it. */
export interface DetailState {
  timeframe: Timeframe;
  /** On the chart of `timeframe`. The other charts mark its time. */
  crosshair: Crosshair | null;
  anchors: Record<Timeframe, ViewportAnchor>;
  layers: LayerVisibility;
  isFullScreen: boolean;
}

export type DetailAction =
  | { type: 'selectChart'; timeframe: Timeframe; crosshairTime?: number }
  | { type: 'moveCrosshair'; timeframe: Timeframe; crosshair: Crosshair }
  | { type: 'updateAnchor'; timeframe: Timeframe; update: AnchorUpdate }
  | { type: 'toggleLayer'; layer: OptionalLayer }
  | { type: 'toggleFullScreen' };

function setAnchor(state: DetailState, timeframe: Timeframe, anchor: ViewportAnchor): DetailState {
  const { barCount, centerTime } = state.anchors[timeframe];
  if (anchor.barCount === barCount && anchor.centerTime === centerTime) return state;
  return { ...state, anchors: { ...state.anchors, [timeframe]: anchor } };
}

function selectChart(
  state: DetailState,
  timeframe: Timeframe,
  crosshairTime?: number,
): DetailState {
  if (crosshairTime === undefined) return { ...state, timeframe, crosshair: null };
  const anchor = { ...state.anchors[timeframe], centerTime: crosshairTime };
  return {
    ...setAnchor(state, timeframe, anchor),
    timeframe,
    crosshair: { time: crosshairTime, price: null },
  };
}

export function createDetailState(timeframe: Timeframe, crosshairTime?: number): DetailState {
  const state = {
    timeframe,
    crosshair: null,
    anchors: {
      '5m': DEFAULT_ANCHOR,
      '1h': DEFAULT_ANCHOR,
      '4h': DEFAULT_ANCHOR,
      '1d': DEFAULT_ANCHOR,
    },
    layers: ALL_LAYERS_VISIBLE,
    isFullScreen: false,
  };
  return selectChart(state, timeframe, crosshairTime);
}

export function reduceDetailState(state: DetailState, action: DetailAction): DetailState {
  switch (action.type) {
    case 'selectChart':
      return selectChart(state, action.timeframe, action.crosshairTime);
    case 'moveCrosshair':
      return { ...state, timeframe: action.timeframe, crosshair: action.crosshair };
    case 'updateAnchor':
      return setAnchor(state, action.timeframe, action.update(state.anchors[action.timeframe]));
    case 'toggleLayer':
      return { ...state, layers: { ...state.layers, [action.layer]: !state.layers[action.layer] } };
    case 'toggleFullScreen':
      return { ...state, isFullScreen: !state.isFullScreen };
  }
}
