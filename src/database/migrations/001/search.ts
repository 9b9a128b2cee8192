// A prefix index makes a query of one or two letters faster and every insert slower. Only the
// tables that can have many rows per book need one.
const SEARCH_TABLES = [
  { searchTable: 'bookSearch', sourceTable: 'books', hasPrefixIndex: false },
  { searchTable: 'noteSearch', sourceTable: 'books', hasPrefixIndex: false },
  { searchTable: 'quoteSearch', sourceTable: 'quotes', hasPrefixIndex: true },
  { searchTable: 'diarySearch', sourceTable: 'diaryEntries', hasPrefixIndex: true },
];

// Repositories write the entries, because normalisation runs in TypeScript. Triggers delete them,
// so that cascading deletes are covered. The tables keep no copy of the text.
export const SEARCH_STATEMENTS = SEARCH_TABLES.flatMap(
  ({ searchTable, sourceTable, hasPrefixIndex }) => [
    `create virtual table ${searchTable} using fts5 (
      text,
      content = '',
      contentless_delete = 1,
      tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M*'"
      ${hasPrefixIndex ? ", prefix = '1 2'" : ''}
    )`,
    // Each batch of an import or restore adds a segment. The default of 4 rewrites them too often.
    `insert into ${searchTable} (${searchTable}, rank) values ('automerge', 12)`,
    `create trigger ${searchTable}Delete after delete on ${sourceTable} begin
      delete from ${searchTable} where rowid = old.rowId;
    end`,
  ],
);
