import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { setGoalTarget } from './goalRepository';

const GOALS = [
  { year: 2025, targetBooks: 10 },
  { year: 2026, targetBooks: 12 },
];

describe('setGoalTarget', () => {
  it.each([
    {
      targetBooks: 30,
      expectedGoals: [
        { year: 2025, targetBooks: 10 },
        { year: 2026, targetBooks: 30 },
      ],
    },
    { targetBooks: null, expectedGoals: [{ year: 2025, targetBooks: 10 }] },
  ])(
    'applies targetBooks $targetBooks to one year atomically',
    async ({ targetBooks, expectedGoals }) => {
      const context = await createTestContext({ goals: GOALS });

      await expectAtomicWrite(context, () => setGoalTarget(context, 2026, targetBooks));

      expect(await context.database.selectFrom('goals').selectAll().execute()).toEqual(
        expectedGoals,
      );
    },
  );
});
