import type { ReactElement } from 'react';

import { refetchActiveQueries } from '@/api/queryClient';
import { SettingsButton } from '@/components/HeaderButtons';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { LearnSection } from '@/features/lessons/components/LearnSection';
import { PlanSection } from '@/features/planning/components/PlanSection';
import { askCoach } from '@/navigation/askCoach';
import { useSectionParam } from '@/navigation/useSectionParam';

import { ChatsSection } from '../components/ChatsSection';

const SECTIONS = [
  { value: 'chats', label: 'Chats' },
  { value: 'learn', label: 'Learn' },
  { value: 'plan', label: 'My plan' },
] as const;

export function CoachScreen(): ReactElement {
  const { section, selectSection, scrollRef } = useSectionParam(SECTIONS);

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
        onChange={selectSection}
      />
    </PageHeader>
  );

  return (
    <Screen
      variant={section === 'chats' ? 'fixed' : 'scroll'}
      header={header}
      scrollRef={scrollRef}
      onRefresh={refetchActiveQueries}
    >
      {section === 'chats' && <ChatsSection />}
      {section === 'learn' && <LearnSection />}
      {section === 'plan' && <PlanSection />}
    </Screen>
  );
}
