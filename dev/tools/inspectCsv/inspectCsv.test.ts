import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';
import { FIXTURE_DIRECTORY } from '@tests/csv/importCsv';

import { parseArguments } from './parseArguments';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'deckle-'));

function runTool(...args: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'index.ts'), ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: workingDirectory },
    },
  );
}

function writeInputFile(fileName: string, text: string) {
  writeFileSync(path.join(workingDirectory, fileName), text);
}

beforeAll(() => cpSync(FIXTURE_DIRECTORY, workingDirectory, { recursive: true }));
afterAll(() => rmSync(workingDirectory, { recursive: true }));

describe('inspect-csv', () => {
  it('prints the counts of the last file, and the searches and stats of all files', () => {
    const { stdout } = runTool(
      'basic.csv',
      'storygraph.csv',
      '--search',
      'borrowed',
      '--year',
      '2025',
    );

    expect(JSON.parse(stdout)).toMatchObject({
      addedCount: 3,
      skippedCount: 0,
      searches: { borrowed: ['Walden'] },
      stats: {
        finishedCount: 2,
        booksPerMonth: [0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
        averageRating: 4.75,
        averageLength: 435,
      },
    });
  });

  it('writes the export', () => {
    runTool('basic.csv', '--export', 'export.csv');

    expect(readFileSync(path.join(workingDirectory, 'export.csv'), 'utf8')).toContain('\nWalden,');
  });

  it('prints the reason for a refusal and exits 1', () => {
    expect(runTool('not-utf8.csv')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('not UTF-8'),
    });
  });

  it('asks for --date-order when the file is ambiguous', () => {
    writeInputFile('ambiguous.csv', 'Title,Date Read\nEmma,3/4/24');

    expect(runTool('ambiguous.csv').stderr).toMatch(/"3\/4\/24" in row 2 .* --date-order/);
  });

  it('prints a large report in full through a pipe', () => {
    writeInputFile('large.csv', generateGoodreadsCsv({ rowCount: 1000, seed: 1 }));

    expect(JSON.parse(runTool('large.csv').stdout).books).toHaveLength(1000);
  });
});

describe('parseArguments', () => {
  it.each([
    [[], 'Usage'],
    [['books.csv', '--year', '25'], '--year must be YYYY'],
    [['books.csv', '--date-order', 'ymd'], '--date-order must be dmy or mdy'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(() => parseArguments(args, workingDirectory)).toThrow(expectedMessage);
  });
});
