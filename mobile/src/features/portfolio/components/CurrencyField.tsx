import { CURRENCY_NAMES } from '@keelson/core/portfolio/currencies';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';

type CurrencyFieldProps = { value: string; onChange: (currency: string) => void };

const CURRENCY_CHOICES = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: code,
  description: name,
}));

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  return <ChoiceField {...props} label="Currency" choices={CURRENCY_CHOICES} />;
}
