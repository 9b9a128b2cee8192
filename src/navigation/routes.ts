import type { NavigatorScreenParams } from '@react-navigation/native';

import type { BookDetailFocus, LibraryParams, NewBookParams } from '@/domain/routeParams';

export type TabParamList = {
  Library: LibraryParams | undefined;
  Shelves: undefined;
  Search: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddBook: { mode?: 'scan' | 'search' } | undefined;
  EditBook: { bookId: string } | NewBookParams;
  BookDetail: { bookId: string; focus?: BookDetailFocus };
  /** Edits the session `sessionId`, or logs a new one. */
  LogSession: { bookId: string; sessionId?: string };
  /** Edits the quote `quoteId`, or adds a new one. */
  EditQuote: { bookId: string; quoteId?: string };
  YearlyReview: { year: number };
  Paywall: undefined;
  ImportCsv: undefined;
  FindCovers: undefined;
  Export: { format: 'csv' | 'pdf' };
  Backup: undefined;
  Appearance: undefined;
  Language: undefined;
  Privacy: undefined;
};

declare global {
  // Types useNavigation() and ScreenProps in features, which must not import this layer.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
