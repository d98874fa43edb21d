import type { CalculatorCard } from '@keelson/core/api/coach-cards/lessonCards';
import { CALCULATOR_CATALOG } from '@keelson/core/calculators/calculatorCatalog';
import type { ReactElement } from 'react';

import type { CardViewProps } from '@/features/coach/cards/cardViews';

import { Calculator } from '../calculators/Calculator';

export function CalculatorCardView({ card, footer }: CardViewProps<CalculatorCard>): ReactElement {
  return (
    <Calculator
      // The chat list recycles its views, so another card must not inherit this one's inputs.
      key={JSON.stringify(card)}
      calculator={card.calculator}
      label={CALCULATOR_CATALOG[card.calculator].title}
      initialInputs={card.inputs}
      isCompact
      footer={footer}
    />
  );
}
