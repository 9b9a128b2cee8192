import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/system';

/** A fake's behaviour switch. Tests, the preview's panel and URL parameters set it. */
export interface FakeControl<Value extends string = string> {
  options: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** An event that the preview's panel or a URL parameter can make a fake emit. */
export interface FakeAction {
  /** Omitted for an action without input. */
  defaultInput?: string;
  run(input: string): void;
}

/** Returns a control whose initial value is the first of `options`. */
export function createFakeControl<const Value extends string>(
  options: readonly [Value, ...Value[]],
): FakeControl<Value> {
  const store = createStore<Value>(() => options[0]);
  return {
    options,
    getValue: store.getState,
    setValue: (value) => store.setState(value, true),
    subscribe: store.subscribe,
  };
}
