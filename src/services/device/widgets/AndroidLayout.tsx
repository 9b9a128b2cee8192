import {
  Box,
  CircularProgressIndicator,
  Column,
  Image,
  LinearProgressIndicator,
  Row,
  Spacer,
  Text,
} from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  paddingAll,
  size,
} from '@expo/ui/jetpack-compose/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement, ReactNode } from 'react';

import type { BookContent, GoalContent, WidgetContent, WidgetPalettes } from '../../widgets';

export interface AndroidProps {
  /** Android does not tell a layout its size, so each size is a separate widget. */
  widgetSize: 'small' | 'medium';
  /** In ascending `startsAtMs` order. */
  timeline: { startsAtMs: number; content: WidgetContent }[];
  palettes: WidgetPalettes;
  thumbnailUri?: string;
}

/**
 * The Android home screen widgets. The `widget` directive serialises this function to a string, so
 * every helper is declared inside it. The native renderer ignores weights, borders, arrangement
 * spacing and font families: stacked boxes and spacers replace the first three.
 */
export function AndroidLayout(props: AndroidProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  // Android has no widget timeline, so each periodic refresh selects the entry.
  function findCurrentContent(): WidgetContent | undefined {
    const startedEntries = props.timeline.filter(
      (entry, index) => index === 0 || entry.startsAtMs <= Date.now(),
    );
    return startedEntries.pop()?.content;
  }

  function renderGap(length: number): ReactElement {
    return <Spacer modifiers={[size(length, length)]} />;
  }

  function renderText(text: string, fontSize: number, color = palette.textSecondary): ReactElement {
    return (
      <Text color={color} maxLines={1} style={{ fontSize }}>
        {text}
      </Text>
    );
  }

  function renderTitle(text: string, fontSize: number, maxLines = 1): ReactElement {
    return (
      <Text color={palette.text} maxLines={maxLines} style={{ fontSize, fontWeight: 'bold' }}>
        {text}
      </Text>
    );
  }

  function renderCover({ placeholder }: BookContent, width: number): ReactElement {
    const modifiers = [size(width, width * 1.5), cornerRadius(3)];
    if (props.thumbnailUri) {
      return (
        <Image source={{ uri: props.thumbnailUri }} contentScale="crop" modifiers={modifiers} />
      );
    }
    const cloth = background(placeholder.clothColor);
    return (
      <Box modifiers={modifiers.concat(cloth, paddingAll(5))}>
        <Box modifiers={[fillMaxSize(), background(placeholder.foilColor), paddingAll(1)]}>
          <Box contentAlignment="center" modifiers={[fillMaxSize(), cloth]}>
            {renderText(placeholder.initials, width / 4, placeholder.foilColor)}
          </Box>
        </Box>
      </Box>
    );
  }

  function renderProgressBar({ fraction }: BookContent): ReactNode {
    if (fraction === undefined) return null;
    return (
      <Box modifiers={[fillMaxWidth(), padding(0, 6, 0, 0)]}>
        <LinearProgressIndicator
          progress={fraction}
          color={palette.chart}
          trackColor={palette.track}
          modifiers={[fillMaxWidth(), height(4)]}
        />
      </Box>
    );
  }

  function renderRing(goal: GoalContent, diameter: number): ReactElement {
    const isCompact = diameter < 100;
    return (
      <Box contentAlignment="center" modifiers={[size(diameter, diameter), openURL(goal.url)]}>
        <CircularProgressIndicator
          progress={goal.fraction}
          color={palette.chart}
          trackColor={palette.track}
          modifiers={[size(diameter, diameter)]}
        />
        <Column horizontalAlignment="center">
          {isCompact ? renderTitle(goal.ratioText, 11) : renderTitle(goal.countText, 28)}
          {!isCompact && renderText(goal.targetText, 13)}
        </Column>
      </Box>
    );
  }

  function renderSmallBook(book: BookContent): ReactElement {
    return (
      <Box modifiers={[fillMaxSize()]}>
        {renderCover(book, 48)}
        <Box contentAlignment="topEnd" modifiers={[fillMaxSize(), padding(52, 0, 0, 0)]}>
          {book.fraction === undefined
            ? renderText(book.progressText, 13)
            : renderTitle(book.progressText, 22)}
        </Box>
        <Column verticalArrangement="bottom" modifiers={[fillMaxSize()]}>
          {renderTitle(book.title, 14)}
          {renderProgressBar(book)}
        </Column>
      </Box>
    );
  }

  function renderBook(book: BookContent): ReactElement {
    const { details } = book;
    if (!details) return renderSmallBook(book);
    return (
      <Box contentAlignment="centerEnd" modifiers={[fillMaxSize()]}>
        <Row
          verticalAlignment="center"
          modifiers={[fillMaxSize(), padding(0, 0, details.goal ? 70 : 0, 0)]}
        >
          {renderCover(book, 68)}
          {renderGap(12)}
          <Column modifiers={[fillMaxWidth()]}>
            {renderText(details.heading, 11, palette.accent)}
            {renderTitle(book.title, 16, 2)}
            {renderText(details.pageText, 13)}
            {renderProgressBar(book)}
          </Column>
        </Row>
        {details.goal && renderRing(details.goal, 60)}
      </Box>
    );
  }

  function renderGoal(goal: GoalContent): ReactElement {
    if (props.widgetSize === 'small') return renderRing(goal, 100);
    return (
      <Row verticalAlignment="center" modifiers={[fillMaxSize()]}>
        {renderRing(goal, 100)}
        {renderGap(18)}
        <Column>
          {renderText(goal.heading, 11, palette.accent)}
          {renderTitle(goal.summary, 19, 2)}
        </Column>
      </Row>
    );
  }

  const content = findCurrentContent();
  if (!content) throw new Error('props.timeline is empty');

  return (
    <Box
      contentAlignment="center"
      modifiers={[
        fillMaxSize(),
        background(palette.background),
        cornerRadius(22),
        paddingAll(14),
        openURL(content.url),
      ]}
    >
      {content.type === 'book' && renderBook(content)}
      {content.type === 'goal' && renderGoal(content)}
      {content.type === 'message' && (
        <Column horizontalAlignment="center">
          <Text color={palette.text} maxLines={3} style={{ fontSize: 16, textAlign: 'center' }}>
            {content.text}
          </Text>
          {renderGap(10)}
          <Box modifiers={[size(28, 2), background(palette.accent)]} />
        </Column>
      )}
    </Box>
  );
}
