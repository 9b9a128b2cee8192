import { Directory, Paths } from 'expo-file-system';

import type { Services } from '../services';

import { createDeviceBilling } from './billing';
import { createDeviceCatalogue } from './catalogue';
import { deviceDatePicker } from './datePicker';
import { createDeviceFiles } from './files';
import { deviceImages } from './images';
import { deviceLocale } from './locale';
import { deviceLocation } from './location';
import { createDeviceDocumentPicker, createDevicePhotoPicker } from './pickers';
import { deviceScanner } from './scanner';
import { deviceScreenReader } from './screenReader';
import { devicePrinting, deviceSharing } from './sharing';
import { createDataDirectory, createDeviceKeyValueStorage, createDeviceSql } from './storage';
import { deviceClock, deviceConnectivity, deviceIds, deviceTextSize } from './system';
import { deviceViewCapture } from './viewCapture';
import { createDeviceWatchLink } from './watch';
import { createDeviceWidgets } from './widgets';

/** Returns the phone's services. The database, settings and files are kept under `directoryName`. */
export function createDeviceServices(directoryName: string): Services {
  const dataDirectory = createDataDirectory(directoryName);
  const temporaryDirectory = new Directory(Paths.cache, directoryName);

  return {
    billing: createDeviceBilling(),
    catalogue: createDeviceCatalogue(),
    clock: deviceClock,
    connectivity: deviceConnectivity,
    datePicker: deviceDatePicker,
    documentPicker: createDeviceDocumentPicker(temporaryDirectory),
    files: createDeviceFiles(new Directory(dataDirectory, 'covers'), temporaryDirectory),
    ids: deviceIds,
    images: deviceImages,
    keyValueStorage: createDeviceKeyValueStorage(dataDirectory),
    locale: deviceLocale,
    location: deviceLocation,
    photoPicker: createDevicePhotoPicker(temporaryDirectory),
    printing: devicePrinting,
    scanner: deviceScanner,
    screenReader: deviceScreenReader,
    sharing: deviceSharing,
    sql: createDeviceSql(dataDirectory),
    textSize: deviceTextSize,
    viewCapture: deviceViewCapture,
    watch: createDeviceWatchLink(),
    widgets: createDeviceWidgets(),
  };
}
