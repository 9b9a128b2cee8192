import { buildExcerpt } from './searchExcerpt';
import { getSearchTerms } from './searchQuery';

function renderExcerpt(text, query) {
  return buildExcerpt(text, getSearchTerms(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');
}

describe('buildExcerpt', () => {
  it.each([
    ['The Lighthouse', 'lightho', 'The [Lightho]use'],
    ['Les Misérables', 'miser', 'Les [Misér]ables'],
    ['Straße und Haus', 'strass', '[Straß]e und Haus'],
    ['Gulliver’s Travels', 'gullivers', '[Gulliver’s] Travels'],
    ['ノルウェイの森', 'の森', 'ノルウェイ[の森]'],
    ['أَلْف لَيْلَة', 'ليلة', 'أَلْف [لَيْلَة]'],
    ['the other theme', 'the', '[the] other [the]me'],
    ['lighthouse', 'light li', '[light]house'],
  ])('highlights "%s" for "%s"', (text, query, expectedExcerpt) => {
    expect(renderExcerpt(text, query)).toBe(expectedExcerpt);
  });

  it('cuts a long text between words around the first match', () => {
    const filler = 'water '.repeat(100);

    expect(renderExcerpt(`${filler}whale ${filler}`, 'whale')).toMatch(
      /^…(water ){5,12}\[whale\]( water){10,25}…$/,
    );
  });

  it('does not split a surrogate pair', () => {
    const filler = '𠮷'.repeat(200);

    expect(renderExcerpt(`${filler}の森${filler}`, '森')).toMatch(/^…𠮷+の\[森\]𠮷+…$/u);
  });
});
