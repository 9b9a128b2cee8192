export const STATS_STATEMENTS = [
  `create table goals (
    year integer primary key,
    targetBooks integer not null check (targetBooks between 1 and 999)
  ) strict`,

  `create view finishedReads as
    select id as bookId, finishedAt from books where status = 'finished'
    union all
    select bookId, finishedAt from pastReads`,

  `create index pastReadsByFinishDate on pastReads (finishedAt)`,
  `create index sessionsByDate on sessions (localDate, startPage, endPage, durationMin)`,
];
