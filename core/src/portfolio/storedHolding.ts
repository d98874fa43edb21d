import type { Holding } from '../api/portfolio';

/** A holding with the fields that only the server needs. */
export type StoredHolding = Holding & {
  /** `quantity` and `avg_cost` reflect every split up to and including this New York date. */
  split_adjusted_through: string;
  /** The quantity that an import last added, so that the same file is not added twice. */
  imported_quantity: string | null;
};
