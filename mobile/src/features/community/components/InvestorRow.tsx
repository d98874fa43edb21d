import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';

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
  return (
    <ListRow
      title={`@${handle}`}
      subtitle={subtitle}
      maxLineCount={2}
      leading={<Avatar name={handle} />}
      trailing={children}
      hasDivider={hasDivider}
      onPress={() => openInvestor(handle)}
    />
  );
}
