import { importRow } from '@tests/csv/importCsv';

async function importHistory(cellsByHeader: Record<string, string>) {
  const { database } = (await importRow(cellsByHeader)).context;
  const book = await database.selectFrom('books').selectAll().executeTakeFirstOrThrow();
  return { ...book, pastReads: await database.selectFrom('pastReads').selectAll().execute() };
}

describe('Date Read', () => {
  it('is never replaced by Date Added', async () => {
    const history = await importHistory({ 'Exclusive Shelf': 'read', 'Date Added': '2024/03/02' });

    expect(history.finishedAt).toBeNull();
  });

  it('is the DNF date of a DNF', async () => {
    const history = await importHistory({ 'Exclusive Shelf': 'dnf', 'Date Read': '2024/03/02' });

    expect(history).toMatchObject({ dnfAt: '2024-03-02', finishedAt: null, pastReads: [] });
  });

  it.each(['currently-reading', 'to-read'])('dates a past read of a %s book', async (shelf) => {
    const history = await importHistory({ 'Exclusive Shelf': shelf, 'Date Read': '2024/03/02' });

    expect(history).toMatchObject({ finishedAt: null, pastReads: [{ finishedAt: '2024-03-02' }] });
  });
});

describe('Read Count', () => {
  it.each(['read', 'currently-reading'])(
    'includes the current read of a %s book',
    async (shelf) => {
      const history = await importHistory({ 'Exclusive Shelf': shelf, 'Read Count': '3' });

      expect(history.pastReads).toHaveLength(2);
    },
  );

  it('includes the past read that Date Read dates', async () => {
    const history = await importHistory({
      'Exclusive Shelf': 'currently-reading',
      'Date Read': '2024/03/02',
      'Read Count': '3',
    });

    expect(history.pastReads).toMatchObject([{ finishedAt: null }, { finishedAt: '2024-03-02' }]);
  });
});

describe('Dates Read', () => {
  it('makes the latest range the current read, in any position', async () => {
    const history = await importHistory({
      'Read Status': 'read',
      'Dates Read': '2025/02/01-2025/02/20, 2023/05/02-2023/05/19',
    });

    expect(history).toMatchObject({
      startedAt: '2025-02-01',
      finishedAt: '2025-02-20',
      pastReads: [{ startedAt: '2023-05-02', finishedAt: '2023-05-19' }],
    });
  });

  it('makes Last Date Read the current read when Dates Read lists only an earlier one', async () => {
    const history = await importHistory({
      'Read Status': 'read',
      'Last Date Read': '2025/02/20',
      'Dates Read': '2023/05/02-2023/05/19',
      'Read Count': '2',
    });

    expect(history).toMatchObject({
      finishedAt: '2025-02-20',
      pastReads: [{ finishedAt: '2023-05-19' }],
    });
  });

  it('does not repeat the past read that Last Date Read also dates', async () => {
    const history = await importHistory({
      'Read Status': 'currently-reading',
      'Last Date Read': '2023/05/19',
      'Dates Read': '2023/05/02-2023/05/19, 2025/02/01-',
    });

    expect(history).toMatchObject({
      startedAt: '2025-02-01',
      pastReads: [{ finishedAt: '2023-05-19' }],
    });
  });

  it('makes a finished range a past read while the book is being read again', async () => {
    const history = await importHistory({
      'Read Status': 'currently-reading',
      'Last Date Read': '2023/05/19',
      'Dates Read': '2023/05/02-2023/05/19',
    });

    expect(history).toMatchObject({ startedAt: null, pastReads: [{ startedAt: '2023-05-02' }] });
  });
});
