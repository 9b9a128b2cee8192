import { registerDevMenuItems } from 'expo-dev-client';
import type { ComponentType } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createFakeServices, getFakeControls } from '../fakes/createFakeServices';
import { createFakeDownload } from '../fakes/memoryFiles';
import { persistControls } from '../fakes/persistControls';
import {
  DEFAULT_SCENARIO_NAME,
  getLoadedScenarioName,
  loadScenario,
  SCENARIO_NAMES,
} from '../scenarios/scenarios';

/** Differs from the production directory, so that a scenario never overwrites a real library. */
const DEVELOPMENT_DIRECTORY_NAME = 'development';
const BROWSER_ONLY_CONTROLS = ['camera', 'location', 'fontScale'];

/** Returns the app on the real camera, SQLite and files. The controls are in the developer menu. */
export async function createPhoneRoot(): Promise<ComponentType> {
  const fakes = createFakeServices();
  const { billing, catalogue, connectivity, watch, widgets } = fakes;
  const deviceServices = createDeviceServices(DEVELOPMENT_DIRECTORY_NAME);
  const services = {
    ...deviceServices,
    files: {
      ...deviceServices.files,
      downloadFile: createFakeDownload(fakes.files.downloads, deviceServices.files.writeBytes),
    },
    billing,
    catalogue,
    connectivity,
    watch,
    widgets,
  };
  const controls = getFakeControls(fakes);

  persistControls(controls, services.keyValueStorage);
  if (getLoadedScenarioName(services) === null)
    await loadScenario(services, billing, DEFAULT_SCENARIO_NAME);

  await registerDevMenuItems([
    ...SCENARIO_NAMES.map((name) => ({
      name: `scenario: ${name}`,
      callback: () => loadScenario(services, billing, name).then(services.locale.reloadApp),
    })),
    ...Object.entries(controls)
      .filter(([name]) => !BROWSER_ONLY_CONTROLS.includes(name))
      .flatMap(([name, control]) =>
        control.options.map((option) => ({
          name: `${name}: ${option}`,
          callback: () => control.setValue(option),
        })),
      ),
    ...Object.entries(watch.actions).map(([name, action]) => ({
      name,
      callback: () => action.run(action.defaultInput ?? ''),
    })),
  ]);

  return function PhoneRoot() {
    return <App services={services} />;
  };
}
