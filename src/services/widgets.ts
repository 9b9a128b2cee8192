/**
 * A widget runs outside the app, without its catalogues or themes, so its content is translated and
 * formatted text. An absent value is an omitted key, because UserDefaults cannot store null.
 */
export type WidgetContent = BookContent | GoalContent | MessageContent;

export interface BookContent {
  type: 'book';
  url: string;
  title: string;
  placeholder: { initials: string; clothColor: string; foilColor: string };
  /** The percentage read, or the current page of a book without a page count. */
  progressText: string;
  /** Between 0 and 1. Omitted for a book without a page count. */
  fraction?: number;
  /** What only the medium and large widgets show. */
  details?: { heading: string; authors: string; pageText: string; goal?: GoalContent };
}

export interface GoalContent {
  type: 'goal';
  url: string;
  heading: string;
  /** Between 0 and 1. */
  fraction: number;
  /** For example "23". */
  countText: string;
  /** For example "of 30". */
  targetText: string;
  /** For example "23/30". */
  ratioText: string;
  /** For example "23 of 30 books". */
  summary: string;
}

export interface MessageContent {
  type: 'message';
  url: string;
  /** An SF Symbol name. */
  symbol: 'book.closed' | 'lock' | 'target';
  text: string;
}

export interface WidgetPalette {
  background: string;
  text: string;
  textSecondary: string;
  accent: string;
  chart: string;
  track: string;
}

export interface WidgetPalettes {
  light: WidgetPalette;
  dark: WidgetPalette;
  /** StandBy replaces the background with black, whatever the theme. */
  standBy: WidgetPalette;
}

/** What the widgets show from `startsAtMs` until the next entry starts. */
export interface WidgetEntry {
  startsAtMs: number;
  /** For the small current-book Home Screen widget, which needs no subscription. */
  freeBook: BookContent | MessageContent;
  /** For every other current-book widget. */
  book: BookContent | MessageContent;
  goal: GoalContent | MessageContent;
}

export interface WidgetSnapshot {
  /** The current book's full-size cover file. */
  coverUri: string | null;
  palettes: WidgetPalettes;
  /** In ascending `startsAtMs` order. The first entry has already started. */
  entries: WidgetEntry[];
}

export interface WidgetService {
  /** Replaces what every widget shows. Calls must not overlap. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
