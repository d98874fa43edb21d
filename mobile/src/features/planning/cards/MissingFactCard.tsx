import type { MissingFact, SituationPromptCard } from '@keelson/core/api/coach-cards/planningCards';
import type { Situation } from '@keelson/core/api/situation';
import { isFactKnown } from '@keelson/core/planning/situation';
import { GOAL_PHRASES } from '@keelson/core/profile/labels';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { radii } from '@/theme/tokens';

import { DebtFields } from '../components/situation/DebtFields';
import {
  AmountField,
  BirthYearField,
  EmployerMatchField,
} from '../components/situation/FactFields';
import { GoalTargetFields } from '../components/situation/GoalTargetFields';
import { useSituation } from '../hooks/useSituation';
import { useSituationForm, type SituationForm } from '../hooks/useSituationForm';

type MissingFactCardProps = CardViewProps<SituationPromptCard>;
type MissingFactFormProps = MissingFactCardProps & { situation: Situation };
type MissingFactFieldsProps = { fact: MissingFact; form: SituationForm };

const QUESTIONS = {
  debts: 'Do you have any debts?',
  savings: 'How big is your cash cushion?',
  employer_match: 'Is there free money at work?',
  monthly_contribution: 'What can you add each month?',
  birth_year: 'When were you born?',
};

export function MissingFactCard(props: MissingFactCardProps): ReactElement {
  return (
    <QueryView
      isCompact
      query={useSituation()}
      skeleton={<Skeleton height={160} radius={radii.card} />}
    >
      {(situation) => <MissingFactForm {...props} situation={situation} />}
    </QueryView>
  );
}

function MissingFactForm({
  card: { fact, question },
  situation,
  onAsk,
}: MissingFactFormProps): ReactElement {
  const form = useSituationForm(situation);
  const [isSaved, setIsSaved] = useState(false);
  if (isSaved || isFactKnown(fact, situation)) {
    return <Footnote icon="checkCircle">Saved to your situation</Footnote>;
  }

  async function saveAndAskAgain(): Promise<void> {
    if ((await form.saveSituation()) !== 'saved') return;
    setIsSaved(true);
    onAsk(question);
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="coach">
          This could change my answer
        </Text>
        <Text role="heading" variant="subheading">
          {fact.kind === 'goal_target'
            ? `How much for ${GOAL_PHRASES[fact.goal]}, and when?`
            : QUESTIONS[fact.kind]}
        </Text>
      </Column>
      <MissingFactFields fact={fact} form={form} />
      {fact.kind === 'goal_target' && situation.monthly_contribution === null && (
        <AmountField form={form} name="monthly_contribution" />
      )}
      {form.hasChanges && (
        <Button
          variant="coach"
          label="Save and ask again"
          isLoading={form.isSaving}
          onPress={saveAndAskAgain}
        />
      )}
    </Card>
  );
}

function MissingFactFields({ fact, form }: MissingFactFieldsProps): ReactElement {
  switch (fact.kind) {
    case 'debts':
      return <DebtFields form={form} />;
    case 'savings':
      return (
        <>
          <AmountField form={form} name="emergency_savings" />
          <AmountField form={form} name="monthly_expenses" />
        </>
      );
    case 'employer_match':
      return <EmployerMatchField form={form} />;
    case 'monthly_contribution':
      return <AmountField form={form} name="monthly_contribution" />;
    case 'birth_year':
      return <BirthYearField form={form} />;
    case 'goal_target':
      return <GoalTargetFields form={form} goal={fact.goal} />;
  }
}
