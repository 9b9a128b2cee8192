import {
  AccessoryWidgetBackground,
  Gauge,
  Image,
  Label,
  ProgressView,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { MessageContent, WidgetContent } from '../../widgets';

interface Accessory {
  symbol: MessageContent['symbol'];
  title: string;
  /** Short enough for the circular family. */
  valueText: string;
  /** The whole content on one line. */
  summary: string;
  fraction?: number;
}

/**
 * The iOS Lock Screen widgets, which the system colours. The `widget` directive serialises this
 * function to a string, so every helper is declared inside it.
 */
export function LockScreenLayout(
  { content }: { content: WidgetContent },
  { widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  function getAccessory(): Accessory {
    switch (content.type) {
      case 'book':
        return {
          symbol: 'book.closed',
          title: content.title,
          valueText: content.progressText,
          summary: `${content.progressText} · ${content.title}`,
          fraction: content.fraction,
        };
      case 'goal':
        return {
          symbol: 'target',
          title: content.heading,
          valueText: content.ratioText,
          summary: content.summary,
          fraction: content.fraction,
        };
      case 'message':
        return {
          symbol: content.symbol,
          title: content.text,
          valueText: content.text,
          summary: content.text,
        };
    }
  }

  function renderText(text: string, size: number, maxLines: number): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, design: 'serif', weight: 'semibold' }),
          lineLimit(maxLines),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderCircular({ symbol, valueText, fraction }: Accessory): ReactElement {
    if (fraction === undefined) {
      return (
        <ZStack>
          <AccessoryWidgetBackground />
          <VStack spacing={1} modifiers={[multilineTextAlignment('center'), padding({ all: 6 })]}>
            <Image systemName={symbol} size={13} />
            {renderText(valueText, 10, 2)}
          </VStack>
        </ZStack>
      );
    }
    return (
      <ZStack>
        <Gauge value={fraction} modifiers={[gaugeStyle('circularCapacity')]} />
        <ZStack modifiers={[frame({ width: 40 })]}>{renderText(valueText, 14, 1)}</ZStack>
      </ZStack>
    );
  }

  function renderLabel({ symbol, summary }: Accessory): ReactElement {
    return (
      <Label
        title={summary}
        systemImage={symbol}
        modifiers={[font({ size: 15, design: 'serif' })]}
      />
    );
  }

  function renderRectangular(accessory: Accessory): ReactElement {
    if (content.type === 'message') return renderLabel(accessory);
    return (
      <VStack
        alignment="leading"
        spacing={3}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderText(accessory.title, 15, 1)}
        {renderText(accessory.valueText, 14, 1)}
        {accessory.fraction !== undefined && (
          <ProgressView value={accessory.fraction} modifiers={[progressViewStyle('linear')]} />
        )}
      </VStack>
    );
  }

  const accessory = getAccessory();
  return (
    <ZStack
      modifiers={[
        accessibilityElement(),
        accessibilityLabel(accessory.summary),
        containerBackground('#00000000', 'widget'),
        widgetURL(content.url),
      ]}
    >
      {widgetFamily === 'accessoryCircular' && renderCircular(accessory)}
      {widgetFamily === 'accessoryRectangular' && renderRectangular(accessory)}
      {widgetFamily === 'accessoryInline' && renderLabel(accessory)}
    </ZStack>
  );
}
