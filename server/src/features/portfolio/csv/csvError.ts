import { HttpError } from '../../../http/httpError';

/** A file that cannot be imported as it is. `message` names the cause and the fix. */
export class CsvError extends HttpError {
  constructor(code: string, message: string) {
    super(422, code, message);
  }
}

export class NotCsvTextError extends CsvError {
  constructor() {
    super(
      'not_csv',
      'We can’t read this file. Open it in your spreadsheet and save it as CSV UTF-8.',
    );
  }
}
