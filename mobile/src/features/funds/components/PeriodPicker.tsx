import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatQuarter } from '@keelson/core/funds/labels';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChoiceSheet } from '@/components/sheets/ChoiceSheet';

type PeriodPickerProps = { periods: string[]; value: string; onChange: (period: string) => void };

export function PeriodPicker({ periods, value, onChange }: PeriodPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  const choices = periods.map((period) => ({
    value: period,
    label: formatQuarter(period),
    description: `Holdings on ${formatCalendarDate(period, 'monthDayYear')}`,
  }));

  return (
    <>
      <Chip
        icon="calendar"
        label={formatQuarter(value)}
        accessibilityLabel={`${formatQuarter(value)}, choose a quarter`}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title="Choose a quarter"
        choices={choices}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
