import { DISCLAIMER } from '@keelson/core/coach/disclaimer';
import type { ReactElement } from 'react';

import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { TopicCard } from '../components/TopicCard';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen header={<StackHeader scrolledTitle="Disclaimer" />}>
      <PageIntroduction title="Disclaimer" description={`${DISCLAIMER}.`} />
      <TopicCard icon="coach" tone="coach" title="A coach, not an adviser">
        The coach works from what you tell it, and it can be wrong. Before a big decision, or one
        about tax or law, talk to a qualified professional.
      </TopicCard>
      <TopicCard icon="trendDown" tone="warning" title="You can lose money">
        Investments fall as well as rise, and past results don’t predict future ones.
      </TopicCard>
      <TopicCard icon="calculator" title="Estimates aren’t promises">
        Valuations and projections rest on assumptions. A small change in one can move the result a
        lot.
      </TopicCard>
      <TopicCard icon="people" title="Other people’s portfolios">
        What a friend or a famous fund holds is not a recommendation. Their goals and their means
        differ from yours.
      </TopicCard>
    </Screen>
  );
}
