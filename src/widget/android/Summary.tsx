'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { Colors } from '../../theme/colors';
import { widgetMetrics } from '../widgetMetrics';
import type { DetailLine, HomeScreenSummary } from '../widgetModel';
import { DETAIL_HEIGHT, type WidgetLayout } from './calculateLayout';
import { Header } from './Header';
import { TextLine } from './TextLine';

interface SummaryProps {
  summary: HomeScreenSummary;
  layout: WidgetLayout;
  colors: Colors;
}

function Detail({ figure, label, colors }: DetailLine & { colors: Colors }): ReactElement {
  return (
    <FlexWidget
      style={{ height: DETAIL_HEIGHT, flexDirection: 'row', flexGap: widgetMetrics.textGap }}
    >
      {figure && <TextLine {...figure} colors={colors} size="caption" font="mono" />}
      <TextLine {...label} colors={colors} size="micro" />
    </FlexWidget>
  );
}

export function Summary({ summary, layout, colors }: SummaryProps): ReactElement {
  const width = layout.summaryWidth;
  return (
    <FlexWidget style={{ width, height: 'match_parent', justifyContent: 'space-between' }}>
      <Header title={summary.title} colors={colors} />
      <FlexWidget>
        <TextLine
          {...summary.headline}
          colors={colors}
          size="headline"
          font="mono"
          maxWidth={width}
        />
        {summary.details.slice(0, layout.maxDetailCount).map((detail) => (
          <Detail key={detail.label.text} {...detail} colors={colors} />
        ))}
      </FlexWidget>
      <TextLine text={summary.timestamp} color="textMuted" colors={colors} size="micro" />
    </FlexWidget>
  );
}
