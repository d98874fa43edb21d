import type { QuizQuestion } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OptionCard } from '@/components/fields/OptionCard';
import { Column } from '@/components/Flex';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';

type QuizQuestionViewProps = {
  quizQuestion: QuizQuestion;
  /** Sits above the question. */
  label?: string;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

export function QuizQuestionView({
  quizQuestion,
  label,
  selectedIndex,
  onSelect,
}: QuizQuestionViewProps): ReactElement {
  const { question, choices, answer_index, explanation } = quizQuestion;
  const isAnswered = selectedIndex !== null;

  function getVerdict(index: number): string {
    return index === answer_index ? 'Correct.' : 'Not quite.';
  }

  function selectChoice(index: number): void {
    if (index === answer_index) playSuccessHaptic();
    else playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(`${getVerdict(index)} ${explanation}`);
    onSelect(index);
  }

  return (
    <Column gap="sm">
      {label !== undefined && <Text variant="label">{label}</Text>}
      <Text color="text">{question}</Text>
      <Column gap="sm" role="radiogroup" aria-label={question}>
        {choices.map((choice, index) => (
          <OptionCard
            key={choice}
            label={choice}
            tone={index === answer_index ? 'gain' : 'loss'}
            isSelected={index === selectedIndex || (isAnswered && index === answer_index)}
            isDisabled={isAnswered}
            onPress={() => selectChoice(index)}
          />
        ))}
      </Column>
      {isAnswered && (
        <Text variant="bodySmall">
          <Text weight="semibold" color={selectedIndex === answer_index ? 'gain' : 'loss'}>
            {getVerdict(selectedIndex)}
          </Text>
          {` ${explanation}`}
        </Text>
      )}
    </Column>
  );
}
