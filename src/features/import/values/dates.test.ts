import { parseDate } from './dates';

const CURRENT_YEAR = 2026;

describe('parseDate', () => {
  it.each([
    '2025/12/31',
    '2025-12-31',
    '2025. 12. 31.',
    '2025年12月31日',
    '20251231',
    '31/12/25',
    '31.12.2025',
    '12/31/2025',
    '12/31/2025 11:59 PM',
    '2025-12-31 00:00:00',
    '2025-12-31T23:30:00.000Z',
    '2025-12-31T00:30:00+09:00',
    '31-Dec-25',
    '31st December 2025',
    'Dec. 31, 2025',
    'Wednesday, December 31, 2025 at 9:05 am',
    'Wed Dec 31 00:00:00 UTC 2025',
    '31. Dezember 2025',
    '31 de diciembre de 2025',
    '46022',
    '46022.75',
  ])('reads %s in either order', (text) => {
    expect(parseDate(text, CURRENT_YEAR)).toMatchObject({ dmy: '2025-12-31', mdy: '2025-12-31' });
  });

  it.each([
    '########',
    '2025',
    '2025/12',
    'Dec-25',
    '2025/02/29',
    '13/13/25',
    '0202/01/01',
    '25/12/31',
  ])('returns null for %s', (text) => {
    expect(parseDate(text, CURRENT_YEAR)).toBeNull();
  });

  it('returns both values of an ambiguous date', () => {
    expect(parseDate('3/4/24', CURRENT_YEAR)).toMatchObject({
      dmy: '2024-04-03',
      mdy: '2024-03-04',
    });
  });

  it('puts a high two-digit year in the last century', () => {
    expect(parseDate('31/12/98', CURRENT_YEAR)?.dmy).toBe('1998-12-31');
  });
});
