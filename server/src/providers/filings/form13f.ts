import { type ReportedHolding, sumByCusip } from '@keelson/core/funds/reportedHoldings';
import * as z from 'zod';

import { parseXml, validateDocument } from './documents';

export const COVER_PAGE_FILE_NAME = 'primary_doc.xml';

/** Filings before this date are meant to report values in thousands. */
const FIRST_DOLLAR_FILING_DATE = '2023-01-03';
const MIN_ROW_COUNT_FOR_UNIT_DETECTION = 5;
const MIN_SUB_DOLLAR_FRACTION_FOR_THOUSANDS = 0.8;
const MAX_SUB_DOLLAR_FRACTION_FOR_DOLLARS = 0.1;

const amountSchema = z
  .string()
  .regex(/^\d{1,16}(\.\d+)?$/, 'expected a non-negative number')
  .transform(Number);

const directorySchema = z.object({
  directory: z.object({ item: z.array(z.object({ name: z.string() })) }),
});

const coverPageSchema = z.object({
  edgarSubmission: z.object({
    formData: z.object({
      coverPage: z.object({
        amendmentInfo: z.object({ amendmentType: z.string() }).optional().catch(undefined),
      }),
      summaryPage: z
        .object({ tableEntryTotal: amountSchema, tableValueTotal: amountSchema })
        .optional()
        .catch(undefined),
    }),
  }),
});

const tableRowSchema = z.object({
  nameOfIssuer: z.string(),
  cusip: z.string().min(1).toUpperCase(),
  value: amountSchema,
  shrsOrPrnAmt: z.object({ sshPrnamt: amountSchema, sshPrnamtType: z.string().toUpperCase() }),
  putCall: z.string().optional(),
});

const informationTableSchema = z.object({
  informationTable: z.object({ infoTable: z.array(tableRowSchema) }).optional(),
});

export type TableRow = z.infer<typeof tableRowSchema>;

export type CoverPage = { isAddition: boolean; rowCount: number | null; valueTotal: number | null };

/** The information table has no fixed name, so every other XML file in `index.json` may be it. */
export function parseTableFileNames(json: string): string[] {
  const { directory } = validateDocument(directorySchema, JSON.parse(json));
  return directory.item
    .map((item) => item.name)
    .filter((name) => /\.xml$/i.test(name) && name !== COVER_PAGE_FILE_NAME);
}

export function parseCoverPage(xml: string): CoverPage {
  const { formData } = validateDocument(coverPageSchema, parseXml(xml)).edgarSubmission;
  return {
    isAddition: formData.coverPage.amendmentInfo?.amendmentType === 'NEW HOLDINGS',
    rowCount: formData.summaryPage?.tableEntryTotal ?? null,
    valueTotal: formData.summaryPage?.tableValueTotal ?? null,
  };
}

/** Returns no rows for a document with another root element. */
export function parseInformationTable(xml: string): TableRow[] {
  return validateDocument(informationTableSchema, parseXml(xml)).informationTable?.infoTable ?? [];
}

/** Drops options and debt, converts values to dollars and sums the rows by CUSIP. */
export function convertToHoldings(rows: TableRow[], filedOn: string): ReportedHolding[] {
  const shareRows = rows.filter(
    ({ putCall, shrsOrPrnAmt }) =>
      !putCall && shrsOrPrnAmt.sshPrnamtType === 'SH' && shrsOrPrnAmt.sshPrnamt > 0,
  );
  const multiplier = detectValueMultiplier(shareRows, filedOn);
  return sumByCusip(
    shareRows.map((row) => ({
      issuer: row.nameOfIssuer,
      cusip: row.cusip,
      value_usd: Math.round(row.value * multiplier),
      shares: row.shrsOrPrnAmt.sshPrnamt,
    })),
  );
}

/** Some filers ignore the unit rule. Values in thousands make most shares cost under a dollar. */
function detectValueMultiplier(shareRows: TableRow[], filedOn: string): number {
  const pricedRows = shareRows.filter((row) => row.value > 0);
  if (pricedRows.length >= MIN_ROW_COUNT_FOR_UNIT_DETECTION) {
    const subDollarRows = pricedRows.filter((row) => row.value < row.shrsOrPrnAmt.sshPrnamt);
    const subDollarFraction = subDollarRows.length / pricedRows.length;
    if (subDollarFraction >= MIN_SUB_DOLLAR_FRACTION_FOR_THOUSANDS) return 1000;
    if (subDollarFraction <= MAX_SUB_DOLLAR_FRACTION_FOR_DOLLARS) return 1;
  }
  return filedOn < FIRST_DOLLAR_FILING_DATE ? 1000 : 1;
}
