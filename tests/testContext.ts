import { openDatabase } from '@/database/openDatabase';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createNodeSql } from '@dev/node/nodeSql';
import { insertLibrary, type LibraryData } from '@dev/scenarios/libraryData';

/** Monday 15 June 2026 at noon, local time. */
export const TEST_NOW = new Date(2026, 5, 15, 12);

export function createTestServices() {
  const services = { ...createFakeServices(), sql: createNodeSql() };
  services.clock.setNow(TEST_NOW);
  return services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the fake services and a migrated `database` that holds `library`. It is a `WriteContext`. */
export async function createTestContext(library: Partial<LibraryData> = {}) {
  const services = createTestServices();
  const database = await openDatabase(services.sql);
  await insertLibrary(database, library);
  return { ...services, database };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Makes each SQL statement that matches `pattern` fail. By default: each write. */
export function failStatements({ sql }: TestServices, pattern = /^\s*(insert|update|delete)/i) {
  sql.onStatement = (statement) => {
    if (pattern.test(statement)) throw new Error(`Injected failure for statement: ${statement}`);
  };
}
