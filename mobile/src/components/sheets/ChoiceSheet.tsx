import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../haptics';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

export type Choice<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

type ChoiceSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            subtitle={choice.description}
            leading={choice.leading}
            trailing={choice.value === value && <Icon name="checkCircleFilled" color="primary" />}
            hasDivider={index > 0}
            onPress={() => selectValue(choice.value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
