import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { devicePrinting, deviceSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

async function createCachedFile() {
  const file = new File(Paths.cache, 'input');
  await file.write('content');
  return file.uri;
}

/** Returns the file that the share sheet receives. */
async function shareFileOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const details = { fileName: 'library.csv', mimeType: 'text/csv' };
  await deviceSharing.shareFile(await createCachedFile(), details);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('deviceSharing', () => {
  it('shares the file under fileName', async () => {
    expect((await shareFileOn('ios')).name).toBe('library.csv');
  });

  it('deletes the file when the sheet closes on iOS', async () => {
    expect((await shareFileOn('ios')).exists).toBe(false);
  });

  it('retains the file for a day on Android', async () => {
    const sharedFile = await shareFileOn('android');
    jest.advanceTimersByTime(23 * HOUR_MS);

    await deviceSharing.deleteExpiredFiles();

    expect(sharedFile.exists).toBe(true);
  });

  it('deletes a retained file after a day', async () => {
    const sharedFile = await shareFileOn('android');
    jest.advanceTimersByTime(25 * HOUR_MS);

    await deviceSharing.deleteExpiredFiles();

    expect(sharedFile.exists).toBe(false);
  });
});

describe('devicePrinting', () => {
  it.each([
    ['ios', '<p></p><style>@page { margin: 0; }</style>'],
    ['android', '<p></p>'],
  ])('passes %s the HTML %s', async (platform, expectedHtml) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: await createCachedFile() });

    await devicePrinting.writePdf('<p></p>', new File(Paths.cache, 'journal.pdf').uri);

    expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toBe(expectedHtml);
  });
});
