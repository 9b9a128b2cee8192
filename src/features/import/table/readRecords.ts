import { parse, type ParseResult } from 'papaparse';

const WINDOW_LINE_COUNT = 128;
const UNCLOSED_PADDED_QUOTE = /^ +"[^"]*(""[^"]*)*$/;

export interface CsvRecord {
  cells: string[];
  /** True if a stray or unclosed quote makes the boundaries of `cells` unreliable. */
  isMalformed: boolean;
}

interface TableShape {
  delimiter: string;
  columnCount: number;
}

/** Captures the delimiter before a complete quoted cell, and the cell without its padding. */
function createQuotedCellPattern(delimiter: string): RegExp {
  return new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}]|$))`, 'gm');
}

/** Papa Parse recognises a quoted cell only if no space precedes its opening quote. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.includes(' "') ? text.replace(createQuotedCellPattern(delimiter), '$1$2') : text;
}

/** The result ends with an extra empty record, unless its last quote is unclosed. */
function parseLines(lines: string[], delimiter: string): ParseResult<string[]> {
  const text = removeSpacesBeforeQuotes([...lines, ''].join('\n'), delimiter);
  return parse<string[]>(text, { delimiter, newline: '\n' });
}

export function parseLine(line: string, delimiter: string): string[] {
  return parseLines([line], delimiter).data[0] ?? [];
}

function countLines(cells: string[]): number {
  return cells.join('').split('\n').length;
}

/** Papa Parse reports no error for an unclosed quote that follows a space. */
function hasUnclosedPaddedQuote(recordText: string, delimiter: string): boolean {
  if (!recordText.includes(' "')) return false;
  const unquotedCells = recordText
    .replace(createQuotedCellPattern(delimiter), '$1')
    .split(delimiter);
  return unquotedCells.some((cell) => UNCLOSED_PADDED_QUOTE.test(cell));
}

/** Two stray quotes enclose the rows between them in what parses as one valid cell. */
function isEachLineARow(cells: string[], { delimiter, columnCount }: TableShape): boolean {
  // With fewer columns, the lines of an ordinary note can have the same shape.
  if (columnCount < 3) return false;
  // In prose, a space follows the punctuation.
  const unpaddedDelimiter = new RegExp(`[${delimiter}](?! )`);
  const lines = cells
    .map((cell) => (cell.includes('\n') ? cell : ''))
    .join(delimiter)
    .split(/\n+/);
  return lines.every((line) => line.split(unpaddedDelimiter).length === columnCount);
}

interface WindowResult {
  /** The cells of each record before the first defect. */
  validRecords: string[][];
  validLineCount: number;
  defect: 'unclosedQuote' | 'strayQuote' | null;
}

function parseWindow(lines: string[], shape: TableShape): WindowResult {
  const { data, errors } = parseLines(lines, shape.delimiter);
  const [firstError] = errors;
  const hasMultilineRecord = data.length <= lines.length;
  const result: WindowResult = { validRecords: [], validLineCount: 0, defect: null };

  for (const cells of data) {
    if (result.validLineCount === lines.length) break;
    if (firstError?.row === result.validRecords.length) {
      const defect = firstError.code === 'MissingQuotes' ? 'unclosedQuote' : 'strayQuote';
      return { ...result, defect };
    }

    const endIndex = result.validLineCount + (hasMultilineRecord ? countLines(cells) : 1);
    const recordLines = lines.slice(result.validLineCount, endIndex);
    if (hasUnclosedPaddedQuote(recordLines.join('\n'), shape.delimiter)) {
      const canWindowGrow = lines.length < WINDOW_LINE_COUNT;
      return { ...result, defect: canWindowGrow ? 'unclosedQuote' : 'strayQuote' };
    }
    if (recordLines.length > 1 && isEachLineARow(cells, shape)) {
      return { ...result, defect: 'strayQuote' };
    }
    result.validRecords.push(cells);
    result.validLineCount = endIndex;
  }
  return result;
}

/**
 * Parses `lines` one window at a time. A line with a stray or unclosed quote is a malformed record
 * of its own, and parsing resumes on the next line, so that the quote consumes no other row.
 */
export function* readRecords(lines: string[], shape: TableShape): Generator<CsvRecord> {
  let lineIndex = 0;
  let windowSize = WINDOW_LINE_COUNT;

  while (lineIndex < lines.length) {
    const windowEnd = lineIndex + windowSize;
    const { validRecords, validLineCount, defect } = parseWindow(
      lines.slice(lineIndex, windowEnd),
      shape,
    );
    for (const cells of validRecords) yield { cells, isMalformed: false };
    lineIndex += validLineCount;

    if (validLineCount > 0) {
      windowSize = Math.min(windowSize * 2, WINDOW_LINE_COUNT);
    } else if (defect === 'unclosedQuote' && windowEnd < lines.length) {
      windowSize *= 2;
    } else {
      yield { cells: (lines[lineIndex] ?? '').split(shape.delimiter), isMalformed: true };
      lineIndex++;
      // Keeps the cost linear in a file whose every line is malformed.
      windowSize = 1;
    }
  }
}
