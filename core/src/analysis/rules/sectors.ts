import { formatPct } from '../../formatting/numbers';
import { joinSentences } from '../../formatting/text';
import { SECTOR_LABELS, SHORT_SECTOR_LABELS } from '../../market/sectors';
import type { AnalysisInput } from '../analysisInput';
import { formatMetric } from '../formatMetric';
import { calculateSectorExposures, type SectorExposure } from '../sectorExposure';
import { joinSymbols } from '../wording';
import { type Assessment, MAX_BAR_COUNT } from './assessment';

export function assessSectors({ holdings }: AnalysisInput): Assessment {
  const exposures = calculateSectorExposures(holdings).filter(({ directPct }) => directPct > 0);
  const overweight = exposures.find(({ isOverweight }) => isOverweight);
  const rows = exposures.slice(0, MAX_BAR_COUNT).map((exposure) => ({
    label: SHORT_SECTOR_LABELS[exposure.sector],
    value: exposure.directPct,
    marker: exposure.marketPct,
    is_flagged: exposure.isOverweight,
  }));
  const chart: Assessment['chart'] =
    rows.length === 0
      ? null
      : { kind: 'bars', format: 'pct', rows, marker_label: 'Approximate share of the US market' };

  if (overweight) {
    return {
      status: 'review',
      headline: describeSectorWeight(overweight),
      explanation: `${describeSectorExposure(overweight)} Companies in one sector tend to fall together.`,
      action: {
        text: 'Add to other parts of your mix before you buy more of it.',
        question: 'How can I lower my risk?',
      },
      metrics: [],
      chart,
    };
  }
  const [largest] = exposures;
  return {
    status: 'good',
    headline: 'No sector is too large.',
    explanation: largest
      ? `${describeSectorWeight(largest)} ${describeSectorExposure(largest)}`
      : 'You hold no single stock or fund that is tied to one sector.',
    action: {
      text: 'Broad funds keep it that way as you add money.',
      question: 'What should I do next?',
    },
    metrics: [],
    chart,
  };
}

export function describeSectorWeight({ sector, directPct }: SectorExposure): string {
  return directPct === 0
    ? `You hold no ${SECTOR_LABELS[sector].toLowerCase()} stocks directly.`
    : `${SECTOR_LABELS[sector]} holdings are ${formatMetric(directPct, 'pct')} of your money.`;
}

export function describeSectorExposure({
  symbols,
  directPct,
  estimatedPct,
  marketPct,
}: SectorExposure): string {
  return joinSentences(
    symbols.length > 0 && `That is ${joinSymbols(symbols)}.`,
    estimatedPct - directPct >= 1 &&
      `With what is inside your broad funds, it comes to about ${formatPct(estimatedPct, 0)}.`,
    `The sector is about ${marketPct}% of the US market.`,
  );
}
