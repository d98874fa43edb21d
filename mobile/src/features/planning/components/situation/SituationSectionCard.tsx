import type { Goal } from '@keelson/core/api/profile';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import type { SituationForm } from '../../hooks/useSituationForm';
import type { SituationSection } from '../../planningRoutes';
import { DebtFields } from './DebtFields';
import {
  AmountField,
  BirthYearField,
  CountryField,
  EmployerMatchField,
  ExperienceField,
  VariableIncomeField,
} from './FactFields';
import { GoalTargetFields } from './GoalTargetFields';

type SituationSectionCardProps = { section: SituationSection; form: SituationForm; goals: Goal[] };

const SECTION_HEADINGS: Record<
  SituationSection,
  { icon: IconName; title: string; reason: string }
> = {
  goals: { icon: 'target', title: 'Goals', reason: 'So you can see if you are on track' },
  savings: { icon: 'savings', title: 'Savings', reason: 'A cash cushion comes before investing' },
  debts: { icon: 'creditCard', title: 'Debts', reason: 'Costly ones are worth clearing first' },
  work: { icon: 'briefcase', title: 'Work', reason: 'It sets how much cash to keep' },
  about: { icon: 'person', title: 'About you', reason: 'For the right accounts and lessons' },
};

export function SituationSectionCard(props: SituationSectionCardProps): ReactElement {
  const { icon, title, reason } = SECTION_HEADINGS[props.section];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="primary" />
        <Column gap="none" flex={1}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption">{reason}</Text>
        </Column>
      </Row>
      <SectionFields {...props} />
    </Card>
  );
}

function SectionFields({ section, form, goals }: SituationSectionCardProps): ReactElement {
  switch (section) {
    case 'goals':
      return (
        <>
          {goals.map((goal) => (
            <GoalTargetFields key={goal} form={form} goal={goal} />
          ))}
          <AmountField form={form} name="monthly_contribution" />
          <AmountField form={form} name="external_investment_value" />
        </>
      );
    case 'savings':
      return (
        <>
          <AmountField form={form} name="emergency_savings" />
          <AmountField form={form} name="monthly_expenses" />
        </>
      );
    case 'debts':
      return <DebtFields form={form} />;
    case 'work':
      return (
        <>
          <AmountField form={form} name="monthly_income" />
          <VariableIncomeField form={form} />
          <EmployerMatchField form={form} />
        </>
      );
    case 'about':
      return (
        <>
          <BirthYearField form={form} />
          <ExperienceField form={form} />
          <CountryField form={form} />
        </>
      );
  }
}
