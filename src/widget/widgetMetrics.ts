import { spacing } from '../theme/layout';
import { typography } from '../theme/typography';

/** Sizes that the widgets of both platforms share, in points or dp. */
export const widgetMetrics = {
  padding: spacing.lg,
  columnGap: spacing.md,
  logoGap: spacing.sm,
  textGap: spacing.xs,
  markSize: 16,
  logoSize: 20,
  /** The width of the summary when rows are drawn beside it. */
  summaryWidth: 124,
  fontSize: {
    headline: typography.numberTitle.fontSize,
    heading: typography.bodyStrong.fontSize,
    caption: typography.numberCaption.fontSize,
    micro: typography.micro.fontSize,
  },
};

export type WidgetMetrics = typeof widgetMetrics;
export type WidgetFontSize = keyof WidgetMetrics['fontSize'];
