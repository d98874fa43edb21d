import { COUNTRY_NAMES } from '@keelson/core/planning/countries';
import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { NumberField } from '@/components/fields/NumberField';
import { Term } from '@/components/Term';

import type { SituationForm } from '../../hooks/useSituationForm';

type FieldProps = { form: SituationForm };
type AmountFieldProps = FieldProps & { name: keyof typeof AMOUNT_FIELD_TEXT };

const AMOUNT_FIELD_TEXT = {
  monthly_income: { label: 'Monthly income', hint: 'After tax' },
  monthly_expenses: { label: 'Monthly spending', hint: 'Rent, food, bills and loan payments' },
  emergency_savings: { label: 'Emergency savings', hint: 'Cash you could reach this week' },
  monthly_contribution: { label: 'Monthly contribution', hint: 'For all your goals together' },
  external_investment_value: {
    label: 'Investments held elsewhere',
    hint: 'Not listed in Keelson, such as a 401(k)',
  },
};

const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES).map(([value, label]) => ({ value, label }));

export function AmountField({ form, name }: AmountFieldProps): ReactElement {
  return (
    <NumberField
      {...AMOUNT_FIELD_TEXT[name]}
      prefix="$"
      value={form.values[name]}
      error={form.errors[name]}
      onChangeText={(text) => form.changeValues({ [name]: text })}
    />
  );
}

export function BirthYearField({ form }: FieldProps): ReactElement {
  return (
    <NumberField
      isInteger
      label="Year you were born"
      maxLength={4}
      value={form.values.birth_year}
      error={form.errors.birth_year}
      onChangeText={(birth_year) => form.changeValues({ birth_year })}
    />
  );
}

export function VariableIncomeField({ form }: FieldProps): ReactElement {
  return (
    <ChoiceChips
      label="Is your income steady?"
      options={[
        { value: false, label: 'Steady' },
        { value: true, label: 'It varies' },
      ]}
      value={form.values.has_variable_income}
      onChange={(has_variable_income) => form.changeValues({ has_variable_income })}
    />
  );
}

export function EmployerMatchField({ form }: FieldProps): ReactElement {
  return (
    <ChoiceChips
      label="Are you missing any employer match?"
      title={
        <>
          Are you missing any <Term name="Employer match">employer match</Term>?
        </>
      }
      options={[
        { value: true, label: 'Yes, some' },
        { value: false, label: 'No, or none offered' },
      ]}
      value={form.values.has_unclaimed_employer_match}
      onChange={(value) => form.changeValues({ has_unclaimed_employer_match: value })}
    />
  );
}

export function ExperienceField({ form }: FieldProps): ReactElement {
  return (
    <ChoiceChips
      label="How much investing have you done?"
      options={
        [
          { value: 'beginner', label: 'Just starting' },
          { value: 'intermediate', label: 'Some' },
          { value: 'advanced', label: 'A lot' },
        ] as const
      }
      value={form.values.experience_level}
      onChange={(experience_level) => form.changeValues({ experience_level })}
    />
  );
}

export function CountryField({ form }: FieldProps): ReactElement {
  return (
    <ChoiceChips
      label="Where do you pay tax?"
      options={COUNTRY_OPTIONS}
      value={form.values.country}
      onChange={(country) => form.changeValues({ country })}
    />
  );
}
