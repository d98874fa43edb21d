import type { ReactElement, ReactNode } from 'react';

import { Chip } from '../Chip';
import { Column, Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { FieldLabel } from './FieldLabel';

type ChoiceChipsProps<Value> = {
  label: string;
  /** Shown in place of `label`, which screen readers still get. */
  title?: ReactNode;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  /** Gets null when the selected chip is tapped again. */
  onChange: (value: Value | null) => void;
};

export function ChoiceChips<Value>({
  label,
  title = label,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Column gap="sm">
      <FieldLabel>{title}</FieldLabel>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value === value ? null : option.value);
            }}
          />
        ))}
      </Row>
    </Column>
  );
}
