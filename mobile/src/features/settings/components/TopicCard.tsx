import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/tones';

import { SETTINGS_ICON_SIZE } from './SettingsGroup';

type TopicCardProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  badge?: ReactNode;
  children: ReactNode;
};

/** One titled paragraph of an information page. */
export function TopicCard({
  icon,
  tone = 'primary',
  title,
  badge,
  children,
}: TopicCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={SETTINGS_ICON_SIZE} />
        <Column flex={1}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        </Column>
        {badge}
      </Row>
      <Text>{children}</Text>
    </Card>
  );
}
