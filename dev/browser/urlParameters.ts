import { isRightToLeftLanguage, resolveLanguage } from '@/domain/languages';
import { parseSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';

import { getFakeActions, getFakeControls, type FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_SCENARIO_NAME, getLoadedScenarioName, loadScenario } from '../scenarios/scenarios';

/** Applies the parameter `scenario`, then those named after a control, an action or a setting. */
export async function applyUrlParameters(
  parameters: URLSearchParams,
  services: Services,
  fakes: FakeServices,
): Promise<void> {
  const scenarioName = parameters.get('scenario');
  if (scenarioName !== null || getLoadedScenarioName(services) === null) {
    await loadScenario(services, fakes.billing, scenarioName ?? DEFAULT_SCENARIO_NAME);
  }

  for (const [name, value] of parameters) {
    getFakeControls(fakes)[name]?.setValue(value);
    getFakeActions(fakes)[name]?.run(value);
  }

  const { settings } = createStores(services.keyValueStorage);
  settings.setState((state) => parseSettings({ ...state, ...Object.fromEntries(parameters) }));
  const language = resolveLanguage(
    settings.getState().language,
    services.locale.getSystemLanguageTags(),
  );
  services.locale.setRightToLeft(isRightToLeftLanguage(language));
  document.documentElement.lang = language;
}
