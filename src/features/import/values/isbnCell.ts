import { parseIsbnDigits, removeIsbnFormatting } from '@/domain/isbn';

import { toValueText } from './cellText';

/** Digits as an export writes them, with or without the `="…"` wrapping. */
const EXPORTED_ISBN = /^(?:=")?(\d*X?)"?$/;
/** Scientific notation that still has all 13 digits. */
const UNROUNDED_ISBN13 = /^(9)[.,](\d{12})e\+?12$/i;
/** A formula sign, a zero fraction or a thousands separator. */
const NUMBER_FORMATTING = /^=|[.,]0{1,2}$|[.,'’ ](?=\d{3})/g;
const MIN_UNPADDED_LENGTH = 7;
const ISBN10_LENGTH = 10;
/** The end of `9.78014E+12` when it is formatted as a number again. One in ten passes the checksum. */
const ROUNDED_DIGITS = '0000000';

/** Returns the text of an ISBN cell without separators or the number formatting of a spreadsheet. */
export function toIsbnText(cell: string): string {
  return (
    EXPORTED_ISBN.exec(cell)?.[1] ??
    removeIsbnFormatting(
      toValueText(cell).replace(UNROUNDED_ISBN13, '$1$2').replace(NUMBER_FORMATTING, ''),
    )
  );
}

/** Parses the result of `toIsbnText`, and restores the leading zeros that a spreadsheet removes. */
export function parseIsbnText(text: string): string | null {
  if (text.length < MIN_UNPADDED_LENGTH || text.endsWith(ROUNDED_DIGITS)) return null;
  return parseIsbnDigits(text.padStart(ISBN10_LENGTH, '0'));
}
