'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

import type { Colors } from '../../theme/colors';
import { fontFamily, MONO_GLYPH_WIDTH_EM } from '../../theme/typography';
import { widgetMetrics, type WidgetFontSize } from '../widgetMetrics';
import type { ColoredText } from '../widgetModel';

interface TextLineProps extends ColoredText {
  colors: Colors;
  size: WidgetFontSize;
  font?: keyof typeof fontFamily;
  /** For the `mono` font: reduces the font size until the text fits this width in dp. */
  maxWidth?: number;
}

/** Returns the width in dp of `text` in the `mono` font. */
export function measureFigure(text: string, size: WidgetFontSize): number {
  return text.length * widgetMetrics.fontSize[size] * MONO_GLYPH_WIDTH_EM;
}

export function TextLine({
  text,
  color,
  colors,
  size,
  font = 'medium',
  maxWidth = Infinity,
}: TextLineProps): ReactElement {
  const scale = Math.min(1, maxWidth / measureFigure(text, size));
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // The widget is a bitmap of a fixed size, which would clip scaled text.
      allowFontScaling={false}
      style={{
        color: colors[color] as HexColor,
        fontFamily: fontFamily[font],
        fontSize: Math.floor(widgetMetrics.fontSize[size] * scale),
      }}
    />
  );
}
