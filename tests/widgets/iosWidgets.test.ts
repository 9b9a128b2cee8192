import { updateWidgets } from '@/services/device/widgets/updateWidgets.ios';

import { buildBook } from '../builders';

import { buildSnapshot } from './buildSnapshot';
import { clearWidgetTimelines, readStoredWidget } from './expoWidgetsMock';
import { createWidgetRenderer, findProps, findRootModifier, getTexts } from './widgetRuntime';

jest.mock('expo-widgets', () => jest.requireActual('./expoWidgetsMock'));

const NOW = new Date(2026, 5, 15);

const HOME_SCREEN = {
  showsContainerBackground: true,
  widgetRenderingMode: 'fullColor',
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const SMALL = { ...HOME_SCREEN, widgetFamily: 'systemSmall' };

const ENVIRONMENTS = {
  small: SMALL,
  medium: { ...HOME_SCREEN, widgetFamily: 'systemMedium' },
  large: { ...HOME_SCREEN, widgetFamily: 'systemLarge' },
  standBy: { ...SMALL, showsContainerBackground: false },
  circular: { widgetFamily: 'accessoryCircular' },
  rectangular: { widgetFamily: 'accessoryRectangular' },
  inline: { widgetFamily: 'accessoryInline' },
  smallDark: { ...SMALL, colorScheme: 'dark' },
  smallTinted: { ...SMALL, showsContainerBackground: false, widgetRenderingMode: 'accented' },
  smallIos16: { ...SMALL, widgetContentMargins: undefined },
};

const PRO_PLACEMENTS = ['medium', 'large', 'standBy', 'circular', 'rectangular', 'inline'] as const;
const PLACEMENTS = ['small', ...PRO_PLACEMENTS] as const;

const renderLayout = createWidgetRenderer('ios');

function renderWidget(subject: 'Book' | 'Goal', placement: keyof typeof ENVIRONMENTS, now = NOW) {
  const environment = ENVIRONMENTS[placement];
  const screenName = environment.widgetFamily.startsWith('accessory') ? 'LockScreen' : 'HomeScreen';
  const { layout, props } = readStoredWidget(screenName + subject, now);
  return renderLayout(layout, props, environment, now);
}

beforeEach(clearWidgetTimelines);

describe('the iOS current-book widget', () => {
  it.each([
    ['small', ['P', '64%', 'Persuasion']],
    ['medium', ['P', 'NOW READING', 'Persuasion', 'Page 134 of 209', '24/30']],
    [
      'large',
      [
        'P',
        'NOW READING',
        'Persuasion',
        'Jane Austen',
        '64%',
        'Page 134 of 209',
        '24/30',
        '2026 GOAL',
        '24 of 30 books',
      ],
    ],
    ['standBy', ['P', '64%', 'Persuasion']],
    ['circular', ['64%']],
    ['rectangular', ['Persuasion', '64%']],
    ['inline', ['64% · Persuasion']],
  ] as const)('shows the book (%s)', (placement, expectedTexts) => {
    updateWidgets(buildSnapshot(), null);

    expect(getTexts(renderWidget('Book', placement))).toEqual(expectedTexts);
  });

  it.each(PLACEMENTS)('opens the book (%s)', (placement) => {
    updateWidgets(buildSnapshot(), null);

    const { url } = findRootModifier(renderWidget('Book', placement), 'widgetURL');

    expect(url).toBe('deckle://book/persuasion');
  });

  it.each(PLACEMENTS)('shows the app name before the first launch (%s)', (placement) => {
    expect(getTexts(renderWidget('Book', placement))).toEqual(['Deckle']);
  });

  it.each(PLACEMENTS)('shows a prompt without a current book (%s)', (placement) => {
    updateWidgets(buildSnapshot({ currentBook: null }), null);

    expect(getTexts(renderWidget('Book', placement))).toEqual(['Choose your next book']);
  });

  it.each(PLACEMENTS)('shows the page in place of a bar without a page count (%s)', (placement) => {
    const currentBook = buildBook({ currentPage: 57, pageCount: null });
    updateWidgets(buildSnapshot({ currentBook }), null);

    const nodes = renderWidget('Book', placement);

    expect(getTexts(nodes)).toContainEqual(expect.stringContaining('Page 57'));
    expect(findProps(nodes, 'ProgressView')).toBeUndefined();
  });

  it('fills the bar to the fraction read', () => {
    updateWidgets(buildSnapshot(), null);

    expect(findProps(renderWidget('Book', 'small'), 'ProgressView').value).toBe(0.64);
  });

  it('shows the thumbnail', () => {
    updateWidgets(buildSnapshot(), 'file:///widgets/cover.jpg');

    const { uiImage } = findProps(renderWidget('Book', 'small'), 'ImageView');

    expect(uiImage).toBe('file:///widgets/cover.jpg');
  });

  it.each(['small', 'smallTinted'] as const)('shows the book without Pro (%s)', (placement) => {
    updateWidgets(buildSnapshot({ proDeadline: null }), null);

    expect(getTexts(renderWidget('Book', placement))).toContain('Persuasion');
  });

  it.each(PRO_PLACEMENTS)('is locked and opens the Paywall without Pro (%s)', (placement) => {
    updateWidgets(buildSnapshot({ proDeadline: null }), null);

    const nodes = renderWidget('Book', placement);

    expect(getTexts(nodes)).toEqual(['Unlock in app']);
    expect(findRootModifier(nodes, 'widgetURL').url).toBe('deckle://paywall');
  });

  it.each(PRO_PLACEMENTS)('locks when Pro ends while the app is closed (%s)', (placement) => {
    const proDeadline = new Date(2026, 6, 1);
    updateWidgets(buildSnapshot({ proDeadline }), null);

    expect(getTexts(renderWidget('Book', placement, proDeadline))).toEqual(['Unlock in app']);
  });
});

describe('the iOS goal widget', () => {
  it.each([
    ['small', ['24', 'of 30']],
    ['medium', ['24', 'of 30', '2026 GOAL', '24 of 30 books']],
    ['large', ['2026 GOAL', '24', 'of 30', '24 of 30 books']],
    ['standBy', ['24', 'of 30']],
    ['circular', ['24/30']],
    ['rectangular', ['2026 GOAL', '24/30']],
    ['inline', ['24 of 30 books']],
  ] as const)('shows the goal (%s)', (placement, expectedTexts) => {
    updateWidgets(buildSnapshot(), null);

    expect(getTexts(renderWidget('Goal', placement))).toEqual(expectedTexts);
  });

  it('fills the ring to the fraction finished', () => {
    updateWidgets(buildSnapshot(), null);

    expect(findProps(renderWidget('Goal', 'small'), 'GaugeView').value).toBe(0.8);
  });

  it.each(PLACEMENTS)('opens Stats (%s)', (placement) => {
    updateWidgets(buildSnapshot(), null);

    const { url } = findRootModifier(renderWidget('Goal', placement), 'widgetURL');

    expect(url).toBe('deckle://stats');
  });

  it.each(PLACEMENTS)('shows the app name before the first launch (%s)', (placement) => {
    expect(getTexts(renderWidget('Goal', placement))).toEqual(['Deckle']);
  });

  it.each(PLACEMENTS)('shows a prompt without a goal (%s)', (placement) => {
    updateWidgets(buildSnapshot({ goalProgress: { finishedCount: 3, targetBooks: null } }), null);

    expect(getTexts(renderWidget('Goal', placement))).toEqual(['Set a reading goal']);
  });

  it.each(PLACEMENTS)(
    'shows a prompt when a year starts while the app is closed (%s)',
    (placement) => {
      updateWidgets(buildSnapshot({ year: 2026 }), null);

      const nodes = renderWidget('Goal', placement, new Date(2027, 0, 1));

      expect(getTexts(nodes)).toEqual(['Set a reading goal']);
    },
  );

  it.each(PLACEMENTS)('is locked without Pro (%s)', (placement) => {
    updateWidgets(buildSnapshot({ proDeadline: null }), null);

    expect(getTexts(renderWidget('Goal', placement))).toEqual(['Unlock in app']);
  });
});

describe('the iOS widget colours', () => {
  it.each([
    ['small', '#fcf8f0'],
    ['smallDark', '#1e1b18'],
    ['standBy', '#1e1b18'],
  ] as const)('follow the placement and appearance (%s)', (placement, expectedColor) => {
    updateWidgets(buildSnapshot({ themePreference: 'system' }), null);

    const { style } = findRootModifier(renderWidget('Book', placement), 'containerBackground');

    expect(style.color).toBe(expectedColor);
  });

  it('include a plain background on iOS 16', () => {
    updateWidgets(buildSnapshot({ themePreference: 'sepia' }), null);

    const { style } = findRootModifier(renderWidget('Book', 'smallIos16'), 'background');

    expect(style.color).toBe('#fcf8f0');
  });
});
