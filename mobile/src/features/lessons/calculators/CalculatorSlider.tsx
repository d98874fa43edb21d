import { calculatorInputsSchema } from '@keelson/core/api/calculators';
import { useState, type ReactElement } from 'react';

import { SliderField } from '@/components/fields/SliderField';

import type { SliderDefinition } from './calculatorViews';
import { InputSheet } from './InputSheet';
import { getInputUnit } from './inputUnits';

type CalculatorSliderProps = {
  slider: SliderDefinition;
  value: number;
  onChange: (value: number) => void;
};

export function CalculatorSlider({ slider, value, onChange }: CalculatorSliderProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  // The range follows typed values only, so it never changes during a drag.
  const [typedValue, setTypedValue] = useState(value);
  const [min, , step] = slider.range;

  function submitValue(nextValue: number): void {
    setTypedValue(nextValue);
    onChange(nextValue);
  }

  return (
    <>
      <SliderField
        label={slider.label}
        term={slider.term}
        value={Math.max(value, min)}
        valueText={getInputUnit(slider.name).formatValue(value)}
        min={min}
        max={getSliderMaximum(slider, typedValue)}
        step={step}
        onChange={onChange}
        onValuePress={() => setIsTyping(true)}
      />
      <InputSheet
        slider={slider}
        value={value}
        isVisible={isTyping}
        onSubmit={submitValue}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

/** Leaves room above a `value` that exceeds the usual range, within the input's limit. */
function getSliderMaximum({ name, range }: SliderDefinition, value: number): number {
  const [, max, step] = range;
  if (value <= max) return max;
  const limit = calculatorInputsSchema.shape[name].maxValue ?? Infinity;
  return Math.min(Math.ceil(value / step) * step * 2, limit);
}
