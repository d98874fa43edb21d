import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { openInvite } from '../communityRoutes';

/** Accepting a follower does not share a private portfolio, which its owner may not expect. */
export function PrivatePortfolioNotice(): ReactElement | null {
  const visibility = usePortfolio().data?.visibility;
  if (visibility !== 'private') return null;
  return (
    <Notice
      icon="lock"
      message="Your portfolio is private, so followers can’t see it."
      action={{ label: 'Change', onPress: openInvite }}
    />
  );
}
