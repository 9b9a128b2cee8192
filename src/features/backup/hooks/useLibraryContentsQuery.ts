import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import { getLibraryContents, type LibraryContents } from '../libraryContents';

export function useLibraryContentsQuery(): UseQueryResult<LibraryContents> {
  return useDatabaseQuery(['libraryContents'], getLibraryContents, { gcTime: 0 });
}
