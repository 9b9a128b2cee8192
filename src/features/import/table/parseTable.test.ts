import { parse, unparse } from 'papaparse';

import { importCsv, readFixture } from '@tests/csv/importCsv';

import { parseTable } from './parseTable';

const CLEAN_CSV = readFixture('basic.csv').toString();
const RECORDS = parse<string[]>(CLEAN_CSV.trim()).data;
const [HEADER_LINE, ...ROW_LINES] = CLEAN_CSV.trim().split('\n');
const THREE_COLUMNS = 'Title,Author,My Review';

function parseRows(text: string) {
  return [...parseTable(text).rows];
}

describe('a re-saved file', () => {
  it.each([
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['CRLF line ends', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['semicolons', unparse(RECORDS, { delimiter: ';' })],
    ['tabs', unparse(RECORDS, { delimiter: '\t' })],
    ['vertical bars', unparse(RECORDS, { delimiter: '|' })],
    ['a space before each quoted cell', unparse(RECORDS, { delimiter: ', ', quotes: true })],
    ['a sep= line', `sep=;\n${unparse(RECORDS, { delimiter: ';' })}`],
    ['export details above the header', `Title,My "books\nExported,2025-01-02\n\n${CLEAN_CSV}`],
    ['empty rows', [HEADER_LINE, '', ',,,', '  ', ...ROW_LINES].join('\n')],
    ['a repeated header', `${CLEAN_CSV}${HEADER_LINE.toUpperCase()}\n`],
    ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\`\n`],
    ['reversed columns', unparse(RECORDS.map((cells) => cells.toReversed()))],
    ['underscores in the header', [HEADER_LINE.replaceAll(' ', '_'), ...ROW_LINES].join('\n')],
    ['a delimiter after every line', CLEAN_CSV.replaceAll('\n', ',\n')],
    ['a delimiter after every data row', `${HEADER_LINE}\n${ROW_LINES.join(',\n')},`],
  ])('gives the result of the clean file with %s', async (_name, text) => {
    const cleanResult = await importCsv(CLEAN_CSV);

    const { books, failedRows } = await importCsv(text);

    expect({ books, failedRows }).toEqual({ books: cleanResult.books, failedRows: [] });
  });
});

describe('quotes', () => {
  it.each([
    ['an unclosed quote', '"Emma,Austen,Good'],
    ['an unclosed quote after a space', 'Emma, "Austen,Good'],
    ['text after a closing quote', '"Emma" revised,Austen,Good'],
  ])('fails only the row with %s', async (_name, line) => {
    const text = [THREE_COLUMNS, line, 'Dracula,Stoker,', 'Walden,Thoreau,"Calm, slow"'].join('\n');

    expect(await importCsv(text)).toMatchObject({
      titles: ['Dracula', 'Walden'],
      failedRows: [{ rowNumber: 2, reason: 'strayQuote' }],
    });
  });

  it('keeps the rows after a quote that never closes', () => {
    const rows = parseRows(`Title\n"Emma${'\nDracula'.repeat(1000)}`);

    expect(rows.filter(({ defect }) => defect === null)).toHaveLength(1000);
  });

  it('keeps the rows between two stray quotes', async () => {
    const text = `${THREE_COLUMNS}\nEmma,Austen,"Good\nDracula,Stoker,\nWalden,Thoreau,Slow"`;

    expect((await importCsv(text)).titles).toEqual(['Dracula', 'Walden']);
  });

  it('makes no book of the remaining lines of a malformed cell', async () => {
    const text = `${THREE_COLUMNS}\nEmma,Austen,"Good\nShe said "no" twice\nThe end"\nWalden,Thoreau,`;

    expect((await importCsv(text)).titles).toEqual(['Walden']);
  });

  it('keeps a quote inside an unquoted cell', async () => {
    expect((await importCsv('Title\nThe 12" Single')).titles).toEqual(['The 12" Single']);
  });

  it('accepts quoted cells whose text has a space before a quote', () => {
    const rows = parseRows(`${THREE_COLUMNS}\n${unparse([['Emma', ' "', ', "']])}`);

    expect(rows).toMatchObject([{ cells: ['Emma', ' "', ', "'], defect: null }]);
  });

  it('accepts a multi-line cell between cells that contain delimiters', () => {
    const rows = parseRows(`${THREE_COLUMNS}\n"20,000 Leagues","Jules\nVerne","1,5"`);

    expect(rows).toMatchObject([{ defect: null }]);
  });

  it('reads a quoted cell of 1,000 lines', () => {
    const review = 'Line, with a comma\n'.repeat(1000);

    const rows = parseRows(`${THREE_COLUMNS}\nEmma,Austen,"${review}"`);

    expect(rows).toEqual([{ rowNumber: 2, cells: ['Emma', 'Austen', review], defect: null }]);
  });
});

describe('rows', () => {
  it('numbers rows as a spreadsheet does', () => {
    const rows = parseRows('My books\nTitle,My Review\nEmma,"One\nTwo"\n\nWalden,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  it.each([
    ['an empty surplus cell', `${THREE_COLUMNS}\nPamela, or Virtue,Richardson,\nEmma,Austen,`],
    ['a cell under no header', 'Title,Author,\nPamela, or Virtue,Richardson\nEmma,Austen,'],
  ])('fails a shifted row with %s', (_name, text) => {
    const rows = parseRows(text);

    expect(rows.map(({ defect }) => defect)).toEqual(['tooManyCells', null]);
  });

  it('imports and counts a row with too few cells', async () => {
    expect(await importCsv(`${THREE_COLUMNS}\nEmma`)).toMatchObject({
      titles: ['Emma'],
      unreadableCounts: { shortRow: 1 },
    });
  });
});

describe('refusals', () => {
  it.each([
    [' \n', { reason: 'emptyFile' }],
    ['Subtitle,Author\nA Novel,Austen', { reason: 'noTitleColumn' }],
    ['Title,Author,title', { reason: 'repeatedColumn', header: 'Title' }],
    ['Title,Author\nEmma,Austen\nAuthor,Title', { reason: 'secondTable', rowNumber: 3 }],
    ['Title,Author\nEmma,Austen\nTitle,Author,Rating', { reason: 'secondTable', rowNumber: 3 }],
  ])('refuses %j', async (text, refusal) => {
    await expect(importCsv(text)).rejects.toMatchObject({ refusal });
  });
});
