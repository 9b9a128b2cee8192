export const STATS_STATEMENTS = [
  `create table goals (
    year integer primary key,
    targetBooks integer not null check (targetBooks between 1 and 999)
  ) strict`,

  `create view finishedReads as
    select id as bookId, finishedAt from books where status = 'finished'
    union all
    select bookId, finishedAt from pastReads`,

  // The constant first column makes the planner prefer these to the other indexes on status.
  `create index finishedBooksByDate on books (status, finishedAt, id) where status = 'finished'`,
  `create index dnfBooksByDate on books (status, dnfAt, id) where status = 'dnf'`,
  `create index pastReadsByFinishDate on pastReads (finishedAt)`,
  `create index sessionsByDate on sessions (localDate, startPage, endPage, durationMin)`,
];
