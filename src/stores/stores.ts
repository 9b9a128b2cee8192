import { boolean, number, object, string } from 'yup';
import { createStore, type StoreApi } from 'zustand';

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { ReadingTimer } from '@/domain/readingTimer';
import { parseSettings, type Settings } from '@/domain/settings';
import { parseStoredFields } from '@/domain/storedFields';
import { createRequiredContext } from '@/services/createRequiredContext';
import type { KeyValueStorage } from '@/services/storage';

import { createPersistedStore } from './createPersistedStore';

interface TimerState {
  activeTimer: ReadingTimer | null;
}

interface PaywallState {
  /** The action that opened the Paywall. Runs after a successful purchase. */
  pendingAction: (() => void) | null;
}

export interface Stores {
  settings: StoreApi<Settings>;
  entitlement: StoreApi<Entitlement>;
  timer: StoreApi<TimerState>;
  paywall: StoreApi<PaywallState>;
}

const ENTITLEMENT_SCHEMAS = {
  isPro: boolean().required(),
  expiresAt: string().required().datetime(),
  inTrial: boolean().required(),
  lastCheckedAt: string().required().datetime(),
};

const TIMER_SCHEMAS = {
  activeTimer: object({
    bookId: string().required(),
    startedAtMs: number().required(),
    accumulatedMs: number().required(),
    resumedAtMs: number().defined().nullable(),
  }).required(),
};

export function createStores(storage: KeyValueStorage): Stores {
  return {
    settings: createPersistedStore(storage, 'settings', parseSettings),
    entitlement: createPersistedStore(storage, 'entitlement', (storedValue) =>
      parseStoredFields(storedValue, ENTITLEMENT_SCHEMAS, FREE_ENTITLEMENT),
    ),
    timer: createPersistedStore(storage, 'timer', (storedValue) =>
      parseStoredFields<TimerState>(storedValue, TIMER_SCHEMAS, { activeTimer: null }),
    ),
    paywall: createStore<PaywallState>(() => ({ pendingAction: null })),
  };
}

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
