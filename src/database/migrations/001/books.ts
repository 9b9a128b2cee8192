/** In a CHECK constraint, `in (…)` builds a temporary table for each row, and `or` does not. */
function checkOneOf(column: string, values: string[]): string {
  return `check (${values.map((value) => `${column} = '${value}'`).join(' or ')})`;
}

export const BOOK_STATEMENTS = [
  `create table books (
    rowId integer primary key,
    id text not null unique,
    title text not null check (trim(title) <> ''),
    authors text not null check (json_type(authors) = 'array'),
    isbn text check (length(isbn) = 13),
    pageCount integer check (pageCount > 0),
    format text not null ${checkOneOf('format', ['print', 'ebook', 'audio', 'comic', 'other'])},
    genres text not null check (json_type(genres) = 'array'),
    coverPath text,
    coverUrl text,
    status text not null ${checkOneOf('status', ['want', 'reading', 'finished', 'dnf'])},
    currentPage integer not null check (currentPage >= 0) check (currentPage <= pageCount),
    rating real check (rating between 0.5 and 5 and rating * 2 = round(rating * 2)),
    notes text not null,
    startedAt text check (startedAt is date(startedAt)),
    finishedAt text check (finishedAt is date(finishedAt)),
    dnfAt text check (dnfAt is date(dnfAt)),
    source text not null ${checkOneOf('source', ['manual', 'catalogue', 'import'])},
    progressAt text,
    createdAt text not null,
    updatedAt text not null,
    titleSortKey text not null,
    authorSortKey text not null,
    check (finishedAt is null or status = 'finished'),
    check (dnfAt is null or status = 'dnf')
  ) strict`,
  `create index booksByIsbn on books (isbn) where isbn is not null`,
  `create index booksByProgress on books (progressAt) where status = 'reading'`,

  `create table pastReads (
    id text primary key,
    bookId text not null references books (id) on delete cascade,
    startedAt text check (startedAt is date(startedAt)),
    finishedAt text check (finishedAt is date(finishedAt))
  ) strict`,
  `create index pastReadsByBook on pastReads (bookId)`,

  `create table shelves (
    id text primary key,
    name text not null check (length(name) between 1 and 40),
    nameKey text not null unique,
    sortIndex integer not null,
    createdAt text not null
  ) strict`,

  `create table bookShelves (
    bookId text not null references books (id) on delete cascade,
    shelfId text not null references shelves (id) on delete cascade,
    primary key (bookId, shelfId)
  ) strict`,
  `create index bookShelvesByShelf on bookShelves (shelfId)`,
];
