export interface FileProblem {
  code:
    | 'tooLarge'
    | 'tooManyRows'
    | 'legacyWorkbook'
    | 'corruptWorkbook'
    | 'unbalancedQuotes'
    | 'headerMissing'
    | 'noRows'
    | 'unsupportedForm'
    | 'rowCountMismatch';
  /** The values that the message quotes. */
  params?: Record<string, string | number>;
}

/** A problem that prevents reading the whole file. */
export class SpreadsheetError extends Error {
  override readonly name = 'SpreadsheetError';
  readonly problem: FileProblem;

  constructor(problem: FileProblem, options?: ErrorOptions) {
    super(`Spreadsheet rejected with code ${problem.code}`, options);
    this.problem = problem;
  }
}
