import type { Day } from 'date-fns';

export interface LocaleService {
  /** Returns the system's BCP 47 language tags, most preferred first. */
  getSystemLanguageTags(): string[];
  /** Returns the system's first weekday, where 0 is Sunday, or null if the system has none. */
  getSystemFirstWeekday(): Day | null;
  /** Returns the layout direction of the running app. */
  isRightToLeft(): boolean;
  /** Sets the layout direction. It takes effect after `reloadApp` or a restart. */
  setRightToLeft(isRightToLeft: boolean): void;
  reloadApp(): Promise<void>;
}
