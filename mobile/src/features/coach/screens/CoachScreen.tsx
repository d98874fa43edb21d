import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { SettingsButton } from '@/components/HeaderButtons';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { LearnSection } from '@/features/lessons/components/LearnSection';
import { PlanSection } from '@/features/planning/components/PlanSection';
import { askCoach } from '@/navigation/askCoach';

import { ChatsSection } from '../components/ChatsSection';

const SECTIONS = [
  { value: 'chats', label: 'Chats' },
  { value: 'learn', label: 'Learn' },
  { value: 'plan', label: 'My plan' },
] as const;

export function CoachScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'chats';
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [section]);

  const header = (
    <PageHeader
      title="Coach"
      subtitle="Here any hour"
      actions={
        <>
          <IconButton icon="compose" color="coach" label="New chat" onPress={askCoach} />
          <SettingsButton />
        </>
      }
    >
      <SegmentedPills
        label="Coach sections"
        options={SECTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
    </PageHeader>
  );

  return (
    <Screen
      variant={section === 'chats' ? 'fixed' : 'scroll'}
      header={header}
      scrollRef={scrollRef}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {section === 'chats' && <ChatsSection />}
      {section === 'learn' && <LearnSection />}
      {section === 'plan' && <PlanSection />}
    </Screen>
  );
}
