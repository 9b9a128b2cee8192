// One index per Library sort. `rowId` breaks ties, and the trailing `status` lets SQLite apply the
// status filter without reading the table.
export const LIBRARY_INDEX_STATEMENTS = [
  `create index booksByDateAdded on books (createdAt, rowId, status)`,
  `create index booksByTitle on books (titleSortKey, rowId, status)`,
  `create index booksByAuthor on books (authorSortKey, titleSortKey, rowId, status)`,
  `create index booksByRating on books (rating desc, titleSortKey, rowId, status)`,
  `create index booksByDateFinished on books (finishedAt desc, titleSortKey, rowId, status)`,
  `create index booksByStatus on books (status)`,
];
