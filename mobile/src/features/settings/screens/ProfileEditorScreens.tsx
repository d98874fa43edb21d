import type { ReactElement } from 'react';

import { GoalFields } from '@/features/profile/components/GoalFields';
import { IdentityFields } from '@/features/profile/components/IdentityFields';
import { RiskFields } from '@/features/profile/components/RiskFields';

import { ProfileEditor } from '../components/ProfileEditor';

export function IdentityEditorScreen(): ReactElement {
  return (
    <ProfileEditor
      title="Name and handle"
      description="Others see only your handle. If you change it, invite links you already sent stop pointing to you."
      Fields={IdentityFields}
    />
  );
}

export function GoalsEditorScreen(): ReactElement {
  return (
    <ProfileEditor
      title="Goals and horizon"
      description="Pick all that apply. The coach plans around them."
      Fields={GoalFields}
    />
  );
}

export function RiskEditorScreen(): ReactElement {
  return (
    <ProfileEditor
      title="Risk answers"
      description="Tap an answer to change it. Your plan and check-up follow your score."
      Fields={RiskFields}
    />
  );
}
