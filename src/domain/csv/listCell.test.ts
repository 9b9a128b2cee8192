import { PIPE_LIST, SEMICOLON_LIST } from './listCell';

describe('joinItems', () => {
  it('escapes separators and backslashes', () => {
    expect(PIPE_LIST.joinItems(['a | b', 'c\\'])).toBe('a \\| b | c\\\\');
  });
});

describe('splitItems', () => {
  it('splits only at unescaped separators', () => {
    expect(SEMICOLON_LIST.splitItems('a\\;b;c\\\\;d')).toEqual(['a;b', 'c\\', 'd']);
  });

  it('keeps a backslash that escapes nothing', () => {
    expect(SEMICOLON_LIST.splitItems('either\\or')).toEqual(['either\\or']);
  });

  it('drops empty items', () => {
    expect(SEMICOLON_LIST.splitItems('a; ;')).toEqual(['a']);
  });
});
