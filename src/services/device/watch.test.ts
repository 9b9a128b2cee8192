import { Platform } from 'react-native';

import { requireWatchLinkModule } from '../../../modules/watch-link';

import { createDeviceWatchLink } from './watch';

jest.mock('../../../modules/watch-link');

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('createDeviceWatchLink', () => {
  it('passes the snapshot to the native module as JSON', async () => {
    const sendSnapshot = jest.fn();
    jest.mocked(requireWatchLinkModule).mockReturnValue({ sendSnapshot });

    await createDeviceWatchLink().sendSnapshot({ books: [] });

    expect(sendSnapshot).toHaveBeenCalledWith('{"books":[]}');
  });

  it('has an empty inbox on Android, without loading the native module', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await createDeviceWatchLink().readInbox()).toEqual([]);
    expect(requireWatchLinkModule).not.toHaveBeenCalled();
  });
});
