// The extension selects the Android implementation, which Jest's iOS preset would skip.
import { updateWidgets } from '@/services/device/widgets/updateWidgets.ts';

import { buildBook } from '../builders';

import { buildSnapshot } from './buildSnapshot';
import { clearWidgetTimelines, readStoredWidget } from './expoWidgetsMock';
import { createWidgetRenderer, findProps, findRootModifier, getTexts } from './widgetRuntime';

jest.mock('expo-widgets', () => jest.requireActual('./expoWidgetsMock'));

const BOOK_WIDGETS = ['SmallBook', 'MediumBook'];
const GOAL_WIDGETS = ['SmallGoal', 'MediumGoal'];
const PRO_WIDGETS = ['MediumBook', ...GOAL_WIDGETS];

const renderLayout = createWidgetRenderer('android');

function renderWidget(name: string, { now = new Date(2026, 5, 15), colorScheme = 'light' } = {}) {
  const { layout, props } = readStoredWidget(name, now);
  return renderLayout(layout, props, { colorScheme }, now);
}

beforeEach(clearWidgetTimelines);

describe('the Android widget', () => {
  it.each([
    ['SmallBook', ['P', '64%', 'Persuasion']],
    ['MediumBook', ['P', 'NOW READING', 'Persuasion', 'Page 134 of 209', '24/30']],
    ['SmallGoal', ['24', 'of 30']],
    ['MediumGoal', ['24', 'of 30', '2026 GOAL', '24 of 30 books']],
  ])('%s shows its content', (name, expectedTexts) => {
    updateWidgets(buildSnapshot(), null);

    expect(getTexts(renderWidget(name))).toEqual(expectedTexts);
  });

  it.each([
    ['SmallBook', 'deckle://book/persuasion'],
    ['MediumBook', 'deckle://book/persuasion'],
    ['SmallGoal', 'deckle://stats'],
    ['MediumGoal', 'deckle://stats'],
  ])('%s opens %s', (name, expectedUrl) => {
    updateWidgets(buildSnapshot(), null);

    expect(findRootModifier(renderWidget(name), 'openURL').url).toBe(expectedUrl);
  });

  it.each([...BOOK_WIDGETS, ...GOAL_WIDGETS])(
    '%s shows the app name before the first launch',
    (name) => {
      expect(getTexts(renderWidget(name))).toEqual(['Deckle']);
    },
  );

  it.each(BOOK_WIDGETS)('%s shows the thumbnail', (name) => {
    updateWidgets(buildSnapshot(), 'file:///widgets/cover.jpg');

    expect(findProps(renderWidget(name), 'ImageView').source.uri).toBe('file:///widgets/cover.jpg');
  });

  it.each(BOOK_WIDGETS)('%s fills the bar to the fraction read', (name) => {
    updateWidgets(buildSnapshot(), null);

    expect(findProps(renderWidget(name), 'LinearProgressIndicatorView').progress).toBe(0.64);
  });

  it.each(BOOK_WIDGETS)('%s shows a prompt without a current book', (name) => {
    updateWidgets(buildSnapshot({ currentBook: null }), null);

    expect(getTexts(renderWidget(name))).toEqual(['Choose your next book']);
  });

  it.each(BOOK_WIDGETS)('%s shows the page in place of a bar without a page count', (name) => {
    const currentBook = buildBook({ currentPage: 57, pageCount: null });
    updateWidgets(buildSnapshot({ currentBook }), null);

    const nodes = renderWidget(name);

    expect(getTexts(nodes)).toContain('Page 57');
    expect(findProps(nodes, 'LinearProgressIndicatorView')).toBeUndefined();
  });

  it.each(GOAL_WIDGETS)('%s fills the ring to the fraction finished', (name) => {
    updateWidgets(buildSnapshot(), null);

    expect(findProps(renderWidget(name), 'CircularProgressIndicatorView').progress).toBe(0.8);
  });

  it.each(GOAL_WIDGETS)('%s shows a prompt without a goal', (name) => {
    updateWidgets(buildSnapshot({ goalProgress: { finishedCount: 3, targetBooks: null } }), null);

    expect(getTexts(renderWidget(name))).toEqual(['Set a reading goal']);
  });

  it.each(GOAL_WIDGETS)('%s shows a prompt when a year starts while the app is closed', (name) => {
    updateWidgets(buildSnapshot({ year: 2026 }), null);

    const nodes = renderWidget(name, { now: new Date(2027, 0, 1) });

    expect(getTexts(nodes)).toEqual(['Set a reading goal']);
  });

  it('SmallBook shows the book without Pro', () => {
    updateWidgets(buildSnapshot({ proDeadline: null }), null);

    expect(getTexts(renderWidget('SmallBook'))).toContain('Persuasion');
  });

  it.each(PRO_WIDGETS)('%s is locked and opens the Paywall without Pro', (name) => {
    updateWidgets(buildSnapshot({ proDeadline: null }), null);

    const nodes = renderWidget(name);

    expect(getTexts(nodes)).toEqual(['Unlock in app']);
    expect(findRootModifier(nodes, 'openURL').url).toBe('deckle://paywall');
  });

  it.each(PRO_WIDGETS)('%s locks when Pro ends while the app is closed', (name) => {
    const proDeadline = new Date(2026, 6, 1);
    updateWidgets(buildSnapshot({ proDeadline }), null);

    expect(getTexts(renderWidget(name, { now: proDeadline }))).toEqual(['Unlock in app']);
  });

  it('SmallBook takes the dark palette in dark mode', () => {
    updateWidgets(buildSnapshot({ themePreference: 'system' }), null);

    const nodes = renderWidget('SmallBook', { colorScheme: 'dark' });

    expect(findRootModifier(nodes, 'background').color).toBe('#1e1b18');
  });
});
