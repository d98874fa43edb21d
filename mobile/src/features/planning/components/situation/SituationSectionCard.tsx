import type { Profile } from '@keelson/core/api/profile';
import { formatExactUsd } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { hasDefaultHorizon } from '@keelson/core/planning/goals';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { parseNumberText } from '@/components/fields/numberText';
import { Column, Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import type { SituationForm } from '../../hooks/useSituationForm';
import type { SituationSection } from '../../planningRoutes';
import type { SituationValues } from '../../situationValues';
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

type SectionFieldsProps = { section: SituationSection; form: SituationForm; profile: Profile };
type SituationSectionCardProps = SectionFieldsProps & { isInitiallyExpanded: boolean };

type SectionDefinition = {
  icon: IconName;
  title: string;
  reason: string;
  fields: (keyof SituationValues)[];
  /** Returns the section's main fact, or null while it is unknown. */
  summarizeValues: (values: SituationValues) => string | null;
};

const SECTIONS: Record<SituationSection, SectionDefinition> = {
  savings: {
    icon: 'savings',
    title: 'Savings',
    reason: 'Your cash cushion',
    fields: ['emergency_savings', 'monthly_expenses'],
    summarizeValues: ({ emergency_savings }) =>
      describeAmount(emergency_savings, 'for emergencies'),
  },
  debts: {
    icon: 'creditCard',
    title: 'Debts',
    reason: 'Costly ones come first',
    fields: ['debts'],
    summarizeValues: ({ debts }) =>
      debts && (debts.length === 0 ? 'No debts' : formatCountWithNoun(debts.length, 'debt')),
  },
  goals: {
    icon: 'target',
    title: 'Goals',
    reason: 'See if you are on track',
    fields: ['monthly_contribution', 'goal_targets', 'external_investment_value'],
    summarizeValues: ({ monthly_contribution }) => describeAmount(monthly_contribution, 'a month'),
  },
  work: {
    icon: 'briefcase',
    title: 'Work',
    reason: 'Pay and employer match',
    fields: ['has_unclaimed_employer_match', 'monthly_income', 'has_variable_income'],
    summarizeValues({ has_unclaimed_employer_match }) {
      if (has_unclaimed_employer_match === null) return null;
      return has_unclaimed_employer_match ? 'Some match left to claim' : 'No match left to claim';
    },
  },
  about: {
    icon: 'person',
    title: 'About you',
    reason: 'For the right accounts',
    fields: ['birth_year', 'experience_level', 'country'],
    summarizeValues: ({ birth_year }) => (birth_year ? `Born in ${birth_year}` : null),
  },
};

/** A section with an error stays expanded. It is ticked once its main fact is known. */
export function SituationSectionCard({
  isInitiallyExpanded,
  ...props
}: SituationSectionCardProps): ReactElement {
  const { icon, title, reason, fields, summarizeValues } = SECTIONS[props.section];
  const { values, errors } = props.form;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasError = Object.keys(errors).some((path) =>
    fields.some((field) => path.startsWith(field)),
  );
  const summary = hasError ? null : summarizeValues(values);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="md">
          {summary ? (
            <IconTile icon="check" tone="gain" />
          ) : (
            <IconTile icon={icon} tone={hasError ? 'loss' : 'primary'} />
          )}
          <Column gap="none" flex={1}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption">{isExpanded ? reason : (summary ?? reason)}</Text>
          </Column>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} />
        </Row>
      </Touchable>
      {isExpanded && <SectionFields {...props} />}
    </Card>
  );
}

function describeAmount(amountText: string, suffix: string): string | null {
  const amount = parseNumberText(amountText);
  return amount === null ? null : `${formatExactUsd(amount)} ${suffix}`;
}

function SectionFields({ section, form, profile }: SectionFieldsProps): ReactElement {
  switch (section) {
    case 'goals':
      return (
        <>
          {profile.goals.map((goal) => (
            <GoalTargetFields
              key={goal}
              form={form}
              goal={goal}
              defaultHorizonYears={
                hasDefaultHorizon(goal, profile.goals) ? profile.horizon_years : undefined
              }
            />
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
