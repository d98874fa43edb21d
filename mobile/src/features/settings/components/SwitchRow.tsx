import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwitchField } from '@/components/fields/SwitchField';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/theme/tones';

import { SETTINGS_ICON_SIZE } from './SettingsGroup';

type SwitchRowProps = ComponentProps<typeof SwitchField> & { icon: IconName; tone: Tone };

export function SwitchRow({ icon, tone, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} tone={tone} size={SETTINGS_ICON_SIZE} />
      <Column flex={1}>
        <SwitchField {...switchProps} />
      </Column>
    </Row>
  );
}

// These line the label up with the ListRows around it.
const styles = StyleSheet.create({ row: { gap: 10, paddingVertical: 3 } });
