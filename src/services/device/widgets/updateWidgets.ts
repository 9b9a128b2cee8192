import { createWidget } from 'expo-widgets';

import type { WidgetSnapshot } from '../../widgets';

import { AndroidLayout, type AndroidProps } from './AndroidLayout';
import { INITIAL_CONTENT, INITIAL_PALETTES } from './initialContent';

/** The Android widgets. The names match plugins/widgetDefinitions.js. */
const DEFINITIONS = [
  { name: 'SmallBook', widgetSize: 'small', contentKey: 'freeBook' },
  { name: 'MediumBook', widgetSize: 'medium', contentKey: 'book' },
  { name: 'SmallGoal', widgetSize: 'small', contentKey: 'goal' },
  { name: 'MediumGoal', widgetSize: 'medium', contentKey: 'goal' },
] as const;

const widgets = DEFINITIONS.map(({ name, widgetSize, contentKey }) => ({
  widgetSize,
  contentKey,
  widget: createWidget<AndroidProps>(name, AndroidLayout, {
    widgetSize,
    timeline: [{ startsAtMs: 0, content: INITIAL_CONTENT }],
    palettes: INITIAL_PALETTES,
  }),
}));

export function updateWidgets(
  { entries, palettes }: WidgetSnapshot,
  thumbnailUri: string | null,
): void {
  for (const { widget, widgetSize, contentKey } of widgets) {
    widget.updateSnapshot({
      widgetSize,
      timeline: entries.map((entry) => ({
        startsAtMs: entry.startsAtMs,
        content: entry[contentKey],
      })),
      palettes,
      ...(thumbnailUri !== null && { thumbnailUri }),
    });
  }
}
