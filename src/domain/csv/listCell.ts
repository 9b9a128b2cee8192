export interface ListCodec {
  joinItems(items: string[]): string;
  /** Returns the trimmed, non-empty items of `cell`. */
  splitItems(cell: string): string[];
}

/** Inside an item, a backslash escapes the separator and itself. */
function createListCodec(paddedSeparator: string): ListCodec {
  const separator = paddedSeparator.trim();
  const reservedCharacter = new RegExp(String.raw`[\\${separator}]`, 'g');
  const escapeSequence = new RegExp(String.raw`\\([\\${separator}])`, 'g');
  const escapedItem = new RegExp(String.raw`(?:[^\\${separator}]+|\\[\\${separator}]?)+`, 'g');

  return {
    joinItems: (items) =>
      items.map((item) => item.replace(reservedCharacter, '\\$&')).join(paddedSeparator),
    splitItems: (cell) =>
      (cell.match(escapedItem) ?? [])
        .map((item) => item.replace(escapeSequence, '$1').trim())
        .filter((item) => item !== ''),
  };
}

export const COMMA_LIST = createListCodec(', ');
export const SEMICOLON_LIST = createListCodec(';');
export const PIPE_LIST = createListCodec(' | ');
