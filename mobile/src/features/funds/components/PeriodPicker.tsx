import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatQuarter } from '@keelson/core/funds/labels';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { OptionCard } from '@/components/fields/OptionCard';
import { Column } from '@/components/Flex';
import { BottomSheet } from '@/components/sheets/BottomSheet';

type PeriodPickerProps = { periods: string[]; value: string; onChange: (period: string) => void };

export function PeriodPicker({ periods, value, onChange }: PeriodPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectPeriod(period: string): void {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <Chip
        icon="calendar"
        label={formatQuarter(value)}
        accessibilityLabel={`${formatQuarter(value)}, choose a quarter`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title="Choose a quarter" onClose={() => setIsOpen(false)}>
        <Column gap="sm">
          {periods.map((period) => (
            <OptionCard
              key={period}
              label={formatQuarter(period)}
              description={`Holdings on ${formatCalendarDate(period, 'monthDayYear')}`}
              isSelected={period === value}
              onPress={() => selectPeriod(period)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
