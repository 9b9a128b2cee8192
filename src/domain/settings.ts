import { array, string, type Schema } from 'yup';

import { LANGUAGE_TAGS, type LanguageTag } from './languages';
import type { Instant } from './localDate';
import { parseStoredFields } from './storedFields';

export const THEME_NAMES = ['burgundy', 'sepia', 'sage', 'indigo'] as const;
export const LIBRARY_VIEWS = ['grid', 'list', 'spines'] as const;
export const LIBRARY_SORTS = ['dateAdded', 'title', 'author', 'rating', 'dateFinished'] as const;
export const MAX_RECENT_SEARCH_COUNT = 10;

export type ThemeName = (typeof THEME_NAMES)[number];
export type LibraryView = (typeof LIBRARY_VIEWS)[number];
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface Settings {
  language: LanguageTag | 'system';
  theme: ThemeName | 'system';
  libraryView: LibraryView;
  librarySort: LibrarySort;
  recentSearches: string[];
  lastBackupAt: Instant | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  libraryView: 'grid',
  librarySort: 'dateAdded',
  recentSearches: [],
  lastBackupAt: null,
};

const SETTING_SCHEMAS: Record<keyof Settings, Schema> = {
  language: string()
    .required()
    .oneOf([...LANGUAGE_TAGS, 'system']),
  theme: string()
    .required()
    .oneOf([...THEME_NAMES, 'system']),
  libraryView: string().required().oneOf(LIBRARY_VIEWS),
  librarySort: string().required().oneOf(LIBRARY_SORTS),
  recentSearches: array(string().required()).required().max(MAX_RECENT_SEARCH_COUNT),
  lastBackupAt: string().required().datetime(),
};

/** Returns the settings in `storedValue`, with the default for each missing or invalid one. */
export function parseSettings(storedValue: unknown): Settings {
  return parseStoredFields(storedValue, SETTING_SCHEMAS, DEFAULT_SETTINGS);
}
