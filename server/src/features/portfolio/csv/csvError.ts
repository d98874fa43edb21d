import { HttpError } from '../../../http/httpError';

/** A file that cannot be imported as it is. `message` names the cause and the fix. */
export class CsvError extends HttpError {
  constructor(code: string, message: string) {
    super(422, code, message);
  }
}
