import type { FundingPriority } from '@keelson/core/api/planning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/theme/tones';

import { openSituationEditor, type SituationSection } from '../planningRoutes';

type FundingPriorityListProps = { priorities: readonly FundingPriority[] };

const KINDS: Record<
  FundingPriority['kind'],
  { title: string; icon: IconName; section: SituationSection }
> = {
  emergency_fund: { title: 'Emergency savings', icon: 'savings', section: 'savings' },
  employer_match: { title: 'Employer match', icon: 'briefcase', section: 'work' },
  high_interest_debt: { title: 'High-interest debt', icon: 'creditCard', section: 'debts' },
};

const STATUS_BADGES: Record<FundingPriority['status'], { label: string; tone: Tone }> = {
  first: { label: 'Do first', tone: 'warning' },
  pending: { label: 'To do', tone: 'primary' },
  nearly_complete: { label: 'Almost', tone: 'primary' },
  complete: { label: 'Done', tone: 'gain' },
  unknown: { label: 'Tell us', tone: 'neutral' },
};

export function FundingPriorityList({ priorities }: FundingPriorityListProps): ReactElement {
  return (
    <View>
      {priorities.map(({ kind, status, detail }, index) => (
        <ListRow
          key={kind}
          title={KINDS[kind].title}
          subtitle={detail}
          maxLineCount={2}
          leading={<IconTile icon={KINDS[kind].icon} tone={STATUS_BADGES[status].tone} />}
          valueDetail={<Badge {...STATUS_BADGES[status]} />}
          hasDivider={index > 0}
          onPress={() => openSituationEditor(KINDS[kind].section)}
        />
      ))}
    </View>
  );
}
