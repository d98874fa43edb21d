import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import type { ProfileForm } from '../hooks/useProfileForm';

type IdentityPreviewProps = { form: ProfileForm };

const AVATAR_SIZE = 52;

export function IdentityPreview({ form }: IdentityPreviewProps): ReactElement {
  const values = useStore(form.api.store, (state) => state.values);
  const name = values.display_name.trim();
  const handle = values.handle ?? form.suggestedHandle;

  return (
    <Card>
      <Row gap="md">
        {name ? (
          <Avatar name={name} size={AVATAR_SIZE} />
        ) : (
          <IconTile icon="person" tone="neutral" size={AVATAR_SIZE} />
        )}
        <Column flex={1} gap="none">
          <Text variant="heading" color={name ? 'text' : 'textSecondary'} numberOfLines={2}>
            {name || 'This is you'}
          </Text>
          <Text variant="bodySmall" numberOfLines={1}>
            {handle ? `@${handle}` : 'New to Keelson'}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Footnote icon="lock">
        Other people never see your goals, your answers or how much you have.
      </Footnote>
    </Card>
  );
}
