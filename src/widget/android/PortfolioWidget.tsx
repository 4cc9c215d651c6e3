'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import { PORTFOLIO_URL } from '../../navigation/routes';
import type { Colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { findRowLogo, type CoinLogos } from '../coinLogos';
import { widgetMetrics } from '../widgetMetrics';
import type { HomeScreenModel } from '../widgetModel';
import { calculateLayout, VERTICAL_PADDING, type WidgetSize } from './calculateLayout';
import { Header } from './Header';
import { Row } from './Row';
import { Summary } from './Summary';
import { TextLine } from './TextLine';

interface PortfolioWidgetProps {
  model: HomeScreenModel;
  size: WidgetSize;
  colors: Colors;
  coinLogos: CoinLogos;
}

function Content({ model, size, colors, coinLogos }: PortfolioWidgetProps): ReactElement {
  if (model.status === 'empty') {
    return (
      <FlexWidget style={{ height: 'match_parent', justifyContent: 'space-between' }}>
        <Header title={model.title} colors={colors} />
        <FlexWidget>
          <TextLine
            text={model.heading}
            color="text"
            colors={colors}
            size="heading"
            font="semibold"
          />
          <TextLine text={model.action} color="textMuted" colors={colors} size="caption" />
        </FlexWidget>
      </FlexWidget>
    );
  }

  const layout = calculateLayout(size);
  return (
    <FlexWidget style={{ height: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <Summary summary={model} layout={layout} colors={colors} />
      <FlexWidget style={{ marginLeft: widgetMetrics.columnGap }}>
        {model.rows.slice(0, layout.maxRowCount).map((row) => (
          <Row
            key={row.key}
            row={row}
            logo={findRowLogo(row, coinLogos)}
            colors={colors}
            width={layout.rowWidth}
          />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/**
 * The Android Home Screen widget. The library calls these components as plain functions, so they
 * use no hook or Fragment and never return null.
 */
export function PortfolioWidget(props: PortfolioWidgetProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: PORTFOLIO_URL }}
      accessibilityLabel={props.model.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: widgetMetrics.padding,
        paddingVertical: VERTICAL_PADDING,
        borderRadius: radius.card,
        backgroundColor: props.colors.surface as HexColor,
      }}
    >
      <Content {...props} />
    </FlexWidget>
  );
}
