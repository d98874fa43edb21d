import type { SnapshotColumns } from '@keelson/core/portfolio/valueHistory';
import { mapValues } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/database';
import { findPortfolioHistory, type StoredHistory } from './snapshotQueries';

const MAX_CACHED_RANGE_COUNT = 1000;
const MAX_CACHED_SNAPSHOT_COUNT = 50_000;

/** The snapshots of a range that precede its first unclosed one, whose date is `nextDate`. */
type ClosedPrefix = { columns: SnapshotColumns; nextDate: string };

type HistoryLoader = {
  loadHistory: (userId: string, startDate: string | null) => Promise<StoredHistory | undefined>;
};

/** A closed snapshot never changes, so a repeated read of a range queries only the later ones. */
export function createHistoryLoader(database: Database): HistoryLoader {
  const prefixes = new LRUCache<string, ClosedPrefix>({
    max: MAX_CACHED_RANGE_COUNT,
    maxSize: MAX_CACHED_SNAPSHOT_COUNT,
    sizeCalculation: ({ columns }) => columns.date.length,
  });

  return {
    async loadHistory(userId, startDate) {
      const key = `${userId} ${startDate}`;
      const prefix = prefixes.get(key);
      const history = await database.runAsUser(userId, (executor) =>
        findPortfolioHistory(executor, userId, prefix?.nextDate ?? startDate),
      );
      if (!history?.snapshots) return history;
      const { columns, unclosed } = history.snapshots;
      if (prefix) {
        const snapshots = { columns: concatColumns(prefix.columns, columns), unclosed };
        return { portfolio: history.portfolio, snapshots };
      }

      const nextDate = unclosed[0]?.date ?? '';
      const closedCount = columns.date.indexOf(nextDate);
      if (closedCount > 0) prefixes.set(key, { columns: takeRows(columns, closedCount), nextDate });
      return history;
    },
  };
}

function concatColumns(first: SnapshotColumns, second: SnapshotColumns): SnapshotColumns {
  return mapValues(first, (values: unknown[], name) =>
    values.concat(second[name]),
  ) as SnapshotColumns;
}

function takeRows(columns: SnapshotColumns, rowCount: number): SnapshotColumns {
  return mapValues(columns, (values) => values.slice(0, rowCount)) as SnapshotColumns;
}
