import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetFontSize, WidgetMetrics } from '../widgetMetrics';
import type { LockScreenModel } from '../widgetModel';

interface LockScreenWidgetProps {
  /** Absent in WidgetKit's placeholder. */
  content?: { model: LockScreenModel; url: string; metrics: WidgetMetrics; markUri: string };
}

interface TextLineProps {
  text: string;
  size: WidgetFontSize;
  isFigure?: boolean;
  isSecondary?: boolean;
}

/**
 * The rectangular, circular and inline families, which iOS colours itself. As in
 * `HomeScreenWidget`, the body can use only its parameters and the @expo/ui imports.
 */
export function LockScreenWidget(
  props: LockScreenWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  const clearBackground = containerBackground('transparent', 'widget');
  if (!props.content) {
    return (
      <ZStack modifiers={[clearBackground]}>
        <Text>Tenki</Text>
      </ZStack>
    );
  }

  const { model, url, metrics, markUri } = props.content;
  const markFrame = frame({ width: metrics.markSize, height: metrics.markSize });
  const mark = <Image uiImage={markUri} modifiers={[resizable(), markFrame]} />;
  const spokenModifiers = [
    accessibilityElement('ignore'),
    accessibilityLabel(model.accessibilityLabel),
  ];

  function TextLine({ text, size, isFigure, isSecondary }: TextLineProps): ReactElement {
    const design = isFigure ? 'monospaced' : 'default';
    const modifiers = [
      font({ size: metrics.fontSize[size], weight: 'semibold', design }),
      foregroundStyle({ type: 'hierarchical', style: isSecondary ? 'secondary' : 'primary' }),
      lineLimit(1),
      minimumScaleFactor(0.5),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function Circular(): ReactElement {
    return (
      <ZStack modifiers={spokenModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ horizontal: metrics.circularPadding })]}>
          {mark}
          <TextLine text={model.circularText} size="heading" />
        </VStack>
      </ZStack>
    );
  }

  function Rectangular(): ReactElement {
    const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });
    const isReady = model.status === 'ready';
    return (
      <VStack alignment="leading" spacing={0} modifiers={spokenModifiers.concat(fillWidth)}>
        <HStack spacing={metrics.textGap}>
          {mark}
          <TextLine text={model.title} size="caption" />
        </HStack>
        <TextLine
          text={model.headline}
          size={isReady ? 'headline' : 'heading'}
          isFigure={isReady}
        />
        <TextLine text={model.caption} size="caption" isSecondary />
      </VStack>
    );
  }

  function Content(): ReactElement {
    if (environment.widgetFamily === 'accessoryInline') return <Text>{model.inlineText}</Text>;
    return environment.widgetFamily === 'accessoryCircular' ? <Circular /> : <Rectangular />;
  }

  return (
    <ZStack modifiers={[clearBackground, widgetURL(url)]}>
      <Content />
    </ZStack>
  );
}
