export const JOURNAL_STATEMENTS = [
  `create table sessions (
    id text primary key,
    bookId text not null references books (id) on delete cascade,
    startedAt text not null,
    localDate text not null check (localDate is date(localDate)),
    durationMin integer not null check (durationMin >= 0),
    startPage integer not null check (startPage >= 0),
    endPage integer not null check (endPage >= startPage),
    origin text not null check (origin in ('phone', 'watch'))
  ) strict`,
  `create index sessionsByBook on sessions (bookId, localDate, startedAt)`,

  `create table diaryEntries (
    rowId integer primary key,
    sessionId text not null unique references sessions (id) on delete cascade,
    mood text check (mood in ('calm', 'happy', 'moved', 'bored', 'tense')),
    placeName text,
    lat real check (lat between -90 and 90),
    lng real check (lng between -180 and 180),
    text text not null check (length(text) <= 1000),
    check ((lat is null) = (lng is null))
  ) strict`,

  `create table quotes (
    rowId integer primary key,
    id text not null unique,
    bookId text not null references books (id) on delete cascade,
    text text not null check (trim(text) <> ''),
    page integer check (page >= 0),
    comment text,
    createdAt text not null
  ) strict`,
  `create index quotesByBook on quotes (bookId, createdAt)`,

  `create table watchDeliveries (
    sessionId text primary key,
    receivedAt text not null,
    pendingNotice text check (pendingNotice is null or json_valid(pendingNotice))
  ) strict`,
  `create index watchDeliveriesWithNotice on watchDeliveries (receivedAt)
    where pendingNotice is not null`,
];
