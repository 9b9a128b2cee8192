import type { BillingService } from './billing';
import type { CatalogueClient } from './catalogue';
import type { FileService, ImageService } from './files';
import type { LocaleService } from './locale';
import type { LocationService } from './location';
import type { DatePickerService, DocumentPicker, PhotoPicker } from './pickers';
import type { ScannerService } from './scanner';
import type { ScreenReaderService } from './screenReader';
import type { PrintService, SharingService } from './sharing';
import type { KeyValueStorage, SqlService } from './storage';
import type { Clock, ConnectivityService, IdGenerator, TextSizeService } from './system';
import type { ViewCaptureService } from './viewCapture';
import type { WatchLink } from './watch';
import type { WidgetService } from './widgets';

/** Everything that the entry point injects into the app. */
export interface Services {
  billing: BillingService;
  catalogue: CatalogueClient;
  clock: Clock;
  connectivity: ConnectivityService;
  datePicker: DatePickerService;
  documentPicker: DocumentPicker;
  files: FileService;
  ids: IdGenerator;
  images: ImageService;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  location: LocationService;
  photoPicker: PhotoPicker;
  printing: PrintService;
  scanner: ScannerService;
  screenReader: ScreenReaderService;
  sharing: SharingService;
  sql: SqlService;
  textSize: TextSizeService;
  viewCapture: ViewCaptureService;
  watch: WatchLink;
  widgets: WidgetService;
}
