import type { Profile } from '@keelson/core/api/profile';
import { capitalizeFirst, formatCountWithNoun, joinList } from '@keelson/core/formatting/text';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { openSituationEditor } from '@/features/planning/planningRoutes';
import { NameAndHandle } from '@/features/profile/components/NameAndHandle';
import { RiskScoreCard } from '@/features/profile/components/RiskScoreCard';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { radii } from '@/theme/tokens';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

type ProfileProps = { profile: Profile };

const AVATAR_SIZE = 56;

export function ProfileSettings(): ReactElement {
  const profileQuery = useProfile();
  const skeleton = (
    <>
      <Card>
        <Row gap="md">
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          <Column flex={1} gap="sm">
            <Skeleton width="55%" height={18} />
            <Skeleton width="30%" />
          </Column>
        </Row>
      </Card>
      <Card>
        <Skeleton width={104} height={10} />
        <Skeleton width="45%" height={28} />
        <Skeleton height={6} />
        <Skeleton />
        <Skeleton width="40%" />
      </Card>
    </>
  );
  return (
    <QueryView query={profileQuery} skeleton={skeleton} isCompact>
      {(profile) => (
        <>
          <IdentityCard profile={profile} />
          <RiskScoreCard score={profile.risk_score} />
          <InvestorProfileGroup profile={profile} />
        </>
      )}
    </QueryView>
  );
}

function IdentityCard({ profile: { display_name, handle } }: ProfileProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <Card
      accessibilityLabel={`${display_name}, @${handle}. Edit name and handle`}
      onPress={() => router.push('/settings/identity')}
    >
      <Row gap="md">
        {!hasLargeText && <Avatar name={display_name} size={isNarrow ? undefined : AVATAR_SIZE} />}
        <NameAndHandle name={display_name} handleText={`@${handle}`} />
        <Icon name="edit" size={20} color="primary" />
      </Row>
    </Card>
  );
}

function InvestorProfileGroup({ profile }: ProfileProps): ReactElement {
  const goals = capitalizeFirst(joinList(profile.goals.map((goal) => GOAL_PHRASES[goal])));
  return (
    <SettingsGroup title="Investor profile">
      <SettingsRow
        isFirst
        icon="target"
        title="Goals and horizon"
        subtitle={`${goals} · ${formatCountWithNoun(profile.horizon_years, 'year')}`}
        onPress={() => router.push('/settings/goals')}
      />
      <SettingsRow
        icon="gauge"
        title="Risk answers"
        subtitle="They set your risk score"
        onPress={() => router.push('/settings/risk')}
      />
      <SettingsRow
        icon="wallet"
        title="Financial situation"
        subtitle="Income, savings and debts"
        onPress={openSituationEditor}
      />
    </SettingsGroup>
  );
}
