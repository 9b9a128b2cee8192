import { parseIsbn } from './isbn';

describe('parseIsbn', () => {
  it.each(['9780141439518', '978-0-14-143951-8', 'ISBN 0 14 143951 3', '٩٧٨٠١٤١٤٣٩٥١٨'])(
    'returns the ISBN-13 of "%s"',
    (text) => {
      expect(parseIsbn(text)).toBe('9780141439518');
    },
  );

  it('accepts a lower-case check character', () => {
    expect(parseIsbn('080442957x')).toBe('9780804429573');
  });

  it('accepts a registrant range that isbn3 does not list', () => {
    expect(parseIsbn('9795000000006')).toBe('9795000000006');
  });

  it('accepts the prefix 979', () => {
    expect(parseIsbn('9791090636071')).toBe('9791090636071');
  });

  it.each(['9780141439519', '0141439514'])('rejects the wrong checksum of %s', (text) => {
    expect(parseIsbn(text)).toBeNull();
  });

  it('rejects an EAN-13 outside 978 and 979', () => {
    expect(parseIsbn('4006381333931')).toBeNull();
  });
});
