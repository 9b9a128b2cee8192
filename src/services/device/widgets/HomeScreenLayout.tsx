import {
  Divider,
  Gauge,
  HStack,
  Image,
  Link,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  progressViewStyle,
  resizable,
  scaleEffect,
  shadow,
  strokeBorder,
  tint,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement, ReactNode } from 'react';

import type {
  BookContent,
  GoalContent,
  MessageContent,
  WidgetContent,
  WidgetPalettes,
} from '../../widgets';

export interface HomeScreenProps {
  content: WidgetContent;
  /** Replaces `content` in the small family, except in StandBy. */
  freeContent?: WidgetContent;
  palettes: WidgetPalettes;
  thumbnailUri?: string;
}

/** The native runtime passes `showsContainerBackground`, which the library's type omits. */
type HomeScreenEnvironment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * The iOS Home Screen and StandBy widgets. The `widget` directive serialises this function to a
 * string, so every helper and constant is declared inside it.
 */
export function HomeScreenLayout(
  props: HomeScreenProps,
  environment: HomeScreenEnvironment,
): ReactElement {
  'widget';
  const SYSTEM_GAUGE_DIAMETER = 58;
  const family = environment.widgetFamily;
  const hasBackground = environment.showsContainerBackground;
  // A tinted Home Screen removes the background too, and draws every opaque colour as white.
  const isTinted = environment.widgetRenderingMode === 'accented';
  const isFreePlacement = family === 'systemSmall' && (hasBackground || isTinted);
  const content = isFreePlacement && props.freeContent ? props.freeContent : props.content;
  const appearance = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const palette = props.palettes[hasBackground ? appearance : 'standBy'];
  const fillWidth = frame({ maxWidth: Infinity, alignment: 'leading' });

  function renderText(text: string, size: number, color = palette.textSecondary): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, design: 'serif' }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderTitle(
    text: string,
    size: number,
    maxLines = 1,
    color = palette.text,
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, design: 'serif', weight: 'semibold' }),
          foregroundStyle(color),
          lineLimit(maxLines),
          minimumScaleFactor(0.75),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderPlaceholder({ placeholder }: BookContent, width: number): ReactElement {
    const foil = { content: placeholder.foilColor, style: { lineWidth: width / 110 } };
    return (
      <ZStack alignment="leading">
        <Rectangle
          modifiers={[foregroundStyle(placeholder.clothColor), opacity(isTinted ? 0.2 : 1)]}
        />
        <Rectangle
          modifiers={[foregroundStyle('#ffffff'), opacity(0.12), frame({ width: width * 0.05 })]}
        />
        <ZStack
          modifiers={[
            frame({ width: width * 0.52, height: width * 0.52 }),
            strokeBorder({ ...foil, shape: 'circle' }),
            frame({ width: width * 0.78, height: width * 1.3 }),
            strokeBorder({ ...foil, shape: 'rectangle' }),
            padding({ leading: width * 0.13 }),
          ]}
        >
          {renderTitle(placeholder.initials, width * 0.21, 1, placeholder.foilColor)}
        </ZStack>
      </ZStack>
    );
  }

  function renderCover(book: BookContent, width: number): ReactElement {
    return (
      <ZStack
        modifiers={[
          frame({ width, height: width * 1.5 }),
          clipShape('roundedRectangle', 3),
          shadow({ radius: 3, y: 2, color: '#00000040' }),
          accessibilityHidden(),
        ]}
      >
        {props.thumbnailUri ? (
          <Image
            uiImage={props.thumbnailUri}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode('fullColor'),
              aspectRatio({ contentMode: 'fill' }),
            ]}
          />
        ) : (
          renderPlaceholder(book, width)
        )}
      </ZStack>
    );
  }

  function renderProgressBar({ fraction }: BookContent): ReactNode {
    if (fraction === undefined) return null;
    return (
      <ProgressView
        value={fraction}
        modifiers={[progressViewStyle('linear'), tint(palette.chart)]}
      />
    );
  }

  function renderRing(goal: GoalContent, diameter: number): ReactElement {
    const isCompact = diameter < 100;
    return (
      <ZStack
        modifiers={[
          frame({ width: diameter, height: diameter }),
          accessibilityElement(),
          accessibilityLabel(goal.summary),
        ]}
      >
        <Gauge
          value={goal.fraction}
          modifiers={[
            gaugeStyle('circularCapacity'),
            tint(palette.chart),
            scaleEffect(diameter / SYSTEM_GAUGE_DIAMETER),
          ]}
        />
        <VStack spacing={0} modifiers={[frame({ width: diameter * 0.7 })]}>
          {isCompact
            ? renderTitle(goal.ratioText, 13)
            : renderTitle(goal.countText, diameter * 0.28)}
          {!isCompact && renderText(goal.targetText, diameter * 0.11)}
        </VStack>
      </ZStack>
    );
  }

  function renderGoalRow(goal: GoalContent, diameter: number): ReactElement {
    return (
      <HStack spacing={18}>
        {renderRing(goal, diameter)}
        <VStack alignment="leading" spacing={4} modifiers={[fillWidth]}>
          {renderText(goal.heading, 11, palette.accent)}
          {renderTitle(goal.summary, 19, 2)}
        </VStack>
      </HStack>
    );
  }

  function renderGoal(goal: GoalContent): ReactElement {
    if (family === 'systemSmall') return renderRing(goal, 116);
    if (family === 'systemMedium') return renderGoalRow(goal, 116);
    return (
      <VStack spacing={18}>
        {renderText(goal.heading, 13, palette.accent)}
        {renderRing(goal, 190)}
        {renderTitle(goal.summary, 22)}
      </VStack>
    );
  }

  function renderSmallBook(book: BookContent): ReactElement {
    return (
      <VStack alignment="leading" spacing={5}>
        <HStack alignment="top" spacing={0}>
          {renderCover(book, 52)}
          <Spacer minLength={6} />
          {book.fraction === undefined
            ? renderText(book.progressText, 14)
            : renderTitle(book.progressText, 24)}
        </HStack>
        <Spacer minLength={0} />
        {renderTitle(book.title, 14)}
        {renderProgressBar(book)}
      </VStack>
    );
  }

  function renderBook(book: BookContent): ReactElement {
    const { details } = book;
    if (family === 'systemSmall' || !details) return renderSmallBook(book);
    const { goal } = details;

    if (family === 'systemMedium') {
      return (
        <HStack spacing={14}>
          {renderCover(book, 76)}
          <VStack alignment="leading" spacing={5} modifiers={[fillWidth]}>
            {renderText(details.heading, 11, palette.accent)}
            {renderTitle(book.title, 17, 2)}
            {renderText(details.pageText, 13)}
            {renderProgressBar(book)}
          </VStack>
          {goal && <Link destination={goal.url}>{renderRing(goal, 58)}</Link>}
        </HStack>
      );
    }

    return (
      <VStack spacing={16}>
        <HStack spacing={18}>
          {renderCover(book, goal ? 120 : 140)}
          <VStack alignment="leading" spacing={5} modifiers={[fillWidth]}>
            {renderText(details.heading, 11, palette.accent)}
            {renderTitle(book.title, 21, 3)}
            {renderText(details.authors, 14)}
            {book.fraction !== undefined && renderTitle(book.progressText, 28)}
            {renderProgressBar(book)}
            {renderText(details.pageText, 13)}
          </VStack>
        </HStack>
        {goal && <Divider />}
        {goal && <Link destination={goal.url}>{renderGoalRow(goal, 68)}</Link>}
      </VStack>
    );
  }

  function renderMessage(message: MessageContent): ReactElement {
    return (
      <VStack spacing={10} modifiers={[multilineTextAlignment('center')]}>
        <Image
          systemName={message.symbol}
          size={26}
          color={palette.accent}
          modifiers={[accessibilityHidden()]}
        />
        {renderTitle(message.text, 16, 3)}
      </VStack>
    );
  }

  // iOS 16 has no content margins and ignores containerBackground.
  const legacyModifiers = environment.widgetContentMargins
    ? []
    : [padding({ all: 16 }), background(palette.background)];
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    containerBackground(palette.background, 'widget'),
    widgetURL(content.url),
  ];

  return (
    <ZStack modifiers={rootModifiers.concat(legacyModifiers)}>
      {content.type === 'book' && renderBook(content)}
      {content.type === 'goal' && renderGoal(content)}
      {content.type === 'message' && renderMessage(content)}
    </ZStack>
  );
}
