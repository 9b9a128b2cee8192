import type { Services } from '@/services/services';

import { createFakeBilling } from './billing';
import { createFakeCatalogue } from './catalogue';
import { createFakeConnectivity } from './connectivity';
import { fakeDatePicker } from './datePicker';
import type { FakeAction, FakeControl } from './fakeControl';
import { createFakeImages } from './images';
import { createFakeLocale } from './locale';
import { createFakeLocation } from './location';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createFakeDocumentPicker, createFakePhotoPicker } from './pickers';
import { createFakeScanner } from './scanner';
import { createFakeScreenReader } from './screenReader';
import { createFakePrinting, createFakeSharing } from './sharing';
import { createFakeClock, createSequentialIds } from './system';
import { createFakeTextSize } from './textSize';
import { createFakeViewCapture } from './viewCapture';
import { createFakeWatch } from './watch';
import { createFakeWidgets } from './widgets';

/** Returns an in-memory implementation of every service except SQL, which is always real SQLite. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- FakeServices is inferred from it
export function createFakeServices(files: MemoryFiles = createMemoryFiles()) {
  const clock = createFakeClock();
  return {
    billing: createFakeBilling(clock),
    catalogue: createFakeCatalogue(files),
    clock,
    connectivity: createFakeConnectivity(),
    datePicker: fakeDatePicker,
    documentPicker: createFakeDocumentPicker(files),
    files,
    ids: createSequentialIds(),
    images: createFakeImages(files),
    keyValueStorage: createMemoryStorage(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    photoPicker: createFakePhotoPicker(files),
    printing: createFakePrinting(files),
    scanner: createFakeScanner(),
    screenReader: createFakeScreenReader(),
    sharing: createFakeSharing(files),
    textSize: createFakeTextSize(),
    viewCapture: createFakeViewCapture(files),
    watch: createFakeWatch(clock),
    widgets: createFakeWidgets(),
  } satisfies Omit<Services, 'sql'>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the controls of `fakes` by URL parameter name. */
export function getFakeControls(fakes: FakeServices): Record<string, FakeControl> {
  return {
    billing: fakes.billing.control,
    purchase: fakes.billing.purchaseControl,
    catalogue: fakes.catalogue.control,
    network: fakes.connectivity.control,
    camera: fakes.scanner.control,
    location: fakes.location.control,
    watch: fakes.watch.control,
    fontScale: fakes.textSize.control,
  };
}

/** Returns the actions of `fakes` by URL parameter name. */
export function getFakeActions(fakes: FakeServices): Record<string, FakeAction> {
  return { ...fakes.scanner.actions, ...fakes.watch.actions };
}
