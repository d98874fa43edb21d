import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { StackHeader } from '@/components/StackHeader';
import { useExportHoldings } from '@/features/portfolio/hooks/useExportHoldings';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { SettingsGroup, SettingsRow } from '../components/SettingsGroup';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const DELETED_DATA = [
  {
    icon: 'person',
    title: 'Your profile',
    subtitle: 'Handle, goals, risk answers and financial situation',
  },
  { icon: 'pieChart', title: 'Your portfolio', subtitle: 'Holdings, value history and watchlist' },
  { icon: 'chats', title: 'Your coaching', subtitle: 'Chats, plan and lesson progress' },
  { icon: 'people', title: 'Your community', subtitle: 'Follows, followers, blocks and reports' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasHoldings = Boolean(usePortfolio().data?.holdings.length);
  const exportMutation = useExportHoldings();
  const deleteMutation = useDeleteAccount();

  return (
    <Screen
      header={<StackHeader scrolledTitle="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntroduction
        title="Delete account"
        description="Everything is erased at once, and nobody can find you any more. This can’t be undone."
      />
      <SettingsGroup title="What is deleted">
        {DELETED_DATA.map((row, index) => (
          <SettingsRow
            key={row.title}
            {...row}
            tone="neutral"
            hasChevron={false}
            isFirst={index === 0}
          />
        ))}
      </SettingsGroup>
      {hasHoldings && (
        <Button
          label="Export my holdings first"
          icon="download"
          variant="secondary"
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate()}
        />
      )}
      <Footnote>If you sign in again later, you start with an empty account.</Footnote>
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete your account for good?"
        message="We can’t bring any of it back."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
