import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listUnreferencedCoverPaths } from '@/database/coverRepository';
import { useDatabase } from '@/queries/DatabaseContext';
import { deleteCoverFiles, storePickedCover } from '@/services/coverFiles';
import { useServices } from '@/services/ServicesContext';

/**
 * Picks a photo and stores it as a cover file. Resolves to its `coverPath`, or to null if the reader
 * cancels. On unmount it deletes each of those files that no saved book references.
 */
export function useCoverPhotoPicker(): UseMutationResult<string | null, Error, void> {
  const services = useServices();
  const database = useDatabase();
  const [pickedPaths] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      if (pickedPaths.size === 0) return;
      // If the read fails, the startup cleanup deletes the files.
      void listUnreferencedCoverPaths(database, [...pickedPaths])
        .catch(() => [])
        .then((coverPaths) => deleteCoverFiles(services.files, coverPaths));
    },
    [database, pickedPaths, services],
  );

  return useMutation({
    async mutationFn() {
      const coverPath = await storePickedCover(services);
      if (coverPath !== null) pickedPaths.add(coverPath);
      return coverPath;
    },
  });
}
