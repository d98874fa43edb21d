import type { Profile } from '@keelson/core/api/profile';
import { hasDefaultHorizon } from '@keelson/core/planning/goals';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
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
};

const SECTIONS: Record<SituationSection, SectionDefinition> = {
  savings: {
    icon: 'savings',
    title: 'Savings',
    reason: 'A cash cushion comes first',
    fields: ['emergency_savings', 'monthly_expenses'],
  },
  debts: {
    icon: 'creditCard',
    title: 'Debts',
    reason: 'Costly ones come before investing',
    fields: ['debts'],
  },
  goals: {
    icon: 'target',
    title: 'Goals',
    reason: 'See if you are on track',
    fields: ['monthly_contribution', 'goal_targets', 'external_investment_value'],
  },
  work: {
    icon: 'briefcase',
    title: 'Work',
    reason: 'Sets how much cash to keep',
    fields: ['has_unclaimed_employer_match', 'monthly_income', 'has_variable_income'],
  },
  about: {
    icon: 'person',
    title: 'About you',
    reason: 'For the right accounts and lessons',
    fields: ['birth_year', 'experience_level', 'country'],
  },
};

/** A section with an error stays expanded. It is ticked once its first field has a value. */
export function SituationSectionCard({
  isInitiallyExpanded,
  ...props
}: SituationSectionCardProps): ReactElement {
  const { icon, title, reason, fields } = SECTIONS[props.section];
  const { values, errors } = props.form;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasError = Object.keys(errors).some((path) =>
    fields.some((field) => path.startsWith(field)),
  );
  const isFilled =
    !hasError &&
    fields.slice(0, 1).every((field) => values[field] !== null && values[field] !== '');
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
          <IconTile icon={isFilled ? 'check' : icon} tone={isFilled ? 'gain' : 'primary'} />
          <Column gap="none" flex={1}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption">{reason}</Text>
          </Column>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} />
        </Row>
      </Touchable>
      {isExpanded && <SectionFields {...props} />}
    </Card>
  );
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
