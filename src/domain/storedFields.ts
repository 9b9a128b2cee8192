import type { Schema } from 'yup';

/** Returns `defaults` overridden by each field of `storedValue` that satisfies its schema. */
export function parseStoredFields<T extends object>(
  storedValue: unknown,
  schemas: Record<keyof T, Schema>,
  defaults: T,
): T {
  const storedFields = new Map(Object.entries(storedValue ?? {}));
  const validFields = Object.entries<Schema>(schemas)
    .filter(([name, schema]) => schema.isValidSync(storedFields.get(name), { strict: true }))
    .map(([name]) => [name, storedFields.get(name)]);
  return { ...defaults, ...Object.fromEntries(validFields) };
}
