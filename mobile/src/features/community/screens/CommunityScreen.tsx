import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { SettingsButton } from '@/components/HeaderButtons';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { FundsSection } from '@/features/funds/components/FundsSection';

import { openInvite } from '../communityRoutes';
import { ComingSoonSection } from '../components/ComingSoonSection';
import { FollowingSection } from '../components/FollowingSection';

const SECTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'funds', label: 'Funds' },
  { value: 'coming-soon', label: 'Coming soon' },
] as const;

export function CommunityScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'following';
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [section]);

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
        onChange={(value) => router.setParams({ section: value })}
      />
    </PageHeader>
  );

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {section === 'following' && <FollowingSection />}
      {section === 'funds' && <FundsSection />}
      {section === 'coming-soon' && <ComingSoonSection />}
    </Screen>
  );
}
