import { CURRENCY_CODES } from '@keelson/core/portfolio/currencies';

/**
 * Header names in lower case with only letters left, the most specific first. A new broker needs
 * only its names here. `price` is the market price, which is never taken for a cost.
 */
const COLUMN_NAMES = {
  symbol: 'symbol ticker tickersymbol stocksymbol stockticker symbolcusip code instrument stock',
  quantity: `quantity qty shares noofshares numberofshares ofshares sharesowned sharesheld
    sharecount sharequantity units position`,
  total_cost: `costbasistotal totalcostbasis totalcost costtotal costbasis bookcost bookvalue
    amountinvested totalinvested invested totalpaid`,
  share_cost: `averagecostbasis costbasispershare averagecostpershare avgcostpershare averagecost
    avgcost avgcostbasis costpershare costshare unitcost pricepaid averageprice avgprice
    averagebuyprice avgbuyprice averagepurchaseprice purchaseprice buyprice costprice cost`,
  currency: 'costcurrency currency ccy',
  note: 'note notes comment comments memo',
  name: 'description name investmentname security company',
  asset_type: 'securitytype assettype investmenttype assetclass type',
  price: 'lastprice shareprice currentprice price',
  transaction: 'transactiontype action transcode buysell side settlementdate',
};

const MIN_HEADER_LENGTH = 3;
const MAX_HEADER_LENGTH = 80;

export type ColumnRole = keyof typeof COLUMN_NAMES;

/** Cell indexes by role. */
export type Columns = Partial<Record<ColumnRole, number>>;

const ROLES_BY_NAME = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([role, names]) =>
    names.split(/\s+/).map((name, rank) => [name, { role: role as ColumnRole, rank }] as const),
  ),
);

export function matchColumns(cells: readonly string[]): Columns {
  const matches = cells.flatMap((cell, index) => {
    const match = ROLES_BY_NAME.get(normalizeColumnName(cell));
    return match ? { ...match, index } : [];
  });
  const columns: Columns = {};
  for (const { role, index } of matches.sort((first, second) => first.rank - second.rank)) {
    columns[role] ??= index;
  }
  return columns;
}

/** `Qty (Quantity)` gives `qty`, and `Avg. cost EUR` gives `avgcost`. */
export function normalizeColumnName(cell: string): string {
  if (cell.length < MIN_HEADER_LENGTH || cell.length > MAX_HEADER_LENGTH || cell.includes('%'))
    return '';
  return cell
    .normalize('NFKC')
    .replace(/\(.*\)/, '')
    .toUpperCase()
    .split(/[^A-Z]+/)
    .filter((word) => !CURRENCY_CODES.includes(word))
    .join('')
    .toLowerCase();
}
