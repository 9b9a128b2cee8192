import { splitDateRanges } from './dateRanges';

describe('splitDateRanges', () => {
  it.each([
    ['2023/05/02-2023/05/19', ['2023/05/02', '2023/05/19']],
    ['2023-05-02-2023-05-19', ['2023-05-02', '2023-05-19']],
    ['May 2, 2023 - May 19, 2023', ['May 2, 2023', 'May 19, 2023']],
    ['2023-05-02-', ['2023-05-02', '']],
    ['-2023/05/19', ['', '2023/05/19']],
    ['2023-05-19', ['', '2023-05-19']],
  ])('splits the range %s', (cell, expectedRange) => {
    expect(splitDateRanges(cell)).toEqual([expectedRange]);
  });

  it('keeps a read that has only a year apart from the read before it', () => {
    expect(splitDateRanges('2023/05/19, 2021')).toEqual([
      ['', '2023/05/19'],
      ['', '2021'],
    ]);
  });

  it('splits a list at its commas', () => {
    expect(splitDateRanges('2023-05-19, 2025-02-20')).toEqual([
      ['', '2023-05-19'],
      ['', '2025-02-20'],
    ]);
  });
});
