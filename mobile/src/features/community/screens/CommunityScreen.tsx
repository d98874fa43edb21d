import type { ReactElement } from 'react';

import { refetchActiveQueries } from '@/api/queryClient';
import { SettingsButton } from '@/components/HeaderButtons';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { FundsSection } from '@/features/funds/components/FundsSection';
import { useSectionParam } from '@/navigation/useSectionParam';

import { openInvite } from '../communityRoutes';
import { ComingSoonSection } from '../components/ComingSoonSection';
import { FollowingSection } from '../components/FollowingSection';

const SECTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'funds', label: 'Funds' },
  { value: 'coming-soon', label: 'Coming soon' },
] as const;

export function CommunityScreen(): ReactElement {
  const { section, selectSection, scrollRef } = useSectionParam(SECTIONS);

  const header = (
    <PageHeader
      title="Community"
      subtitle="Learn from others"
      actions={
        <>
          <IconButton icon="personAdd" label="Invite friends" onPress={openInvite} />
          <SettingsButton />
        </>
      }
    >
      <SegmentedPills
        label="Community sections"
        options={SECTIONS}
        value={section}
        onChange={selectSection}
      />
    </PageHeader>
  );

  return (
    <Screen header={header} scrollRef={scrollRef} onRefresh={refetchActiveQueries}>
      {section === 'following' && <FollowingSection />}
      {section === 'funds' && <FundsSection />}
      {section === 'coming-soon' && <ComingSoonSection />}
    </Screen>
  );
}
