import { spacing } from '../../theme/layout';
import { widgetMetrics } from '../widgetMetrics';

export const VERTICAL_PADDING = spacing.md;
export const DETAIL_HEIGHT = 17;
export const ROW_HEIGHT = 34;

/** The height of the title, the headline and the timestamp together. */
const SUMMARY_BASE_HEIGHT = 62;
const MIN_ROW_WIDTH = 130;

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetLayout {
  summaryWidth: number;
  maxDetailCount: number;
  rowWidth: number;
  /** Zero when the widget is too narrow for rows beside the summary. */
  maxRowCount: number;
}

/** Android widgets are resizable, and clip what does not fit: this decides what is drawn. */
export function calculateLayout({ width, height }: WidgetSize): WidgetLayout {
  const { padding, summaryWidth, columnGap } = widgetMetrics;
  const contentWidth = width - 2 * padding;
  const contentHeight = Math.max(SUMMARY_BASE_HEIGHT, height - 2 * VERTICAL_PADDING);
  const rowWidth = contentWidth - summaryWidth - columnGap;
  const hasRows = rowWidth >= MIN_ROW_WIDTH;
  return {
    summaryWidth: hasRows ? summaryWidth : contentWidth,
    maxDetailCount: Math.floor((contentHeight - SUMMARY_BASE_HEIGHT) / DETAIL_HEIGHT),
    rowWidth,
    maxRowCount: hasRows ? Math.floor(contentHeight / ROW_HEIGHT) : 0,
  };
}
