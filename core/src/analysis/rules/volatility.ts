import type { RiskBand } from '../../api/profile';
import { formatApproximateUsd, formatPct } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import { Decimal } from '../../math/decimal';
import { describeRiskBand } from '../../profile/labels';
import { calculateBeta, calculateVolatility } from '../../risk/riskStatistics';
import type { AnalysisInput } from '../analysisInput';
import { type Assessment, describeWindowGaps, reportShortHistory } from './assessment';

/** A design choice: a few points above each band's highest target stock share in broad funds. */
const VOLATILITY_LIMIT_PCT: Record<RiskBand, number> = {
  conservative: 12,
  balanced: 16,
  aggressive: 22,
};

export function assessVolatility({ investor, returnWindow }: AnalysisInput): Assessment {
  if (!returnWindow) return reportShortHistory('measure your ups and downs');
  const { portfolioReturns, benchmarkReturns, label } = returnWindow;
  const { risk_band } = investor.profile;
  const volatilityPct = 100 * calculateVolatility(portfolioReturns);
  const benchmarkPct = 100 * calculateVolatility(benchmarkReturns);
  const beta = calculateBeta(portfolioReturns, benchmarkReturns);
  const limitPct = VOLATILITY_LIMIT_PCT[risk_band];
  const needsReview = volatilityPct > limitPct;
  const volatilityAmount = new Decimal(investor.portfolio.total_value)
    .times(volatilityPct)
    .div(100);
  return {
    status: needsReview ? 'review' : 'good',
    headline: needsReview
      ? `Your portfolio swings more than suits ${describeRiskBand(risk_band)}.`
      : `Your portfolio's swings are fine for ${describeRiskBand(risk_band)}.`,
    explanation: joinSentences(
      `Its volatility over ${label} is ${formatPct(volatilityPct)}, against ${formatPct(benchmarkPct)} for the S&P 500, so an ordinary year can move it ${formatApproximateUsd(volatilityAmount)} either way.`,
      beta !== null &&
        `When the market falls 10%, it tends to ${beta < 0 ? 'rise' : 'fall'} ${formatPct(Math.abs(beta) * 10, 0)}.`,
      describeWindowGaps(returnWindow),
    ),
    action: needsReview
      ? { text: 'Broad funds and bonds would calm it.', question: 'How can I lower my risk?' }
      : { text: 'Nothing to change here.', question: 'How much could I lose in a crash?' },
    metrics: [
      { label: 'Volatility', value: volatilityPct, format: 'pct', term: 'Volatility' },
      { label: 'Beta', value: beta, format: 'ratio', term: 'Beta' },
    ],
    chart: {
      kind: 'bars',
      format: 'pct',
      marker_label: `Up to ${limitPct}% suits you`,
      rows: [
        { label: 'You', value: volatilityPct, marker: limitPct, is_flagged: needsReview },
        { label: 'S&P 500', value: benchmarkPct },
      ],
    },
  };
}
