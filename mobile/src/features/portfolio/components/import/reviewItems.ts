import type { ImportPreview, PreviewRow, SkippedRow } from '@keelson/core/api/holdingImport';

export type ReviewSection = PreviewRow['status'] | 'skipped';

export type ReviewItem = { key: string } & (
  | { type: 'heading'; section: ReviewSection }
  | { type: 'position'; row: PreviewRow; isFirst: boolean }
  | { type: 'skipped'; row: SkippedRow; isFirst: boolean }
);

const STATUS_ORDER = ['conflict', 'new', 'unchanged'] as const;

/** The preview as one flat list, with the rows that need a choice first. */
export function listReviewItems({ rows, skipped_rows }: ImportPreview): ReviewItem[] {
  const positionItems = STATUS_ORDER.flatMap((status) =>
    addHeading(
      status,
      rows
        .filter((row) => row.status === status)
        .map((row, index) => ({ key: row.symbol, type: 'position', row, isFirst: index === 0 })),
    ),
  );
  const skippedItems = skipped_rows.map((row, index): ReviewItem => ({
    key: `line ${row.line_number}`,
    type: 'skipped',
    row,
    isFirst: index === 0,
  }));
  return [...positionItems, ...addHeading('skipped', skippedItems)];
}

function addHeading(section: ReviewSection, items: ReviewItem[]): ReviewItem[] {
  return items.length === 0 ? [] : [{ key: section, type: 'heading', section }, ...items];
}
