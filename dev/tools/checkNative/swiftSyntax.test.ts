import { findSyntaxErrorLines } from './swiftSyntax';

describe('findSyntaxErrorLines', () => {
  it('finds nothing in valid Swift', () => {
    expect(findSyntaxErrorLines('func getCount() -> Int { 1 }\n')).toEqual([]);
  });

  it('finds an unexpected token', () => {
    expect(findSyntaxErrorLines('let first = 1\nlet second = = 2\n')).toEqual([2]);
  });

  it('finds a missing closing parenthesis', () => {
    expect(findSyntaxErrorLines('func getCount() -> Int {\n  max(1, 2\n}\n')).toEqual([2]);
  });
});
