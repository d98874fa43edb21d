import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { IconTile } from '@/components/IconTile';
import { useHasLargeText } from '@/components/useHasLargeText';

import type { ProfileForm } from '../hooks/useProfileForm';
import { NameAndHandle } from './NameAndHandle';

type IdentityPreviewProps = { form: ProfileForm };

const AVATAR_SIZE = 52;

export function IdentityPreview({ form }: IdentityPreviewProps): ReactElement {
  const values = useStore(form.api.store, (state) => state.values);
  const name = values.display_name.trim();
  const handle = values.handle ?? form.suggestedHandle;
  const hasLargeText = useHasLargeText();
  const avatar = name ? (
    <Avatar name={name} size={AVATAR_SIZE} />
  ) : (
    <IconTile icon="person" tone="neutral" size={AVATAR_SIZE} />
  );

  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && avatar}
        <NameAndHandle
          name={name || 'This is you'}
          nameColor={name ? 'text' : 'textSecondary'}
          handleText={handle ? `@${handle}` : 'New to Keelson'}
        />
      </Row>
      <Divider />
      <Footnote icon="lock">
        Other people never see your goals, your answers or how much you have.
      </Footnote>
    </Card>
  );
}
