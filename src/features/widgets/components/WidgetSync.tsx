import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { WidgetSnapshot } from '@/services/widgets';

import { useWidgetSnapshot } from '../hooks/useWidgetSnapshot';

/**
 * Writes the widget snapshot at launch and whenever it changes. A failed write is not reported:
 * the widgets keep their content until the next change or launch.
 */
export function WidgetSync(): null {
  const { widgets } = useServices();
  const snapshot = useWidgetSnapshot();
  const { mutate: writeSnapshot } = useMutation({
    mutationFn: (newSnapshot: WidgetSnapshot) => widgets.writeSnapshot(newSnapshot),
    // Mutations in one scope run in order, so a slow write cannot overwrite a later one.
    scope: { id: 'widgets' },
  });

  useEffect(() => {
    if (snapshot) writeSnapshot(snapshot);
  }, [snapshot, writeSnapshot]);

  return null;
}
