const SOURCE_TABLES = {
  bookSearch: 'books',
  noteSearch: 'books',
  quoteSearch: 'quotes',
  diarySearch: 'diaryEntries',
};

// Repositories write the entries, because normalisation runs in TypeScript. Triggers delete them,
// so that cascading deletes are covered.
export const SEARCH_STATEMENTS = Object.entries(SOURCE_TABLES).flatMap(
  ([searchTable, sourceTable]) => [
    `create virtual table ${searchTable} using fts5 (
      text,
      tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'",
      prefix = '1 2'
    )`,
    `create trigger ${searchTable}Delete after delete on ${sourceTable} begin
      delete from ${searchTable} where rowid = old.rowId;
    end`,
  ],
);
