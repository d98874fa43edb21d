import { sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { validateDocument } from './documents';
import type { FilingReference } from './filingsProvider';

/** A 13F-NT is left out: it says that another manager reports the holdings. */
const HOLDINGS_FORMS = ['13F-HR', '13F-HR/A'];
/** Earlier information tables are free-form text. */
const FIRST_XML_FILING_DATE = '2013-07-01';

const columnSchema = z.array(z.string().nullable());
const filingColumnsSchema = z.object({
  accessionNumber: columnSchema,
  form: z.array(z.string()),
  filingDate: columnSchema,
  reportDate: columnSchema,
  acceptanceDateTime: columnSchema.default([]),
});
const submissionsSchema = z.object({
  filings: z.object({
    recent: filingColumnsSchema,
    files: z.array(z.object({ name: z.string() })).default([]),
  }),
});
const filerSchema = z.object({ name: z.string().trim().min(1) });
const filingRowSchema = z.object({
  accessionNumber: z.string().regex(/^[\d-]+$/),
  period: z.iso.date(),
  filedOn: z.iso.date(),
  acceptedAt: z.string(),
  isAmendment: z.boolean(),
});

type FilingRow = z.infer<typeof filingRowSchema>;

type Submissions = { rows: FilingRow[]; olderPageNames: string[] };

export function parseSubmissions(json: string): Submissions {
  const { filings } = validateDocument(submissionsSchema, JSON.parse(json));
  const olderPageNames = filings.files.map((file) => file.name);
  return { rows: readHoldingsRows(filings.recent), olderPageNames };
}

export function parseFilerName(json: string): string {
  return validateDocument(filerSchema, JSON.parse(json)).name;
}

export function parseOlderSubmissions(json: string): FilingRow[] {
  return readHoldingsRows(validateDocument(filingColumnsSchema, JSON.parse(json)));
}

/** A late amendment to an old period does not show that the period's original is in `rows`. */
export function countOriginalPeriods(rows: FilingRow[]): number {
  return uniq(rows.filter((row) => !row.isAmendment).map((row) => row.period)).length;
}

export function selectLatestPeriods(rows: FilingRow[], periodCount: number): FilingReference[] {
  const sortedRows = sortBy(rows, ['period', 'acceptedAt', 'isAmendment', 'accessionNumber']);
  const periods = uniq(sortedRows.map((row) => row.period)).slice(-periodCount);
  return sortedRows
    .filter((row) => periods.includes(row.period))
    .map(({ acceptedAt, ...reference }) => reference);
}

function readHoldingsRows(columns: z.infer<typeof filingColumnsSchema>): FilingRow[] {
  const rows = columns.form.flatMap((form, index) => {
    if (!HOLDINGS_FORMS.includes(form) || columns.reportDate[index] === '') return [];
    return validateDocument(filingRowSchema, {
      accessionNumber: columns.accessionNumber[index],
      period: columns.reportDate[index],
      filedOn: columns.filingDate[index],
      acceptedAt: columns.acceptanceDateTime[index] || columns.filingDate[index],
      isAmendment: form.endsWith('/A'),
    });
  });
  return rows.filter((row) => row.filedOn >= FIRST_XML_FILING_DATE);
}
