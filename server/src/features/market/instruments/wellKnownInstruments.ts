/** Household names, which rank ahead of whatever was heavily traded on the day. */
// prettier-ignore
export const WELL_KNOWN_SYMBOLS: readonly string[] = [
  'AAPL', 'NVDA', 'MSFT', 'AMZN', 'GOOGL', 'TSLA', 'META', 'VOO', 'SPY', 'VTI', 'QQQ', 'BRK.B',
  'NFLX', 'AMD', 'JPM', 'V', 'WMT', 'COST', 'DIS', 'KO', 'SCHD', 'VXUS', 'BND', 'AVGO', 'PLTR',
  'INTC', 'JNJ', 'XOM', 'MA', 'HD', 'PG', 'MCD', 'NKE', 'BAC', 'LLY', 'UNH', 'ORCL', 'TSM', 'PEP',
  'SBUX', 'F', 'GM', 'BA', 'T', 'VZ', 'PFE', 'CVX', 'UBER', 'PYPL', 'TGT', 'IBM', 'CSCO', 'CRM',
  'ADBE', 'ABNB', 'VT', 'IVV', 'GLD', 'AGG', 'IWM', 'DIA',
];

/** What people search for that the listed name does not contain. */
export const SEARCH_ALIASES = new Map(
  Object.entries({
    AXP: 'amex',
    BAC: 'bofa',
    'BRK.B': 'warren buffett',
    GE: 'general electric',
    GOOG: 'google',
    GOOGL: 'google youtube',
    JNJ: 'j&j',
    KO: 'coke',
    META: 'facebook instagram whatsapp',
    PG: 'p&g',
    QQQ: 'nasdaq 100',
    SNAP: 'snapchat',
    XYZ: 'square cash app',
  }),
);
