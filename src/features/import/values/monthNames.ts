/** The start of each month's name in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_PATTERNS = [
  /^(jan|jän|ene|gen)/,
  /^(feb|fév|fev)/,
  /^(mar(?!tes|di|tedì)|mär|mrz|maart|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aoû|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|déc|dic)/,
];

/** Returns the number, from 1 to 12, of the one month that lower-case `text` names, or null. */
export function findMonthNumber(text: string): number | null {
  const monthNumbers = (text.match(/[a-zà-ü]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter((monthNumber) => monthNumber > 0);
  return monthNumbers.length === 1 ? (monthNumbers[0] ?? null) : null;
}
