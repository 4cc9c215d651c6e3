'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import type { Colors } from '../../theme/colors';
import { createMarkSvg } from '../../theme/mark';
import { widgetMetrics } from '../widgetMetrics';
import { TextLine } from './TextLine';

const { markSize, textGap } = widgetMetrics;

export function Header({ title, colors }: { title: string; colors: Colors }): ReactElement {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: textGap }}>
      <SvgWidget svg={createMarkSvg(colors.accent)} style={{ width: markSize, height: markSize }} />
      <TextLine text={title} color="textMuted" colors={colors} size="caption" />
    </FlexWidget>
  );
}
