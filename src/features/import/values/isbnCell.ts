import { parseIsbn } from '@/domain/isbn';

import { toValueText } from './cellText';

/** Digits as an export writes them, with or without the `="…"` wrapping. */
const EXPORTED_ISBN = /^(?:=")?(\d*X?)"?$/;
/** Scientific notation that still has all 13 digits. */
const UNROUNDED_ISBN13 = /^(9)[.,](\d{12})e\+?12$/i;
/** A formula sign, a zero fraction or a thousands separator. */
const NUMBER_FORMATTING = /^=|[.,]0{1,2}$|[.,'’ ](?=\d{3})/g;
const UNPADDED_ISBN10 = /^\d{6,8}[\dX]$/i;
const ISBN10_LENGTH = 10;

/** Returns the text of an ISBN cell without the number formatting of a spreadsheet. */
export function toIsbnText(cell: string): string {
  return (
    EXPORTED_ISBN.exec(cell)?.[1] ??
    toValueText(cell).replace(UNROUNDED_ISBN13, '$1$2').replace(NUMBER_FORMATTING, '')
  );
}

/** Like `parseIsbn`, but also restores the leading zeros that a spreadsheet removes. */
export function parseUnpaddedIsbn(text: string): string | null {
  if (text === '') return null;
  return parseIsbn(UNPADDED_ISBN10.test(text) ? text.padStart(ISBN10_LENGTH, '0') : text);
}
