import { calculateRiskScore } from '@keelson/core/profile/riskScore';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { OptionCard } from '@/components/fields/OptionCard';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressMeter } from '@/components/ProgressMeter';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { StepNumber } from '@/components/StepNumber';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import type { ProfileForm, ProfileValues } from '../hooks/useProfileForm';
import { RISK_QUESTIONS } from '../riskQuestions';
import { RiskScoreCard } from './RiskScoreCard';

type RiskAnswers = ProfileValues['risk_answers'];
type RiskFieldsProps = { form: ProfileForm };
type QuestionnaireProps = { answers: RiskAnswers; onChange: (answers: RiskAnswers) => void };
type QuestionProgressProps = { questionIndex: number };
type AnswerOptionsProps = QuestionnaireProps & QuestionProgressProps;

/** Asks the first unanswered question, and lists the answered ones for changing. */
export function RiskFields({ form: { api } }: RiskFieldsProps): ReactElement {
  return (
    <api.Field name="risk_answers">
      {({ state, handleChange }) => (
        <Column>
          <Questionnaire answers={state.value} onChange={handleChange} />
        </Column>
      )}
    </api.Field>
  );
}

function Questionnaire({ answers, onChange }: QuestionnaireProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const unansweredIndex = answers.indexOf(null);
  const scores = answers.filter((answer) => answer !== null);

  function finishEditing(nextAnswers: RiskAnswers): void {
    onChange(nextAnswers);
    setEditedIndex(null);
  }

  return (
    <>
      {unansweredIndex === -1 ? (
        <RiskScoreCard score={calculateRiskScore(scores)} />
      ) : (
        <Column>
          <QuestionProgress questionIndex={unansweredIndex} />
          <AnswerOptions questionIndex={unansweredIndex} answers={answers} onChange={onChange} />
        </Column>
      )}
      {scores.length > 0 && (
        <Card style={styles.answerList}>
          {scores.map((score, index) => (
            <ListRow
              key={index}
              leading={<StepNumber number={index + 1} tone="primary" />}
              title={RISK_QUESTIONS[index]?.options[score - 1] ?? ''}
              subtitle={RISK_QUESTIONS[index]?.prompt}
              maxLineCount={3}
              hasChevron
              hasDivider={index > 0}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </Card>
      )}
      <BottomSheet
        isVisible={editedIndex !== null}
        title={formatQuestionNumber(editedIndex ?? 0)}
        onClose={() => setEditedIndex(null)}
      >
        <AnswerOptions
          questionIndex={editedIndex ?? 0}
          answers={answers}
          onChange={finishEditing}
        />
      </BottomSheet>
    </>
  );
}

function QuestionProgress({ questionIndex }: QuestionProgressProps): ReactElement {
  const icon = RISK_QUESTIONS[questionIndex]?.icon;
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} tone="primary" />}
      <Column flex={1} gap="sm">
        <Text variant="label" color="primary">
          {formatQuestionNumber(questionIndex)}
        </Text>
        <ProgressMeter
          label="Risk questions"
          fraction={(questionIndex + 1) / RISK_QUESTIONS.length}
          height={4}
        />
      </Column>
    </Row>
  );
}

function AnswerOptions({ questionIndex, answers, onChange }: AnswerOptionsProps): ReactElement {
  const question = RISK_QUESTIONS[questionIndex];

  function selectScore(score: number): void {
    onChange(answers.map((answer, index) => (index === questionIndex ? score : answer)));
  }

  return (
    <Column>
      <Text role="heading" aria-live="polite" variant="heading">
        {question?.prompt}
      </Text>
      <Column role="radiogroup" gap="sm">
        {question?.options.map((option, index) => (
          <OptionCard
            key={option}
            label={option}
            isSelected={answers[questionIndex] === index + 1}
            onPress={() => selectScore(index + 1)}
          />
        ))}
      </Column>
    </Column>
  );
}

function formatQuestionNumber(questionIndex: number): string {
  return `Question ${questionIndex + 1} of ${RISK_QUESTIONS.length}`;
}

const styles = StyleSheet.create({
  answerList: { gap: 0, paddingVertical: spacing.xs },
});
