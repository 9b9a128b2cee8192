import type { CatalogueClient } from '@/services/catalogue';

import { createFakeControl, type FakeControl } from './fakeControl';

export interface FakeCatalogue extends CatalogueClient {
  control: FakeControl<'success' | 'empty' | 'timeout' | 'error'>;
}

export function createFakeCatalogue(): FakeCatalogue {
  const control = createFakeControl(['success', 'empty', 'timeout', 'error']);
  return { control, lookupIsbn: async () => null, searchTitle: async () => [] };
}
