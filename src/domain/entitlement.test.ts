import { canUseFeature, isProActive } from './entitlement';

describe('isProActive', () => {
  const entitlement = { isPro: true, inTrial: false, expiresAt: '2026-03-01T12:00:00.000Z' };

  it('is true just before expiresAt plus 3 days', () => {
    expect(isProActive(entitlement, new Date('2026-03-04T11:59:59.999Z'))).toBe(true);
  });

  it('is false at expiresAt plus 3 days', () => {
    expect(isProActive(entitlement, new Date('2026-03-04T12:00:00.000Z'))).toBe(false);
  });
});

describe('canUseFeature', () => {
  it.each([
    ['addBook', false, 29, true],
    ['addBook', false, 30, false],
    ['addBook', false, 500, false],
    ['addBook', true, 500, true],
    ['export', false, 0, false],
    ['export', true, 0, true],
  ])('for %s with isPro %s and bookCount %d is %s', (feature, isPro, bookCount, expectedResult) => {
    expect(canUseFeature(feature, { isPro, bookCount })).toBe(expectedResult);
  });
});
