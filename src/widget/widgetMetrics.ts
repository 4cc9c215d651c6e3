import { spacing } from '../theme/layout';
import { typography } from '../theme/typography';

/** The sizes of the widgets on both platforms, in points or dp. */
export const widgetMetrics = {
  padding: spacing.lg,
  circularPadding: spacing.sm,
  columnGap: spacing.md,
  rowGap: spacing.sm,
  lineGap: spacing.xs / 2,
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
