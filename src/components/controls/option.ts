export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleSelectProps<Value, Item = Option<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange(value: Value): void;
}
