import { DEBT_TYPES, MAX_DEBT_COUNT } from '@keelson/core/api/situation';
import { DEBT_TYPE_LABELS } from '@keelson/core/planning/labels';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { NumberField } from '@/components/fields/NumberField';
import { OptionCard } from '@/components/fields/OptionCard';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import type { SituationForm } from '../../hooks/useSituationForm';
import type { DebtValues } from '../../situationValues';
import { FieldPair } from './FieldPair';

type DebtFieldsProps = { form: SituationForm };

export function DebtFields({ form }: DebtFieldsProps): ReactElement {
  const debts = form.values.debts ?? [];
  const isDebtFree = form.values.debts?.length === 0;

  function setDebts(newDebts: DebtValues[] | null): void {
    form.changeValues({ debts: newDebts });
  }

  function changeDebt(debt: DebtValues, changes: Partial<DebtValues>): void {
    setDebts(debts.map((other) => (other === debt ? { ...debt, ...changes } : other)));
  }

  return (
    <Column>
      {debts.map((debt, index) => {
        const name = DEBT_TYPE_LABELS[debt.type];
        return (
          <View key={index}>
            <Row justify="space-between">
              <Text variant="bodyStrong">{name}</Text>
              <IconButton
                variant="bare"
                icon="delete"
                color="textSecondary"
                label={`Remove ${name.toLowerCase()}`}
                onPress={() => setDebts(debts.filter((other) => other !== debt))}
              />
            </Row>
            <FieldPair>
              <NumberField
                label="Balance"
                aria-label={`${name} balance`}
                prefix="$"
                value={debt.balance}
                error={form.errors[`debts.${index}.balance`]}
                onChangeText={(balance) => changeDebt(debt, { balance })}
              />
              <NumberField
                label="APR"
                term="APR"
                aria-label={`${name} APR`}
                suffix="%"
                value={debt.apr_pct}
                error={form.errors[`debts.${index}.apr_pct`]}
                onChangeText={(apr_pct) => changeDebt(debt, { apr_pct })}
              />
            </FieldPair>
          </View>
        );
      })}
      {debts.length === 0 && (
        <OptionCard
          role="checkbox"
          icon="thumbUp"
          label="I have no debts"
          isSelected={isDebtFree}
          onPress={() => setDebts(isDebtFree ? null : [])}
        />
      )}
      <Row isWrapping>
        {DEBT_TYPES.map((type) => (
          <Chip
            key={type}
            icon="add"
            label={DEBT_TYPE_LABELS[type]}
            accessibilityLabel={`Add ${DEBT_TYPE_LABELS[type].toLowerCase()}`}
            isDisabled={debts.length >= MAX_DEBT_COUNT}
            onPress={() => setDebts([...debts, { type, balance: '', apr_pct: '' }])}
          />
        ))}
      </Row>
    </Column>
  );
}
