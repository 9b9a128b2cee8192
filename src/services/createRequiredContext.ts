import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is mounted above the caller. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);

  function useRequiredValue(): T {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }

  return [context, useRequiredValue];
}
