import type { DateOrder, ParsedDate } from '../values/dates';

import type { ImportEntry } from './readEntry';

/** A date that the reader is asked about, because the file does not determine its order. */
interface AmbiguousDate extends ParsedDate {
  rowNumber: number;
}

export interface DateEvidence {
  impliedOrders: Set<DateOrder>;
  firstAmbiguousDate: AmbiguousDate | null;
}

export type DateOrderInference =
  { dateOrder: DateOrder; ambiguousDate: null } | { dateOrder: null; ambiguousDate: AmbiguousDate };

function addDateEvidence(evidence: DateEvidence, date: ParsedDate | null, rowNumber: number): void {
  if (date === null) return;
  if (date.impliedOrder !== null) evidence.impliedOrders.add(date.impliedOrder);
  if (date.dmy !== date.mdy) evidence.firstAmbiguousDate ??= { ...date, rowNumber };
}

export function collectDateEvidence(
  evidence: DateEvidence,
  { dateRead, dateAdded, readRanges }: ImportEntry,
  rowNumber: number,
): void {
  addDateEvidence(evidence, dateRead, rowNumber);
  addDateEvidence(evidence, dateAdded, rowNumber);
  for (const { start, end } of readRanges) {
    addDateEvidence(evidence, start, rowNumber);
    addDateEvidence(evidence, end, rowNumber);
  }
}

/** The order stays open if the file has an ambiguous date, and evidence for neither or both orders. */
export function inferDateOrder(evidence: DateEvidence): DateOrderInference {
  const { impliedOrders, firstAmbiguousDate } = evidence;
  if (firstAmbiguousDate !== null && impliedOrders.size !== 1) {
    return { dateOrder: null, ambiguousDate: firstAmbiguousDate };
  }
  return { dateOrder: impliedOrders.has('mdy') ? 'mdy' : 'dmy', ambiguousDate: null };
}
