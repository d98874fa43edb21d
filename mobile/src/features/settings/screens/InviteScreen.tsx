import type { Visibility } from '@keelson/core/api/portfolio';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { openInvestor } from '@/features/community/communityRoutes';
import { useAskPushPermission } from '@/features/community/hooks/usePushPermission';
import { VisibilityControl } from '@/features/portfolio/components/holdings/VisibilityControl';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useServices } from '@/services/appServices';
import { colors, radii, spacing } from '@/theme/tokens';

import { useOperatorDetails } from '../hooks/useOperatorDetails';

type HandleProps = { handle: string };
type InviteLinkCardProps = HandleProps & { publicUrl: string | null };

const VISIBILITY_EFFECTS: Record<Visibility, string> = {
  private: 'Friends can ask to follow, but see nothing until you share your portfolio.',
  shared: 'Friends see your weights and gains once you accept their request.',
  public: 'Anyone signed in sees your weights and gains, and can follow at once.',
};

const CARD_SKELETON = <Skeleton height={140} radius={radii.card} />;

export function InviteScreen(): ReactElement {
  const profileQuery = useProfile();
  const operatorQuery = useOperatorDetails();
  return (
    <Screen header={<StackHeader title="Invite friends" />}>
      <EmptyView
        isCompact
        illustration="people"
        title="Invest in good company"
        message="Your link opens your profile. It never shows how much you have."
      />
      <QueryView query={profileQuery} skeleton={CARD_SKELETON} isCompact>
        {({ handle }) => (
          <>
            <QueryView query={operatorQuery} skeleton={CARD_SKELETON} isCompact>
              {({ public_url }) => <InviteLinkCard handle={handle} publicUrl={public_url} />}
            </QueryView>
            <VisibilityCard handle={handle} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function InviteLinkCard({ handle, publicUrl }: InviteLinkCardProps): ReactElement {
  const { apiUrl, files } = useServices();
  const askPushPermission = useAskPushPermission();
  const link = `${(publicUrl ?? apiUrl).replace(/\/+$/, '')}/invite/${handle}`;

  async function copyLink(): Promise<void> {
    await setStringAsync(link);
    showToast('Link copied', { icon: 'copy' });
    askPushPermission();
  }

  async function shareLink(): Promise<void> {
    await files.shareText(`Follow my portfolio on Keelson. I’m @${handle}: ${link}`);
    askPushPermission();
  }

  return (
    <Card>
      <Row style={styles.linkBox}>
        <Icon name="link" size={18} color="primary" />
        <Text selectable variant="bodySmall" color="text" style={styles.link}>
          {link}
        </Text>
      </Row>
      <ButtonRow
        buttons={[
          { label: 'Copy', icon: 'copy', variant: 'secondary', onPress: () => void copyLink() },
          { label: 'Share', icon: 'share', onPress: () => void shareLink() },
        ]}
      />
    </Card>
  );
}

function VisibilityCard({ handle }: HandleProps): ReactElement {
  const portfolioQuery = usePortfolio();
  return (
    <QueryView query={portfolioQuery} skeleton={CARD_SKELETON} isCompact>
      {(portfolio) => (
        <Card title="Who sees your portfolio">
          <VisibilityControl portfolio={portfolio} />
          <Text variant="bodySmall">{VISIBILITY_EFFECTS[portfolio.visibility]}</Text>
          <Button
            label="Preview as a viewer"
            icon="eye"
            variant="secondary"
            onPress={() => openInvestor(handle)}
          />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  linkBox: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  link: { flex: 1, minWidth: 0 },
});
