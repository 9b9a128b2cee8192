import { createRateLimiter } from './rateLimiter';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('createRateLimiter', () => {
  it('separates concurrent permits by intervalMs', async () => {
    const { acquirePermit } = createRateLimiter(1000);

    const grantTimes = [acquirePermit(), acquirePermit(), acquirePermit()].map((permit) =>
      permit.then(() => Date.now()),
    );
    await jest.runAllTimersAsync();

    expect(await Promise.all(grantTimes)).toEqual([0, 1000, 2000]);
  });
});
