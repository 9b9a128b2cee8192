import { getTitleInitials } from './titleInitials';

describe('getTitleInitials', () => {
  it.each([
    ['Jane Eyre', 'JE'],
    ['To the Lighthouse', 'TL'],
    ['The Age of Innocence', 'AI'],
    ['Moby-Dick', 'MD'],
    ['Dune (Dune Chronicles, #1)', 'D'],
    ['Saga, Vol. 2', 'S'],
    ['The', 'T'],
    ['गोदान', 'गो'],
    ['e\u0301mile', 'E\u0301'],
    ['👩‍🚀', '👩‍🚀'],
  ])('abbreviates "%s" as "%s"', (title, expectedInitials) => {
    expect(getTitleInitials(title)).toBe(expectedInitials);
  });
});
