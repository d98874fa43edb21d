import type { Investor, SharedPortfolio } from '@keelson/core/api/community';
import { capitalizeFirst, formatCountWithNoun } from '@keelson/core/formatting/text';

type LockedState = { title: string; message: string };

/** `Public · 4 followers`, or `Private portfolio` while the count is hidden. */
export function describeAudience({
  visibility,
  follower_count = null,
}: Pick<Investor, 'visibility'> & Partial<Pick<SharedPortfolio, 'follower_count'>>): string {
  const level = capitalizeFirst(visibility);
  if (follower_count === null) return `${level} portfolio`;
  return `${level} · ${formatCountWithNoun(follower_count, 'follower')}`;
}

/** Why the viewer cannot see the holdings, and what would change that. */
export function describeLockedState({ handle, visibility, follow_status }: Investor): LockedState {
  if (visibility === 'private') {
    const messages = {
      none: `Only @${handle} can see it. You can ask to follow, in case they share it later.`,
      pending: `Your request is waiting. You’ll see it if @${handle} accepts and shares it.`,
      accepted: `You still follow @${handle}, and may see it again if they share it.`,
    };
    return { title: 'This portfolio is private', message: messages[follow_status] };
  }
  return follow_status === 'pending'
    ? {
        title: 'Waiting for approval',
        message: `You’ll see the weights and gains as soon as @${handle} accepts your request.`,
      }
    : {
        title: 'For approved followers',
        message: `Ask to follow @${handle} to see what they hold, in weights and gains.`,
      };
}
