import type { Lesson, LessonPreview } from '@keelson/core/api/lessons';
import { countCorrectAnswers } from '@keelson/core/lessons/quiz';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { useSaveProgress } from '../hooks/useLessonProgress';
import { QuizQuestionView } from './QuizQuestionView';

type LessonQuizProps = { lesson: Lesson; nextLesson: LessonPreview | undefined };

type QuizResultProps = LessonQuizProps & { correctCount: number; onRetake: () => void };

/** Answering every question, rightly or not, completes the lesson. */
export function LessonQuiz({ lesson, nextLesson }: LessonQuizProps): ReactElement {
  const emptyAnswers = lesson.quiz.map(() => null);
  const [answers, setAnswers] = useState<(number | null)[]>(emptyAnswers);
  const { mutate: saveProgress, isError } = useSaveProgress(lesson.slug);

  function selectAnswer(questionIndex: number, choiceIndex: number): void {
    const nextAnswers = answers.map((answer, index) =>
      index === questionIndex ? choiceIndex : answer,
    );
    setAnswers(nextAnswers);
    if (areAllAnswered(nextAnswers)) saveProgress({ quiz_answers: nextAnswers });
  }

  return (
    <Column gap="xl">
      {lesson.quiz.map((quizQuestion, index) => (
        <QuizQuestionView
          key={quizQuestion.question}
          quizQuestion={quizQuestion}
          label={`Question ${index + 1} of ${lesson.quiz.length}`}
          selectedIndex={answers[index] ?? null}
          onSelect={(choiceIndex) => selectAnswer(index, choiceIndex)}
        />
      ))}
      {!areAllAnswered(answers) && (
        <Footnote icon="trophy">Answer each question to finish this lesson.</Footnote>
      )}
      {areAllAnswered(answers) && isError && (
        <Notice
          tone="warning"
          message="We couldn’t save that you finished this lesson."
          action={{ label: 'Retry', onPress: () => saveProgress({ quiz_answers: answers }) }}
        />
      )}
      {areAllAnswered(answers) && !isError && (
        <QuizResult
          lesson={lesson}
          nextLesson={nextLesson}
          correctCount={countCorrectAnswers(lesson.quiz, answers)}
          onRetake={() => setAnswers(emptyAnswers)}
        />
      )}
    </Column>
  );
}

function QuizResult({ lesson, nextLesson, correctCount, onRetake }: QuizResultProps): ReactElement {
  const score = `You got ${correctCount} of ${lesson.quiz.length} right.`;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="trophy" tone="gain" size={48} />
        <Column gap="none" flex={1}>
          <Text role="heading" variant="subheading">
            Lesson complete
          </Text>
          <Text variant="bodySmall">
            {nextLesson ? `${score}\nUp next: ${nextLesson.title}` : score}
          </Text>
        </Column>
      </Row>
      {nextLesson && (
        <Button label="Next lesson" onPress={() => router.replace(`/lessons/${nextLesson.slug}`)} />
      )}
      {correctCount < lesson.quiz.length && (
        <Button variant="secondary" label="Try the quiz again" onPress={onRetake} />
      )}
    </Card>
  );
}

function areAllAnswered(answers: readonly (number | null)[]): answers is number[] {
  return !answers.includes(null);
}
