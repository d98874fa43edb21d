import { VISIBILITIES, type Portfolio, type Visibility } from '@keelson/core/api/portfolio';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OptionCard } from '@/components/fields/OptionCard';
import { Column } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SegmentedPills } from '@/components/SegmentedPills';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { showToast } from '@/components/toast';
import { useAskPushPermission } from '@/features/community/hooks/usePushPermission';

import { useSetVisibility } from '../../hooks/useSetVisibility';
import { ViewerPreview } from './ViewerPreview';

type VisibilityControlProps = { portfolio: Portfolio };

const LEVELS: Record<Visibility, { label: string; description: string; icon: IconName }> = {
  private: { label: 'Private', description: 'Only you', icon: 'lock' },
  shared: { label: 'Shared', description: 'Followers you approve', icon: 'people' },
  public: { label: 'Public', description: 'Anyone signed in to Keelson', icon: 'globe' },
};

const PILL_OPTIONS = VISIBILITIES.map((value) => ({ value, label: LEVELS[value].label }));

/** Going private takes effect at once. The other levels first show what viewers would get. */
export function VisibilityControl({ portfolio }: VisibilityControlProps): ReactElement {
  const [proposed, setProposed] = useState<Visibility | null>(null);
  const visibilityMutation = useSetVisibility(portfolio.id);
  const askPushPermission = useAskPushPermission();
  const selected = proposed ?? portfolio.visibility;
  const consequence = describeConsequence(portfolio.visibility, selected);

  function saveVisibility(visibility: Visibility): void {
    visibilityMutation.mutate(visibility, {
      onSuccess() {
        setProposed(null);
        showToast(`Your portfolio is ${visibility}`, { icon: LEVELS[visibility].icon });
        if (visibility !== 'private') askPushPermission();
      },
    });
  }

  return (
    <>
      <SegmentedPills
        label="Who can see your portfolio"
        options={PILL_OPTIONS}
        value={portfolio.visibility}
        isDisabled={visibilityMutation.isPending}
        onChange={(level) => (level === 'private' ? saveVisibility(level) : setProposed(level))}
      />
      <BottomSheet
        isVisible={proposed !== null}
        title="Who can see your portfolio?"
        onClose={() => setProposed(null)}
        footer={
          <>
            {consequence !== null && <Notice tone="warning" message={consequence} />}
            <Button
              label={`${selected === portfolio.visibility ? 'Keep' : 'Make'} it ${selected}`}
              isLoading={visibilityMutation.isPending}
              onPress={() => saveVisibility(selected)}
            />
          </>
        }
      >
        <Column role="radiogroup" aria-label="Visibility" gap="sm">
          {VISIBILITIES.map((level) => (
            <OptionCard
              key={level}
              {...LEVELS[level]}
              isSelected={level === selected}
              onPress={() => setProposed(level)}
            />
          ))}
        </Column>
        {selected !== 'private' && <ViewerPreview portfolio={portfolio} />}
      </BottomSheet>
    </>
  );
}

function describeConsequence(current: Visibility, next: Visibility): string | null {
  if (next === current) return null;
  if (next === 'public') return 'Anyone can follow you, and waiting requests are accepted.';
  if (current === 'public' && next === 'shared') {
    return 'People who followed while it was public will need your approval.';
  }
  return null;
}
