import { calculatorInputsSchema } from '@keelson/core/api/calculators';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/NumberField';
import { formatNumberText, parseNumberText } from '@/components/fields/numberText';
import { playErrorHaptic } from '@/components/haptics';
import { BottomSheet } from '@/components/sheets/BottomSheet';

import type { SliderDefinition } from './calculatorViews';
import { getInputUnit } from './inputUnits';

type InputSheetProps = {
  slider: SliderDefinition;
  value: number;
  isVisible: boolean;
  onSubmit: (value: number) => void;
  onClose: () => void;
};

type Draft = { text: string; error?: string };

export function InputSheet({
  slider,
  value,
  isVisible,
  onSubmit,
  onClose,
}: InputSheetProps): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  const text = draft?.text ?? formatNumberText(Number(value.toFixed(3)));
  const { prefix, suffix } = getInputUnit(slider.name);

  function closeSheet(): void {
    setDraft(null);
    onClose();
  }

  function submitText(): void {
    const schema = calculatorInputsSchema.shape[slider.name];
    const { data, error } = schema.safeParse(Number(parseNumberText(text) ?? NaN));
    if (error) {
      playErrorHaptic();
      setDraft({ text, error: error.issues[0]?.message });
      return;
    }
    onSubmit(data);
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Type a value"
      footer={<Button label="Done" onPress={submitText} />}
      onClose={closeSheet}
    >
      <NumberField
        autoFocus
        selectTextOnFocus
        label={slider.label}
        prefix={prefix}
        suffix={suffix}
        value={text}
        error={draft?.error}
        onChangeText={(typedText) => setDraft({ text: typedText })}
        onSubmitEditing={submitText}
      />
    </BottomSheet>
  );
}
