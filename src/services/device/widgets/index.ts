import type { WidgetService } from '../../widgets';

export function createDeviceWidgets(): WidgetService {
  throw new Error('Not implemented');
}
