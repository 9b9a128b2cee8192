import * as fc from 'fast-check';

import { getBook } from '@/database/bookReads';
import { buildBook } from '@tests/builders';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

import { processInboxEntries } from './processInboxEntries';

const PAGE_COUNT = 300;

interface Simulation extends TestContext {
  loggedSessions: { id: string; endPage: number }[];
}

/** Removes the queued message at `index`, modulo the queue length. Empty if the queue is empty. */
function takeMessages({ watch }: Simulation, index: number) {
  const { queuedMessages } = watch.transport;
  return queuedMessages.splice(index % queuedMessages.length, 1);
}

async function drainInbox(context: TestContext) {
  await processInboxEntries(context, await context.watch.readInbox());
}

/** The operations that fast-check interleaves. Each receives a generated page or queue index. */
const OPERATIONS: Record<string, (simulation: Simulation, argument: number) => unknown> = {
  logSession({ watch, loggedSessions }, endPage) {
    loggedSessions.push({ id: watch.app.logSession({ bookId: 'emma', endPage }), endPage });
  },
  relaunchWatch: ({ watch }) => watch.app.resendSessions(),
  dropMessage: takeMessages,
  repeatMessage(simulation, index) {
    const messages = takeMessages(simulation, index);
    simulation.watch.transport.queuedMessages.push(...messages, ...messages);
  },
  deliverOutOfOrder(simulation, index) {
    takeMessages(simulation, index).forEach(simulation.watch.transport.deliverMessage);
  },
  drainInbox,
  async drainWithWriteError(simulation) {
    const { onStatement } = simulation.sql;
    failStatements(simulation, /^insert into "watchDeliveries"/);
    await drainInbox(simulation);
    simulation.sql.onStatement = onStatement;
  },
  drainWithoutAcknowledgement: (simulation) =>
    drainInbox({
      ...simulation,
      watch: { ...simulation.watch, acknowledgeSession: async () => {} },
    }),
};

const STEPS = fc.array(
  fc.record({ name: fc.constantFrom(...Object.keys(OPERATIONS)), argument: fc.nat(PAGE_COUNT) }),
  { maxLength: 80, size: 'max' },
);

/** Runs `steps` on an unreliable link, then reconnects, relaunches the watch and drains the inbox. */
async function runSimulation(steps: { name: string; argument: number }[]) {
  const book = buildBook({ id: 'emma', status: 'reading', pageCount: PAGE_COUNT });
  const context = await createTestContext({ books: [book] });
  const simulation: Simulation = { ...context, loggedSessions: [] };

  simulation.watch.control.setValue('disconnected');
  for (const { name, argument } of steps) await OPERATIONS[name](simulation, argument);

  simulation.watch.control.setValue('connected');
  simulation.watch.app.resendSessions();
  await drainInbox(simulation);
  return simulation;
}

function checkProperty(assertResult: (simulation: Simulation) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(STEPS, async (steps) => assertResult(await runSimulation(steps))),
    { seed: 10, numRuns: 100 },
  );
}

describe('with dropped, repeated and reordered messages and acknowledgements', () => {
  it('stores each session exactly once', () =>
    checkProperty(async ({ database, loggedSessions }) => {
      const sessions = await database.selectFrom('sessions').select(['id', 'endPage']).execute();

      expect(sessions).toHaveLength(loggedSessions.length);
      expect(sessions).toEqual(expect.arrayContaining(loggedSessions));
    }));

  it('advances currentPage to the highest endPage', () =>
    checkProperty(async ({ database, loggedSessions }) => {
      const { currentPage } = await getBook(database, 'emma');

      expect(currentPage).toBe(Math.max(0, ...loggedSessions.map(({ endPage }) => endPage)));
    }));

  it('empties the watch queue and the inbox', () =>
    checkProperty(async ({ watch }) => {
      expect(watch.app.getPendingCount()).toBe(0);
      expect(await watch.readInbox()).toEqual([]);
    }));
});
