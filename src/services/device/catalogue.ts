import type { CatalogueClient } from '../catalogue';

export function createDeviceCatalogue(): CatalogueClient {
  throw new Error('Not implemented');
}
