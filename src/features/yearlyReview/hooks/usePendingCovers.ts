import { useCallback, useState } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';

/** Counts one cover as pending until the returned function is called. */
type RegisterPendingCover = () => () => void;

export const [PendingCoverContext, useRegisterPendingCover] =
  createRequiredContext<RegisterPendingCover>('PendingCoverContext');

interface PendingCovers {
  hasPendingCovers: boolean;
  /** The value for `PendingCoverContext`. */
  registerPendingCover: RegisterPendingCover;
}

export function usePendingCovers(): PendingCovers {
  const [pendingCount, setPendingCount] = useState(0);
  const registerPendingCover = useCallback(() => {
    setPendingCount((count) => count + 1);
    return () => setPendingCount((count) => count - 1);
  }, []);
  return { hasPendingCovers: pendingCount > 0, registerPendingCover };
}
