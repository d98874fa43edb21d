import { formatAmount, formatMonthCount } from '@keelson/core/calculators/calculatorFormatting';
import { joinList } from '@keelson/core/formatting/text';

const DIFFERENCE_FORMATTERS = {
  monthlyAmount: (size: number, direction: string) => `${formatAmount(size)} ${direction} a month`,
  monthCount: (size: number, direction: string) => `${formatMonthCount(size)} ${direction}`,
  endValue: (size: number, direction: string) => `${formatAmount(size)} ${direction} at the end`,
  requiredBalance: (size: number, direction: string) =>
    `${formatAmount(size)} ${direction} to save`,
  interest: (size: number, direction: string) => `${formatAmount(size)} ${direction} in interest`,
  fees: (size: number, direction: string) => `${formatAmount(size)} ${direction} lost to fees`,
};

type Measure = keyof typeof DIFFERENCE_FORMATTERS;

export type Outcomes = Partial<Record<Measure, number>>;

/** `$756 more a month and $226,384 less in interest`; empty when no shared measure differs. */
export function compareOutcomes(outcomes: Outcomes = {}, baseOutcomes: Outcomes = {}): string {
  const differences = (Object.keys(DIFFERENCE_FORMATTERS) as Measure[]).flatMap((measure) => {
    const [value, baseValue] = [outcomes[measure], baseOutcomes[measure]];
    if (value === undefined || baseValue === undefined) return [];
    const difference = Math.round(value) - Math.round(baseValue);
    return difference === 0
      ? []
      : DIFFERENCE_FORMATTERS[measure](Math.abs(difference), difference > 0 ? 'more' : 'less');
  });
  return joinList(differences);
}
