import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

import { browserDatePicker } from './adapters/datePicker';
import { createBrowserFiles } from './adapters/files';
import { createBrowserImages } from './adapters/images';
import { createBrowserLocale } from './adapters/locale';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './adapters/pickers';
import { createBrowserPrinting, createBrowserSharing } from './adapters/sharing';
import { createBrowserSql } from './adapters/sql';
import { createBrowserViewCapture } from './adapters/viewCapture';

export async function createBrowserServices(): Promise<{
  services: Services;
  fakes: FakeServices;
}> {
  const [files, sql] = await Promise.all([createBrowserFiles(), createBrowserSql()]);
  const fakes = createFakeServices(files);
  const services: Services = {
    ...fakes,
    datePicker: browserDatePicker,
    documentPicker: createBrowserDocumentPicker(files),
    ids: { createId: randomUUID },
    images: createBrowserImages(files),
    keyValueStorage: window.localStorage,
    locale: createBrowserLocale(),
    photoPicker: createBrowserPhotoPicker(files),
    printing: createBrowserPrinting(files),
    sharing: createBrowserSharing(files),
    sql,
    viewCapture: createBrowserViewCapture(files),
  };
  return { services, fakes };
}
