import { buildTextParameter } from './searchParameters';

describe('buildTextParameter', () => {
  it('replaces Lucene punctuation with spaces', () => {
    expect(buildTextParameter('Time: A "History" (2nd)')).toEqual({ q: 'Time A History 2nd' });
  });

  it('converts Lucene operators to lower case', () => {
    expect(buildTextParameter('TO BE OR NOT')).toEqual({ q: 'TO BE or not' });
  });

  it.each(['It', 'The', '三体'])('sends "%s" as the title parameter', (query) => {
    expect(buildTextParameter(query)).toEqual({ title: query });
  });
});
