import { HttpError, NotFoundError } from '../../http/httpError';

/** The same reply for an unknown, deleted, suspended or blocked user. */
export class InvestorNotFoundError extends NotFoundError {
  constructor() {
    super('We can’t find that investor', 'investor_not_found');
  }
}

export class SelfTargetError extends HttpError {
  constructor(action: 'follow' | 'block' | 'report') {
    super(400, 'self_target', `You can’t ${action} yourself`);
  }
}
