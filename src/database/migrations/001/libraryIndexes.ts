export const LIBRARY_INDEX_STATEMENTS = [`create index booksByStatus on books (status, createdAt)`];
