import { getElapsedMs, getTimerMinutes, startTimer } from './readingTimer';

describe('getElapsedMs', () => {
  it('is 0 when the clock is set back before the start', () => {
    expect(getElapsedMs(startTimer('book', 5000), 1000)).toBe(0);
  });
});

describe('getTimerMinutes', () => {
  it.each([
    [0.1, 1],
    [32.4, 32],
    [32.5, 33],
    [360, 360],
    [361, null],
  ])('converts %d elapsed minutes to %s', (elapsedMinutes, expectedMinutes) => {
    expect(getTimerMinutes(startTimer('book', 0), elapsedMinutes * 60_000)).toBe(expectedMinutes);
  });
});
