import type { ReactElement } from 'react';

import { sizes } from '@/theme/tokens';

import { Monogram } from './Monogram';

type AvatarProps = { name: string; size?: number };

/** The initials of a person or a fund, in a circle. */
export function Avatar({ name, size = sizes.logo }: AvatarProps): ReactElement {
  return <Monogram letters={getInitials(name)} colorSeed={name} size={size} radius={size / 2} />;
}

function getInitials(name: string): string {
  const words = name.split(/[\s_@&]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('');
}
