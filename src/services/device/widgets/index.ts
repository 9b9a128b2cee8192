import { Directory } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import { excludeFromBackup } from '../../../../modules/backup-exclusion';
import type { WidgetService } from '../../widgets';

import { replaceThumbnail } from './thumbnail';
import { updateWidgets } from './updateWidgets';

async function shareCover(coverUri: string | null): Promise<string | null> {
  excludeFromBackup(widgetsDirectory);
  return replaceThumbnail(new Directory(widgetsDirectory), coverUri);
}

export function createDeviceWidgets(): WidgetService {
  return {
    async writeSnapshot(snapshot) {
      // Without a thumbnail, the widgets draw the placeholder cover.
      const thumbnailUri = await shareCover(snapshot.coverUri).catch(() => null);
      updateWidgets(snapshot, thumbnailUri);
    },
  };
}
