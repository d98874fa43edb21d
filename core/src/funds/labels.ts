import type { FundPosition, PositionChange, SymbolActivity } from '../api/funds';
import { formatDecimal, formatPct } from '../formatting/numbers';
import { formatCountWithNoun, joinList } from '../formatting/text';

export const FILING_LAG_NOTE = 'Filings lag up to 45 days after quarter end.';

/** From here on, an increase reads better as a multiple. */
const MIN_MULTIPLE_CHANGE_PCT = 900;

export const POSITION_CHANGE_NAMES: Record<PositionChange, string> = {
  new: 'New',
  added: 'Added',
  reduced: 'Reduced',
  sold: 'Sold',
  same: 'No change',
};

/** `Q3 2026` for a `period` of 2026-09-30 */
export function formatQuarter(period: string): string {
  return `Q${Math.ceil(Number(period.slice(5, 7)) / 3)} ${period.slice(0, 4)}`;
}

/** `22%`, `4.5%`, `<0.1%`: a proportion that is neither none nor all never rounds to either. */
export function formatProportion(valuePct: number): string {
  if (valuePct > 0 && valuePct < 0.05) return '<0.1%';
  if (valuePct > 99 && valuePct < 100) return '>99%';
  return formatPct(valuePct, valuePct < 9.95 ? 1 : 0);
}

/** `Added 9.0%`, `Added 12×`, `Sold`; null when `change` is unknown. */
export function formatPositionChange({
  change,
  share_change_pct,
}: Pick<FundPosition, 'change' | 'share_change_pct'>): string | null {
  if (change === null) return null;
  const name = POSITION_CHANGE_NAMES[change];
  if (share_change_pct === null) return name;
  return share_change_pct >= MIN_MULTIPLE_CHANGE_PCT
    ? `${name} ${formatDecimal(share_change_pct / 100)}×`
    : `${name} ${formatProportion(Math.abs(share_change_pct))}`;
}

/** `5 tracked funds hold it; 2 bought and 1 sold in their latest quarter` */
export function describeActivity(activity: SymbolActivity): string {
  const { holder_count, buyer_count, seller_count } = activity;
  const holders =
    holder_count === 0
      ? 'No tracked fund holds it'
      : `${formatCountWithNoun(holder_count, 'tracked fund holds', 'tracked funds hold')} it`;
  const trades = [
    ...(buyer_count > 0 ? [`${buyer_count} bought`] : []),
    ...(seller_count > 0 ? [`${seller_count} sold`] : []),
  ];
  return trades.length > 0 ? `${holders}; ${joinList(trades)} in their latest quarter` : holders;
}

/** `Coca Cola Co` for `COCA COLA CO`. A name in mixed case is left as filed. */
export function formatIssuerName(issuer: string): string {
  if (issuer !== issuer.toUpperCase()) return issuer;
  return issuer.toLowerCase().replace(/(^|[\s&./(-])[a-z]/g, (start) => start.toUpperCase());
}
