import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useIsNarrow } from '@/components/useIsNarrow';

import { openInvestor } from '../communityRoutes';

type InvestorRowProps = {
  handle: string;
  subtitle: string;
  hasDivider: boolean;
  children?: ReactNode;
};

/** Opens the investor's portfolio. `children` are the controls at the end of the row. */
export function InvestorRow({
  handle,
  subtitle,
  hasDivider,
  children,
}: InvestorRowProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <ListRow
      title={`@${handle}`}
      isTitleFitted
      subtitle={subtitle}
      maxLineCount={2}
      leading={!isNarrow && <Avatar name={handle} />}
      trailing={children}
      hasDivider={hasDivider}
      onPress={() => openInvestor(handle)}
    />
  );
}
