import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  privacySensitive,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Colors } from '../../theme/colors';
import type { WidgetFontSize, WidgetMetrics } from '../widgetMetrics';
import type { ColoredText, HoldingRow, HomeScreenModel, HomeScreenSummary } from '../widgetModel';

interface HomeScreenWidgetProps {
  /** Absent in WidgetKit's placeholder. */
  content?: {
    model: HomeScreenModel;
    url: string;
    metrics: WidgetMetrics;
    themes: Record<'light' | 'dark', { colors: Colors; markUri: string }>;
    /** File URIs by `HoldingRow.key`. */
    logoUris: Record<string, string>;
  };
}

interface TextLineProps extends ColoredText {
  size: WidgetFontSize;
  weight?: 'medium' | 'semibold';
  /** A figure is monospaced, and iOS may redact it while the device is locked. */
  isFigure?: boolean;
}

/**
 * The small and medium families. The 'widget' directive compiles this function to a string that
 * the extension evaluates alone: it can use only its parameters and the @expo/ui imports.
 */
export function HomeScreenWidget(
  props: HomeScreenWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  if (!props.content) {
    return (
      <VStack
        modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]}
      >
        <Text>Open Tenki</Text>
      </VStack>
    );
  }

  const { model, url, metrics, themes, logoUris } = props.content;
  const { colors, markUri } = environment.colorScheme === 'dark' ? themes.dark : themes.light;

  function TextLine({ text, color, size, weight, isFigure }: TextLineProps): ReactElement {
    const design = isFigure ? 'monospaced' : 'default';
    const modifiers = [
      font({ size: metrics.fontSize[size], weight: weight ?? 'medium', design }),
      foregroundStyle(colors[color]),
      lineLimit(1),
      minimumScaleFactor(0.6),
      privacySensitive(isFigure ?? false),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function Header(): ReactElement {
    const size = frame({ width: metrics.markSize, height: metrics.markSize });
    return (
      <HStack spacing={metrics.textGap}>
        <Image uiImage={markUri} modifiers={[resizable(), size]} />
        <TextLine text={model.title} color="textMuted" size="caption" />
      </HStack>
    );
  }

  function MainColumn({ children }: { children: ReactElement[] }): ReactElement {
    const modifiers = [
      frame({ maxWidth: Infinity, alignment: 'leading' }),
      accessibilityElement('ignore'),
      accessibilityLabel(model.accessibilityLabel),
    ];
    return (
      <VStack alignment="leading" spacing={0} modifiers={modifiers}>
        <Header />
        <Spacer minLength={0} />
        {children}
      </VStack>
    );
  }

  function Summary({ summary }: { summary: HomeScreenSummary }): ReactElement {
    const { headline, details, timestamp } = summary;
    const lineGap = details.length > 2 ? 0 : metrics.lineGap;
    return (
      <MainColumn>
        <VStack alignment="leading" spacing={lineGap}>
          <TextLine text={headline.text} color={headline.color} size="headline" isFigure />
          {details.map(({ figure, label }) => (
            <HStack key={label.text} spacing={metrics.textGap}>
              {figure && (
                <TextLine text={figure.text} color={figure.color} size="caption" isFigure />
              )}
              <TextLine text={label.text} color={label.color} size="caption" />
            </HStack>
          ))}
        </VStack>
        <Spacer minLength={0} />
        <TextLine text={timestamp} color="textMuted" size="micro" />
      </MainColumn>
    );
  }

  function Logo({ row }: { row: HoldingRow }): ReactElement {
    const size = frame({ width: metrics.logoSize, height: metrics.logoSize });
    const uri = logoUris[row.key];
    // A tinted Home Screen draws an opaque image or shape as one solid colour by default.
    const tintMode = widgetAccentedRenderingMode('desaturated');
    if (uri) {
      return <Image uiImage={uri} modifiers={[resizable(), tintMode, size, clipShape('circle')]} />;
    }
    return (
      <ZStack modifiers={[size, accessibilityHidden()]}>
        <Circle modifiers={[foregroundStyle(colors.textMuted), opacity(0.2)]} />
        <TextLine text={row.monogram} color="text" size="micro" weight="semibold" />
      </ZStack>
    );
  }

  function Row({ row }: { row: HoldingRow }): ReactElement {
    const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
    return (
      <HStack spacing={metrics.logoGap} modifiers={[accessibilityElement('combine')]}>
        <Logo row={row} />
        <VStack alignment="leading" spacing={0} modifiers={[fillWidth]}>
          <TextLine text={row.symbol} color="text" size="caption" weight="semibold" />
          <TextLine text={row.price} color="textMuted" size="micro" isFigure />
        </VStack>
        <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
          {row.pnlFigures.map(({ text, color }) => (
            <TextLine key={text} text={text} color={color} size="micro" isFigure />
          ))}
        </VStack>
      </HStack>
    );
  }

  function Content(): ReactElement {
    if (model.status === 'empty') {
      return (
        <MainColumn>
          <TextLine text={model.heading} color="text" size="heading" weight="semibold" />
          <TextLine text={model.action} color="textMuted" size="caption" />
        </MainColumn>
      );
    }
    if (environment.widgetFamily === 'systemSmall') return <Summary summary={model} />;
    const rowGap = model.rows.length > 3 ? metrics.lineGap : metrics.rowGap;
    return (
      <HStack spacing={metrics.columnGap}>
        <VStack modifiers={[frame({ width: metrics.summaryWidth })]}>
          <Summary summary={model} />
        </VStack>
        <VStack spacing={rowGap}>
          {model.rows.map((row) => (
            <Row key={row.key} row={row} />
          ))}
        </VStack>
      </HStack>
    );
  }

  // iOS 16 has neither content margins nor container backgrounds.
  const legacyModifiers = environment.widgetContentMargins
    ? []
    : [padding({ all: metrics.padding }), background(colors.surface)];
  const modifiers = [containerBackground(colors.surface, 'widget'), widgetURL(url)];
  return (
    <ZStack modifiers={legacyModifiers.concat(modifiers)}>
      <Content />
    </ZStack>
  );
}
