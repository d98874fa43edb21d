import type { ReactElement } from 'react';

import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Term } from '@/components/Term';

import { TopicCard } from '../components/TopicCard';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<StackHeader scrolledTitle="Privacy" />}>
      <PageIntroduction title="Privacy" description="What we keep, and who can see it." />
      <TopicCard icon="eye" title="What others can see">
        Anyone signed in can find your handle. If you share your portfolio, viewers also see each
        holding’s <Term name="Weight">weight</Term> and gain, your overall gain and how many
        followers you have. From a gain, they could work out roughly what you paid per share.
      </TopicCard>
      <TopicCard icon="lock" tone="gain" title="What they never see">
        Your name, quantities, costs, notes, total value, goals, risk answers, financial situation,
        watchlist and chats.
      </TopicCard>
      <TopicCard icon="coach" tone="coach" title="The coach">
        It reads only your own data, and never uses it to answer anyone else. Nothing goes to an
        outside AI model unless you allow it first, and you can withdraw that in Settings.
      </TopicCard>
      <TopicCard icon="sources" title="What we keep">
        What you enter, your chats, and an ID from your Apple or Google sign-in. A copy of your own
        data stays on this phone for offline use until you sign out. The app has no ads and no
        trackers.
      </TopicCard>
      <TopicCard icon="delete" tone="neutral" title="Deleting your data">
        You can delete your chats or your whole account in Settings. Both take effect at once.
      </TopicCard>
    </Screen>
  );
}
