import { addDays } from '@keelson/core/math/calendarDate';

export const REVENUE_TAG = 'us-gaap:Revenues';
export const CASH_FLOW_TAG = 'us-gaap:NetCashProvidedByUsedInOperatingActivities';
export const CAPEX_TAG = 'us-gaap:PaymentsToAcquirePropertyPlantAndEquipment';
export const COVER_SHARES_TAG = 'dei:EntityCommonStockSharesOutstanding';

export type TableRowFixture = {
  cusip: string;
  value: number | string;
  shares: number;
  issuer?: string;
  amountType?: 'SH' | 'PRN';
  putCall?: 'Put' | 'Call';
};

/** A twelve-month fact, from the 10-K of the year that ends on `end` unless `overrides` differ. */
export function createAnnualFact(end: string, val: number, overrides = {}) {
  const fact = { start: addDays(end, -364), end, val, fy: Number(end.slice(0, 4)), fp: 'FY' };
  const filing = { form: '10-K', filed: addDays(end, 45), unit: 'USD', ...overrides };
  return { ...fact, accn: `accession-${filing.filed}`, ...filing };
}

export function createShareFact(end: string, val: number, overrides = {}) {
  return createAnnualFact(end, val, { start: undefined, unit: 'shares', ...overrides });
}

/** Builds a companyfacts reply from facts keyed by `taxonomy:tag`. */
export function buildCompanyFacts(factsByTag: Record<string, { unit: string }[]>): string {
  const facts: Record<string, Record<string, object>> = {};
  for (const [qualifiedTag, tagFacts] of Object.entries(factsByTag)) {
    const [taxonomy = '', tag = ''] = qualifiedTag.split(':');
    const units: Record<string, object[]> = {};
    for (const { unit, ...fact } of tagFacts) (units[unit] ??= []).push(fact);
    (facts[taxonomy] ??= {})[tag] = { label: tag, units };
  }
  return JSON.stringify({ cik: '0000000001', entityName: 'Example Corp', facts });
}

export function buildInformationTable(rows: TableRowFixture[], namespacePrefix = ''): string {
  const createElement = (name: string, content: unknown) =>
    `<${namespacePrefix}${name}>${content}</${namespacePrefix}${name}>`;
  const entries = rows.map(
    ({ cusip, value, shares, issuer = 'EXAMPLE CORP', amountType = 'SH', putCall }) =>
      createElement(
        'infoTable',
        createElement('nameOfIssuer', issuer) +
          createElement('cusip', cusip) +
          createElement('value', value) +
          createElement(
            'shrsOrPrnAmt',
            createElement('sshPrnamt', shares) + createElement('sshPrnamtType', amountType),
          ) +
          (putCall ? createElement('putCall', putCall) : ''),
      ),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>${createElement('informationTable', entries.join('\n'))}`;
}

export function buildCoverPage(
  rowCount: number,
  valueTotal: number,
  amendmentType?: string,
): string {
  const amendmentInfo = amendmentType
    ? `<amendmentInfo><amendmentType>${amendmentType}</amendmentType></amendmentInfo>`
    : '';
  return `<edgarSubmission><formData>
    <coverPage>${amendmentInfo}<reportType>13F HOLDINGS REPORT</reportType></coverPage>
    <summaryPage>
      <tableEntryTotal>${rowCount}</tableEntryTotal><tableValueTotal>${valueTotal}</tableValueTotal>
    </summaryPage>
  </formData></edgarSubmission>`;
}

export function buildDirectoryIndex(fileNames: string[]): string {
  return JSON.stringify({ directory: { item: fileNames.map((name) => ({ name, size: '' })) } });
}
