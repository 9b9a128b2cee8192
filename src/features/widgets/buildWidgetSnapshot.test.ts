import { buildBook } from '@tests/builders';
import { buildSnapshot } from '@tests/widgets/buildSnapshot';

describe('buildWidgetSnapshot', () => {
  it('has entries for this year, the next year and the Pro deadline', () => {
    const { entries } = buildSnapshot({ year: 2026, proDeadline: new Date(2027, 2, 4) });

    expect(entries.map(({ startsAtMs }) => new Date(startsAtMs))).toEqual([
      new Date(2026, 0, 1),
      new Date(2027, 0, 1),
      new Date(2027, 2, 4),
    ]);
  });

  it('ends with the locked entry when Pro ends before the next year', () => {
    const { entries } = buildSnapshot({ year: 2026, proDeadline: new Date(2026, 8, 1) });

    expect(entries.map(({ goal }) => goal.url)).toEqual(['deckle://stats', 'deckle://paywall']);
  });

  it('switches to a goal that is already set for the next year', () => {
    const { entries } = buildSnapshot({
      nextYearGoalProgress: { finishedCount: 0, targetBooks: 12 },
    });

    expect(entries[1].goal).toMatchObject({ heading: '2027 GOAL', summary: '0 of 12 books' });
  });

  it('limits the fraction of an exceeded goal to 1', () => {
    const { entries } = buildSnapshot({ goalProgress: { finishedCount: 15, targetBooks: 12 } });

    expect(entries[0].goal).toMatchObject({ fraction: 1, ratioText: '15/12' });
  });

  it('omits the fields that no widget shows', () => {
    const snapshot = buildSnapshot({
      currentBook: buildBook({ notes: 'A gift', isbn: '9780141439686' }),
    });

    expect(JSON.stringify(snapshot)).not.toMatch(/A gift|9780141439686/);
  });

  it('omits the author and the goal without Pro', () => {
    const snapshot = buildSnapshot({ proDeadline: null });

    expect(JSON.stringify(snapshot)).not.toMatch(/Jane Austen|of 30/);
  });

  it('puts no null or undefined in an entry, because UserDefaults cannot store them', () => {
    const { entries } = buildSnapshot({
      currentBook: buildBook({ pageCount: null }),
      goalProgress: { finishedCount: 0, targetBooks: null },
    });

    expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toContain('null');
  });

  it('uses a chosen light theme in dark mode too', () => {
    const { palettes } = buildSnapshot({ themePreference: 'sepia' });

    expect(palettes.dark.background).toBe('#fcf8f0');
  });

  it('uses light text in StandBy with a light theme', () => {
    const { palettes } = buildSnapshot({ themePreference: 'sepia' });

    expect(palettes.standBy.text).toBe('#e8dcc9');
  });
});
