import type { ComponentRef } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { moveFile } from './files';
import { deviceViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./files', () => ({ moveFile: jest.fn() }));

const OUTPUT_URI = 'file:///cache/card.png';
const view = { getBoundingClientRect: () => ({ width: 360, height: 600 }) } as ComponentRef<
  typeof View
>;

afterEach(() => jest.restoreAllMocks());

describe.each([
  { platform: 'ios', captureResult: '/tmp/capture.png', expectedSize: { width: 360, height: 600 } },
  {
    platform: 'android',
    captureResult: 'file:///tmp/capture.png',
    expectedSize: { width: 1080, height: 1800 },
  },
] as const)('writePng on $platform', ({ platform, captureResult, expectedSize }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(captureResult);
  });

  it('converts 1080 pixels at pixel ratio 3 to the unit of the native module', async () => {
    await deviceViewCapture.writePng(view, OUTPUT_URI, 1080);

    expect(captureRef).toHaveBeenLastCalledWith(view, { format: 'png', ...expectedSize });
  });

  it('moves the capture by its file URI', async () => {
    await deviceViewCapture.writePng(view, OUTPUT_URI, 1080);

    expect(moveFile).toHaveBeenLastCalledWith('file:///tmp/capture.png', OUTPUT_URI);
  });
});
