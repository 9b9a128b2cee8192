import { sql } from 'kysely';

import { openDatabase } from '@/database/openDatabase';
import { FREE_BOOK_LIMIT, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';

import type { BillingState, FakeBilling } from '../fakes/billing';

import { generateLibrary } from './generateLibrary';
import { createEmptyLibrary, insertLibrary, type LibraryData } from './libraryData';
import { buildSampleLibrary } from './sampleLibrary';

interface Scenario {
  billingState: BillingState;
  buildLibrary(now: Date): LibraryData;
}

export const DEFAULT_SCENARIO_NAME = 'sample';
const SCENARIO_STORAGE_KEY = 'dev.scenario';

const SCENARIOS: Record<string, Scenario> = {
  sample: { billingState: 'active', buildLibrary: (now) => buildSampleLibrary(now, 24) },
  empty: { billingState: 'free', buildLibrary: createEmptyLibrary },
  limit: { billingState: 'free', buildLibrary: (now) => buildSampleLibrary(now, FREE_BOOK_LIMIT) },
  large: {
    billingState: 'active',
    buildLibrary: (now) => generateLibrary({ bookCount: 10_000, seed: 1, now }),
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Returns the scenario that was loaded last, or null on the first launch. */
export function getLoadedScenarioName(services: Services): string | null {
  return services.keyValueStorage.getItem(SCENARIO_STORAGE_KEY);
}

/** Replaces the development library, timer and subscription with those of the scenario `name`. */
export async function loadScenario(
  services: Services,
  billing: FakeBilling,
  name: string,
): Promise<void> {
  const scenario = SCENARIOS[name];
  if (scenario === undefined)
    throw new Error(`scenario "${name}" is not one of ${SCENARIO_NAMES.join(', ')}`);

  const database = await openDatabase(services.sql);
  for (const table of ['books', 'shelves', 'goals', 'watchDeliveries'] as const) {
    await database.deleteFrom(table).execute();
  }
  await insertLibrary(database, scenario.buildLibrary(services.clock.getNow()));
  await sql`vacuum`.execute(database);

  const { timer, entitlement } = createStores(services.keyValueStorage);
  timer.setState({ activeTimer: null });
  entitlement.setState(FREE_ENTITLEMENT);
  billing.control.setValue(scenario.billingState);
  services.keyValueStorage.setItem(SCENARIO_STORAGE_KEY, name);
}
