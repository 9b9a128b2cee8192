import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useStores } from './stores';

/** Returns the value of the setting `name` and a function that stores a new value. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state[name]);
  return [value, (newValue) => settings.setState({ [name]: newValue })];
}
