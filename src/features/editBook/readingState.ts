import type { BookStatus } from '@/domain/book';
import { applyReread, applyStatusChange, type StatusFields } from '@/domain/bookStatus';
import type { LocalDate } from '@/domain/localDate';

/** The form values that the status rules set together. */
export interface ReadingState extends Omit<StatusFields, 'pageCount'> {
  /** Whether the save keeps the stored finished read as a past read. */
  isReread: boolean;
}

interface StatusSelection {
  initialState: ReadingState;
  status: BookStatus;
  shouldKeepFinishedRead: boolean;
  today: LocalDate;
}

/** `pageCount` is null because it can still change: the save moves a finished book to its last page. */
export function toStatusFields(state: ReadingState): ReadingState & StatusFields {
  return { ...state, pageCount: null };
}

/** Returns `state` after the reader selects `status`. Selecting the initial status undoes all changes. */
export function applyStatusSelection(
  state: ReadingState,
  { initialState, status, shouldKeepFinishedRead, today }: StatusSelection,
): ReadingState {
  if (status === initialState.status) return initialState;
  const { pageCount, ...changedState } = shouldKeepFinishedRead
    ? applyReread(toStatusFields({ ...state, isReread: true }), today)
    : applyStatusChange(toStatusFields(state), status, today);
  return changedState;
}
