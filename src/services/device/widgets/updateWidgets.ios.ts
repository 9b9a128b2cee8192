import { createWidget } from 'expo-widgets';

import type { WidgetContent, WidgetEntry, WidgetSnapshot } from '../../widgets';

import { HomeScreenLayout, type HomeScreenProps } from './HomeScreenLayout';
import { INITIAL_CONTENT, INITIAL_PALETTES } from './initialContent';
import { LockScreenLayout } from './LockScreenLayout';

const LOCK_SCREEN_PROPS: { content: WidgetContent } = { content: INITIAL_CONTENT };
const HOME_SCREEN_PROPS: HomeScreenProps = { content: INITIAL_CONTENT, palettes: INITIAL_PALETTES };

// The names match plugins/widgetDefinitions.js.
const homeScreenBook = createWidget('HomeScreenBook', HomeScreenLayout, HOME_SCREEN_PROPS);
const homeScreenGoal = createWidget('HomeScreenGoal', HomeScreenLayout, HOME_SCREEN_PROPS);
const lockScreenBook = createWidget('LockScreenBook', LockScreenLayout, LOCK_SCREEN_PROPS);
const lockScreenGoal = createWidget('LockScreenGoal', LockScreenLayout, LOCK_SCREEN_PROPS);

export function updateWidgets(
  { entries, palettes }: WidgetSnapshot,
  thumbnailUri: string | null,
): void {
  function buildTimeline<Props>(
    getProps: (entry: WidgetEntry) => Props,
  ): { date: Date; props: Props }[] {
    return entries.map((entry) => ({ date: new Date(entry.startsAtMs), props: getProps(entry) }));
  }

  homeScreenBook.updateTimeline(
    buildTimeline(({ book, freeBook }) => ({
      content: book,
      freeContent: freeBook,
      palettes,
      ...(thumbnailUri !== null && { thumbnailUri }),
    })),
  );
  homeScreenGoal.updateTimeline(buildTimeline(({ goal }) => ({ content: goal, palettes })));
  lockScreenBook.updateTimeline(buildTimeline(({ book }) => ({ content: book })));
  lockScreenGoal.updateTimeline(buildTimeline(({ goal }) => ({ content: goal })));
}
