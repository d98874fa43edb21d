import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';

import { SAMPLE_DATA_LABEL } from '../quoteFreshness';

/** For a screen of sample filings. FreshnessBadge shows the same pill for sample prices. */
export function SampleDataBadge(): ReactElement {
  return <Badge {...SAMPLE_DATA_LABEL} hasDot />;
}
