import type { FundPosition } from '@keelson/core/api/funds';
import { formatPositionChange } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';

type ChangeBadgeProps = { position: FundPosition };

const CHANGE_TONES = { new: 'primary', added: 'gain', reduced: 'warning', sold: 'loss' } as const;

export function ChangeBadge({ position }: ChangeBadgeProps): ReactElement | null {
  const label = formatPositionChange(position);
  if (label === null || position.change === null) return null;
  if (position.change === 'same') return <Text variant="caption">{label}</Text>;
  return <Badge label={label} tone={CHANGE_TONES[position.change]} />;
}
