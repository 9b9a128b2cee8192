import { getGoalFraction } from './goal';

describe('getGoalFraction', () => {
  it.each([
    { finishedCount: 3, targetBooks: 12, expectedFraction: 0.25 },
    { finishedCount: 15, targetBooks: 12, expectedFraction: 1 },
    { finishedCount: 3, targetBooks: null, expectedFraction: 0 },
  ])(
    'returns $expectedFraction for $finishedCount of $targetBooks',
    ({ expectedFraction, ...progress }) => {
      expect(getGoalFraction(progress)).toBe(expectedFraction);
    },
  );
});
