import type { LessonPreview } from '@keelson/core/api/lessons';

import type { IconName } from '@/components/Icon';

import { TRACK_ICONS } from './lessonDisplay';

const SLUGS_BY_ICON: [IconName, string[]][] = [
  [
    'balance',
    ['balance-sheet', 'bond-prices-and-duration', 'net-worth', 'pay-debt-or-invest', 'rebalancing'],
  ],
  ['bank', ['interest-rates-and-the-fed', 'treasuries']],
  ['barChart', ['income-statement', 'measuring-returns']],
  ['bolt', ['margin-and-leverage']],
  ['brain', ['investor-psychology']],
  ['briefcase', ['401k-plans', 'brokerage-accounts', 'employee-stock', 'self-employment-tax']],
  ['calculator', ['intrinsic-value', 'valuation-multiples']],
  ['calendar', ['dollar-cost-averaging', 'social-security-and-annuities']],
  ['car', ['car-loans-and-leases']],
  ['cart', ['inflation']],
  ['cash', ['dividends', 'free-cash-flow']],
  ['analysis', ['beta-and-correlation', 'risk-and-return', 'volatility-and-drawdown']],
  ['checklist', ['financial-priorities']],
  ['clock', ['day-trading', 'stock-exchanges']],
  ['company', ['corporate-and-municipal-bonds', 'market-capitalization', 'stocks']],
  ['compass', ['active-vs-passive']],
  ['creditCard', ['credit-cards']],
  ['diamond', ['cryptocurrency', 'gold-and-commodities']],
  ['document', ['bonds', 'withholding-and-tax-forms']],
  ['education', ['education-savings', 'student-loans']],
  ['eye', ['superinvestors-and-13f']],
  ['flag', ['financial-independence', 'ipos']],
  ['flame', ['penny-and-meme-stocks']],
  ['gauge', ['contribution-limits', 'credit-scores', 'risk-tolerance']],
  ['gift', ['employer-match', 'windfalls']],
  ['globe', ['currencies', 'international-investing']],
  ['grid', ['diversification', 'index-funds', 'sectors']],
  ['health', ['health-savings-accounts']],
  ['home', ['mortgages', 'real-estate-and-reits', 'rent-or-buy']],
  ['hourglass', ['market-timing', 'time-horizon']],
  ['layers', ['asset-location', 'bond-funds', 'etfs', 'simple-portfolios', 'tax-brackets']],
  ['leaf', ['how-to-start-investing', 'tax-loss-harvesting']],
  ['lineChart', ['market-indexes', 'technical-analysis']],
  ['list', ['order-types']],
  ['lock', ['cds-and-money-market-funds', 'retirement-withdrawal-rules']],
  ['merge', ['mergers-and-delistings']],
  ['news', ['earnings-reports']],
  ['people', ['mutual-funds', 'share-classes']],
  ['percent', ['apr-and-apy', 'dividend-and-interest-tax', 'dividend-yield', 'investment-fees']],
  ['person', ['financial-advisors']],
  ['phone', ['collections-and-bankruptcy']],
  ['pieChart', ['asset-allocation']],
  ['receipt', ['deductions-and-credits']],
  [
    'repeat',
    ['buybacks-and-dilution', 'refinancing-and-consolidation', 'rollovers-and-conversions'],
  ],
  ['retirement', ['safe-withdrawal-rate']],
  ['savings', ['down-payment', 'iras', 'savings-accounts']],
  ['search', ['researching-a-stock']],
  [
    'shield',
    [
      'business-quality',
      'deposit-and-brokerage-insurance',
      'inflation-protected-bonds',
      'margin-of-safety',
    ],
  ],
  ['signOut', ['when-to-sell']],
  ['split', ['options', 'roth-vs-traditional', 'stock-splits']],
  ['swap', ['bank-payments', 'bid-ask-spread', 'etf-vs-mutual-fund', 'value-vs-growth']],
  ['tag', ['cost-basis', 'price-to-earnings']],
  ['target', ['concentration-risk', 'retirement-savings-target']],
  ['trendDown', ['bull-and-bear-markets', 'debt-payoff-methods', 'recessions', 'short-selling']],
  ['trendUp', ['capital-gains-tax', 'compound-interest', 'why-prices-move']],
  ['lifebuoy', ['emergency-fund', 'futures-and-hedging', 'insurance-basics']],
  ['wallet', ['budgeting']],
  ['warning', ['scams-and-fraud']],
];

/** A lesson that is newer than this app takes its track's icon. */
export function getLessonIcon({ slug, track }: LessonPreview): IconName {
  return SLUGS_BY_ICON.find(([, slugs]) => slugs.includes(slug))?.[0] ?? TRACK_ICONS[track];
}
