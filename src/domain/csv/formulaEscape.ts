/** Also matches after leading apostrophes, so that `unescapeFormula` restores every text. */
const FORMULA_START = /^'*([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Adds a leading apostrophe to `text` if a spreadsheet would evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Reverses `escapeFormula`. Keeps any other leading apostrophe, as in 'Salem's Lot. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
