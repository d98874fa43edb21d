import { MAX_HOLDING_COUNT } from '@keelson/core/api/holdings';
import { formatDecimal } from '@keelson/core/formatting/numbers';

import { HttpError, NotFoundError } from '../../http/httpError';

export class PortfolioNotFoundError extends NotFoundError {
  constructor() {
    super('We couldn’t find that portfolio');
  }
}

export class HoldingNotFoundError extends NotFoundError {
  constructor() {
    super('That holding isn’t in your portfolio any more');
  }
}

export class StaleHoldingError extends HttpError {
  constructor(symbol: string) {
    super(
      409,
      'stale_holding',
      `${symbol} has changed since you opened it. Check it and try again.`,
    );
  }
}

export class UnknownSymbolError extends HttpError {
  constructor(symbol: string) {
    const message = `${symbol.toUpperCase()} isn’t a US-listed stock or ETF that we know`;
    super(400, 'unknown_symbol', message, { symbol: message });
  }
}

export class MissingExchangeRateError extends HttpError {
  constructor(symbol: string, heldCurrency: string) {
    super(
      422,
      'missing_exchange_rate',
      `There’s no exchange rate to combine your ${symbol} costs. Enter the cost in ${heldCurrency}.`,
    );
  }
}

export class HoldingLimitError extends HttpError {
  constructor() {
    const limit = formatDecimal(MAX_HOLDING_COUNT);
    super(422, 'holding_limit_reached', `A portfolio can have up to ${limit} holdings`);
  }
}
