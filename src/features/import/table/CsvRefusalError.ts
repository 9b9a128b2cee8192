export type CsvRefusal =
  | { reason: 'tooLarge'; byteCount: number; maxMegabytes: number }
  | { reason: 'notUtf8' }
  | { reason: 'emptyFile' }
  | { reason: 'noTitleColumn' }
  | { reason: 'repeatedColumn'; header: string }
  | { reason: 'secondTable'; rowNumber: number };

function describeRefusal(refusal: CsvRefusal): string {
  switch (refusal.reason) {
    case 'tooLarge':
      return `File size of ${refusal.byteCount} bytes exceeds the limit of ${refusal.maxMegabytes} MB`;
    case 'notUtf8':
      return 'File is not UTF-8 text; save it as CSV UTF-8';
    case 'emptyFile':
      return 'File is empty and has no Title column';
    case 'noTitleColumn':
      return 'File has no Title column';
    case 'repeatedColumn':
      return `File has more than one "${refusal.header}" column`;
    case 'secondTable':
      return `Row ${refusal.rowNumber} is a second header with different columns; split the file there`;
  }
}

/** The file as a whole cannot be imported. */
export class CsvRefusalError extends Error {
  readonly refusal: CsvRefusal;

  constructor(refusal: CsvRefusal) {
    super(describeRefusal(refusal));
    this.refusal = refusal;
  }
}
