import Constants from 'expo-constants';
import { object, string } from 'yup';

import { CATALOGUE_TIMEOUT_MS, type CatalogueClient } from '../catalogue';
import { createOpenLibraryClient } from '../openLibrary/createOpenLibraryClient';
import { createRateLimiter } from '../rateLimiter';

// Open Library allows one request a second, or three with a contact address in the User-Agent.
const ANONYMOUS_REQUEST_INTERVAL_MS = 1000;
const IDENTIFIED_REQUEST_INTERVAL_MS = 334;

const CONFIG_SCHEMA = object({
  baseUrl: string().required(),
  coversBaseUrl: string().required(),
  contactAddress: string().defined(),
});

/** Returns the client that `extra.catalogue` in the app config describes. */
export function createDeviceCatalogue(): CatalogueClient {
  const { baseUrl, coversBaseUrl, contactAddress } = CONFIG_SCHEMA.validateSync(
    Constants.expoConfig?.extra?.catalogue,
  );
  return createOpenLibraryClient({
    baseUrl,
    coversBaseUrl,
    userAgent: contactAddress ? `Deckle (${contactAddress})` : 'Deckle',
    timeoutMs: CATALOGUE_TIMEOUT_MS,
    rateLimiter: createRateLimiter(
      contactAddress ? IDENTIFIED_REQUEST_INTERVAL_MS : ANONYMOUS_REQUEST_INTERVAL_MS,
    ),
  });
}
