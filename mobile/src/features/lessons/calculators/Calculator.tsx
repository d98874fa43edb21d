import type { CalculatorId, CalculatorInputs } from '@keelson/core/api/calculators';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardDetails } from '@/components/CardDetails';
import { Footnote } from '@/components/Footnote';
import { useIsNarrow } from '@/components/useIsNarrow';

import { CalculatorChart } from './CalculatorChart';
import { CalculatorSlider } from './CalculatorSlider';
import { CALCULATOR_VIEWS, type SliderDefinition } from './calculatorViews';

type CalculatorProps = {
  calculator: CalculatorId;
  label: string;
  initialInputs?: Partial<CalculatorInputs>;
  /** Collapses the assumptions and the less relevant sliders, inside a lesson or a chat. */
  isCompact?: boolean;
  /** The card's last line. */
  footer?: ReactNode;
  onInputChange?: () => void;
};

const MAX_COMPACT_SLIDER_COUNT = 3;
const CHART_HEIGHTS = { compact: 110, regular: 150 };

export function Calculator({
  calculator,
  label,
  initialInputs,
  isCompact = false,
  footer,
  onInputChange,
}: CalculatorProps): ReactElement {
  const isNarrow = useIsNarrow();
  const startingInputs = resolveCalculatorInputs(calculator, initialInputs);
  const [inputs, setInputs] = useState(startingInputs);
  const { sliders, presentOutput } = CALCULATOR_VIEWS[calculator];
  const output = presentOutput(inputs);
  const mainSliders = isCompact
    ? sliders.filter(({ name }) => startingInputs[name] !== 0).slice(0, MAX_COMPACT_SLIDER_COUNT)
    : sliders;
  const assumptions = <Footnote>{output.assumptions}</Footnote>;

  function changeInput(name: SliderDefinition['name'], value: number): void {
    setInputs((current) => ({ ...current, [name]: value }));
    onInputChange?.();
  }

  function renderSlider(slider: SliderDefinition): ReactElement {
    return (
      <CalculatorSlider
        key={slider.name}
        slider={slider}
        value={inputs[slider.name]}
        onChange={(value) => changeInput(slider.name, value)}
      />
    );
  }

  return (
    <Card hasCoachEdge>
      <CalculatorChart
        label={label}
        output={output}
        height={CHART_HEIGHTS[isCompact || isNarrow ? 'compact' : 'regular']}
      />
      {mainSliders.map(renderSlider)}
      {isCompact ? (
        <CardDetails
          title={mainSliders.length < sliders.length ? 'More options' : 'What this assumes'}
        >
          {sliders.filter((slider) => !mainSliders.includes(slider)).map(renderSlider)}
          {assumptions}
        </CardDetails>
      ) : (
        assumptions
      )}
      {footer}
    </Card>
  );
}
