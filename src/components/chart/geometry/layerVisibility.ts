/** The layers that the legend toggles. */
export const OPTIONAL_LAYERS = ['tenkan', 'kijun', 'laggingSpan', 'cloud', 'crosses'] as const;
export type OptionalLayer = (typeof OPTIONAL_LAYERS)[number];

export type LayerVisibility = Record<OptionalLayer, boolean>;

export const ALL_LAYERS_VISIBLE: LayerVisibility = {
  tenkan: true,
  kijun: true,
  laggingSpan: true,
  cloud: true,
  crosses: true,
};
