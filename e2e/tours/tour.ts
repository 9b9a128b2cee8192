import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { LanguageTag } from '@/domain/languages';
import { createI18n } from '@/i18n/createI18n';

import { findControl, openPreview } from '../preview';

export interface TourContext {
  page: Page;
  /** Translates into the language of the run, so that a tour works in every language. */
  t: TFunction;
  /** Loads the preview. `parameters` default to the sample scenario. */
  openApp(path?: string, parameters?: Record<string, string>): Promise<void>;
  /** Presses the control whose accessible name starts with `name`. */
  pressControl(
    name: string,
    role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'link',
  ): Promise<void>;
  fillField(name: string, text: string): Promise<void>;
  /** Marks the visible state. Each caller of `runTour` decides what to do with it. */
  captureState(stateName: string): Promise<void>;
}

/** Visits each screen and state of a feature. It is the default export of a `*.tour.ts` file. */
type Tour = (context: TourContext) => Promise<void>;

const TOUR_SUFFIX = '.tour.ts';

export const TOUR_NAMES = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(TOUR_SUFFIX))
  .map((fileName) => fileName.replace(TOUR_SUFFIX, ''));

interface TourOptions extends Pick<TourContext, 'page' | 'captureState'> {
  /** URL parameters for every page load, such as `theme`, `language` and `fontScale`. */
  parameters: Record<string, string>;
}

export async function runTour(tourName: string, { page, parameters, captureState }: TourOptions) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- tours are discovered at run time
  const tour: Tour = require(`./${tourName}${TOUR_SUFFIX}`).default;
  await tour({
    page,
    t: createI18n((parameters.language ?? 'en') as LanguageTag).t,
    openApp: (path, tourParameters) =>
      openPreview(page, path, { scenario: 'sample', ...parameters, ...tourParameters }),
    pressControl: (name, role = 'button') => findControl(page, role, name).click(),
    fillField: (name, text) => findControl(page, 'textbox', name).fill(text),
    captureState,
  });
}
