import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import { buildSnapshot } from '@tests/widgets/buildSnapshot';

import { excludeFromBackup } from '../../../../modules/backup-exclusion';
import { deviceImages } from '../images';

import { createDeviceWidgets } from './index';
import { updateWidgets } from './updateWidgets';

jest.mock('expo-widgets', () => ({ widgetsDirectory: 'file:///widgets/' }));
jest.mock('../../../../modules/backup-exclusion');
jest.mock('../images', () => ({ deviceImages: { writeReducedJpeg: jest.fn() } }));
jest.mock('./updateWidgets', () => ({ updateWidgets: jest.fn() }));

const directory = new Directory(widgetsDirectory);
const writeReducedJpeg = jest.mocked(deviceImages.writeReducedJpeg);

function writeSnapshot(coverUri: string | null) {
  return createDeviceWidgets().writeSnapshot(buildSnapshot({ coverUri }));
}

beforeEach(() => {
  jest.clearAllMocks();
  directory.create({ intermediates: true });
  writeReducedJpeg.mockImplementation(async (_inputUri, outputUri) => new File(outputUri).create());
});

afterEach(() => directory.delete());

describe('createDeviceWidgets', () => {
  it('passes the thumbnail to the widgets', async () => {
    await writeSnapshot('file:///covers/emma.jpg');

    expect(updateWidgets).toHaveBeenCalledWith(expect.anything(), 'file:///widgets/emma.jpg');
  });

  it('excludes the thumbnail directory from backups', async () => {
    await writeSnapshot('file:///covers/emma.jpg');

    expect(excludeFromBackup).toHaveBeenCalledWith('file:///widgets/');
  });

  it('reuses the thumbnail of an unchanged cover', async () => {
    await writeSnapshot('file:///covers/emma.jpg');

    await writeSnapshot('file:///covers/emma.jpg');

    expect(writeReducedJpeg).toHaveBeenCalledTimes(1);
  });

  it('deletes the thumbnail of the previous cover', async () => {
    await writeSnapshot('file:///covers/emma.jpg');

    await writeSnapshot('file:///covers/persuasion.jpg');

    expect(directory.list().map(({ name }) => name)).toEqual(['persuasion.jpg']);
  });

  it('deletes the thumbnail when there is no cover', async () => {
    await writeSnapshot('file:///covers/emma.jpg');

    await writeSnapshot(null);

    expect(directory.list()).toEqual([]);
  });

  it('updates the widgets without a thumbnail when the cover cannot be read', async () => {
    writeReducedJpeg.mockRejectedValue(new Error('Injected failure'));

    await writeSnapshot('file:///covers/emma.jpg');

    expect(updateWidgets).toHaveBeenCalledWith(expect.anything(), null);
  });
});
