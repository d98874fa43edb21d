import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { getToneColor, getToneTint, type Tone } from '@/theme/tones';

import { Button, type Action } from './Button';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

type NoticeProps = {
  message: ReactNode;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  coach: 'coach',
  gain: 'checkCircle',
  loss: 'error',
  warning: 'warning',
};

/** A tinted banner inside the content. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const button = action && (
    <Button
      {...action}
      variant="text"
      size="small"
      style={hasLargeText ? styles.stackedAction : styles.action}
    />
  );
  return (
    <Row
      role={tone === 'loss' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getToneTint(tone) }]}
    >
      <Row flex={1} align="flex-start">
        <Icon name={icon ?? TONE_ICONS[tone]} color={getToneColor(tone)} />
        <Column flex={1} gap="none">
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="bodySmall" color="textBody">
            {message}
          </Text>
          {hasLargeText && button}
        </Column>
      </Row>
      {!hasLargeText && button}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  action: { margin: -spacing.sm },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
