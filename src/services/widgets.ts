export interface WidgetService {
  writeSnapshot(snapshot: unknown): Promise<void>;
}
