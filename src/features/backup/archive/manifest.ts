import { number, object, string } from 'yup';

import { BACKUP_TABLES, type RowCounts } from '@/database/backupRepository';
import type { Instant } from '@/domain/localDate';
import { parseSettings, type Settings } from '@/domain/settings';

import type { LibraryContents } from '../libraryContents';

import { FORMAT_NAME, FORMAT_VERSION, InvalidArchiveError } from './archiveFormat';
import { isInstant } from './valuePredicates';

export interface Manifest extends LibraryContents {
  format: typeof FORMAT_NAME;
  version: number;
  createdAt: Instant;
  settings: Settings;
}

/** The fields that every version of the format has. */
const HEADER_SCHEMA = object({
  format: string().required().oneOf([FORMAT_NAME]),
  version: number().required().integer().min(1),
}).required();

const COUNT_SCHEMA = number().required().integer().min(0);

const BODY_SCHEMA = object({
  createdAt: string().required().datetime().test(isInstant),
  rowCounts: object(
    Object.fromEntries(BACKUP_TABLES.map((table) => [table, COUNT_SCHEMA])),
  ).required(),
  coverCount: COUNT_SCHEMA,
  settings: object().required(),
});

export function parseManifest(value: unknown): Manifest {
  if (!HEADER_SCHEMA.isValidSync(value, { strict: true })) {
    throw new InvalidArchiveError(
      'foreign',
      `The manifest lacks format "${FORMAT_NAME}" or version`,
    );
  }
  const { version } = value;
  if (version > FORMAT_VERSION) {
    throw new InvalidArchiveError('newer', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (!BODY_SCHEMA.isValidSync(value, { strict: true })) {
    throw new InvalidArchiveError(
      'corrupted',
      'Invalid createdAt, rowCounts, coverCount or settings',
    );
  }
  return {
    format: FORMAT_NAME,
    version,
    createdAt: value.createdAt,
    rowCounts: value.rowCounts as RowCounts,
    coverCount: value.coverCount,
    settings: parseSettings(value.settings),
  };
}
