import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function mockPermission(permission: { granted: boolean }) {
  jest
    .mocked(requestForegroundPermissionsAsync)
    .mockResolvedValue(permission as LocationPermissionResponse);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the coordinates of the position', async () => {
  mockPermission({ granted: true });
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 51.38, longitude: -2.36 } } as LocationObject);

  expect(await deviceLocation.getCurrentLocation()).toEqual({
    outcome: 'located',
    lat: 51.38,
    lng: -2.36,
  });
});

it('returns denied without the permission', async () => {
  mockPermission({ granted: false });

  expect(await deviceLocation.getCurrentLocation()).toEqual({ outcome: 'denied' });
});

it('returns unavailable when the position request rejects', async () => {
  mockPermission({ granted: true });
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getCurrentLocation()).toEqual({ outcome: 'unavailable' });
});

it('returns timeout after 15 seconds without a position', async () => {
  mockPermission({ granted: true });
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const resultPromise = deviceLocation.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await resultPromise).toEqual({ outcome: 'timeout' });
});
