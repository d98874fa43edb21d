import { MAX_REPORT_REASON_LENGTH } from '@keelson/core/api/community';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/fields/FieldError';
import { OptionCard } from '@/components/fields/OptionCard';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { Column } from '@/components/Flex';
import { playErrorHaptic } from '@/components/haptics';
import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { StackHeader } from '@/components/StackHeader';

import { returnToCommunity } from '../communityRoutes';
import { useBlock, useReport } from '../hooks/communityMutations';

const CATEGORIES = [
  'Spam or a scam',
  'Harassment',
  'Pretending to be someone else',
  'Offensive handle',
  'Something else',
];

/** The category and the details are sent as one reason. */
const MAX_DETAILS_LENGTH =
  MAX_REPORT_REASON_LENGTH - Math.max(...CATEGORIES.map((category) => `${category}: `.length));

export function ReportScreen(): ReactElement {
  const { user_id: id, handle } = useLocalSearchParams<{ user_id: string; handle: string }>();
  const [category, setCategory] = useState<string>();
  const [details, setDetails] = useState('');
  const [shouldBlock, setShouldBlock] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reportMutation = useReport();
  const blockMutation = useBlock();
  const { discardSheet, leaveScreen } = useDiscardGuard(details.trim() !== '');

  function submitReport(): void {
    setHasSubmitted(true);
    if (!category) return playErrorHaptic();
    const reason = [category, details.trim()].filter(Boolean).join(': ');
    reportMutation.mutate({ target_user_id: id, reason }, { onSuccess: finishReport });
  }

  function finishReport(): void {
    if (!shouldBlock) return leaveScreen();
    // The report is sent either way. After a failed block, the profile offers Block again.
    blockMutation.mutate(
      { id, handle },
      { onSuccess: () => leaveScreen(returnToCommunity), onError: () => leaveScreen() },
    );
  }

  return (
    <Screen
      variant="form"
      header={<StackHeader title="Report" />}
      footer={
        <Button
          label="Send report"
          isLoading={reportMutation.isPending || blockMutation.isPending}
          onPress={submitReport}
        />
      }
    >
      <PageIntroduction
        title="What’s wrong?"
        description={`@${handle} won’t know who reported them.`}
      />
      <FieldError message={hasSubmitted && !category ? 'Choose a reason' : undefined} />
      <Column role="radiogroup" aria-label="Reason" gap="sm">
        {CATEGORIES.map((option) => (
          <OptionCard
            key={option}
            label={option}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </Column>
      <TextField
        label="Details (optional)"
        value={details}
        multiline
        maxLength={MAX_DETAILS_LENGTH}
        onChangeText={setDetails}
      />
      <SwitchField
        label="Also block them"
        description="You won’t be able to find or see each other"
        isOn={shouldBlock}
        onChange={setShouldBlock}
      />
      {discardSheet}
    </Screen>
  );
}
