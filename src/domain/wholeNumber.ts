/** Code points of zero in the Arabic, Persian, Devanagari, Bengali, Tamil, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0be6, 0x0e50, 0xff10];

const PLAIN_NUMBER = /^\d{1,15}$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}([,.'’\s\u066c]\d{3}){1,4}$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, toAsciiDigit);
}

/**
 * Parses a non-negative integer in any supported digits, with or without thousands separators.
 * Returns null for any other `text`.
 */
export function parseWholeNumber(text: string): number | null {
  const asciiText = toAsciiDigits(text.trim());
  if (PLAIN_NUMBER.test(asciiText)) return Number(asciiText);
  return GROUPED_NUMBER.test(asciiText) ? Number(asciiText.replace(/\D/g, '')) : null;
}
