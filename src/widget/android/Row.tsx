'use no memo';

import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';
import { FlexWidget, ImageWidget, type HexColor } from 'react-native-android-widget';

import type { Colors } from '../../theme/colors';
import { widgetMetrics } from '../widgetMetrics';
import type { HoldingRow } from '../widgetModel';
import { ROW_HEIGHT } from './calculateLayout';
import { measureFigure, TextLine } from './TextLine';

const { logoSize, logoGap } = widgetMetrics;

interface LogoProps {
  row: HoldingRow;
  logo: ImageRequireSource | undefined;
  colors: Colors;
}

function Logo({ row, logo, colors }: LogoProps): ReactElement {
  const radius = logoSize / 2;
  if (logo !== undefined) {
    return (
      <ImageWidget image={logo} imageWidth={logoSize} imageHeight={logoSize} radius={radius} />
    );
  }
  return (
    <FlexWidget
      style={{
        width: logoSize,
        height: logoSize,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius,
        backgroundColor: colors.border as HexColor,
      }}
    >
      <TextLine text={row.monogram} color="text" colors={colors} size="micro" font="semibold" />
    </FlexWidget>
  );
}

export function Row({ row, logo, colors, width }: LogoProps & { width: number }): ReactElement {
  const pnlWidth = Math.max(...row.pnlFigures.map(({ text }) => measureFigure(text, 'micro')));
  const priceWidth = width - logoSize - 2 * logoGap - pnlWidth;
  const figureProps = { colors, size: 'micro', font: 'mono' } as const;
  return (
    <FlexWidget
      style={{
        width,
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: logoGap,
      }}
    >
      <Logo row={row} logo={logo} colors={colors} />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <TextLine text={row.symbol} color="text" colors={colors} size="caption" font="semibold" />
        <TextLine text={row.price} color="textMuted" maxWidth={priceWidth} {...figureProps} />
      </FlexWidget>
      <FlexWidget style={{ alignItems: 'flex-end' }}>
        {row.pnlFigures.map((figure) => (
          <TextLine key={figure.text} {...figure} {...figureProps} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
