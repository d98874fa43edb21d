import type { Lesson } from '@keelson/core/api/lessons';
import { IRS_GUIDANCE_URL } from '@keelson/core/tax/taxLimits';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/SectionHeading';
import { openTerm } from '@/components/termStore';
import { Text } from '@/components/Text';
import { openWebPage } from '@/navigation/openWebPage';
import { spacing, type ColorName } from '@/theme/tokens';

import { Calculator } from '../calculators/Calculator';
import { useLessonProgress, useSaveProgress } from '../hooks/useLessonProgress';
import { useAllLessons } from '../hooks/useLessons';
import { getLessonStatus, listIncompleteLessons } from '../lessonProgress';
import { CommonQuestions } from './CommonQuestions';
import { LessonChartView } from './LessonChartView';
import { LessonIntroduction } from './LessonIntroduction';
import { LessonQuiz } from './LessonQuiz';
import { LessonRow } from './LessonRow';
import { LessonText } from './LessonText';

type LessonReaderProps = { lesson: Lesson };

type CalloutProps = { label: string; icon: IconName; color: ColorName; children: ReactNode };

export function LessonReader({ lesson }: LessonReaderProps): ReactElement {
  const progress = useLessonProgress().data;
  const allLessons = useAllLessons();
  const relatedLessons = allLessons.filter(({ slug }) => lesson.related.includes(slug));
  const [nextLesson] = listIncompleteLessons(allLessons.slice(lesson.position), progress);

  const { mutate: saveProgress } = useSaveProgress(lesson.slug);
  useEffect(() => saveProgress({}), [saveProgress]);

  return (
    <>
      <LessonIntroduction
        lesson={lesson}
        trackLessons={allLessons.filter(({ track }) => track === lesson.track)}
        isCompleted={getLessonStatus(lesson.slug, progress) === 'completed'}
      />
      <LessonBody lesson={lesson} />
      <SectionHeading title="Check yourself" />
      <LessonQuiz lesson={lesson} nextLesson={nextLesson} />
      <CommonQuestions questions={lesson.questions} />
      <SectionHeading title="Terms in this lesson" />
      <Row isWrapping>
        {lesson.terms.map(({ term }) => (
          <Chip key={term} label={term} onPress={() => openTerm(term)} />
        ))}
      </Row>
      {relatedLessons.length > 0 && (
        <View>
          <SectionHeading title="Related lessons" />
          {relatedLessons.map((relatedLesson, index) => (
            <LessonRow key={relatedLesson.slug} lesson={relatedLesson} hasDivider={index > 0} />
          ))}
        </View>
      )}
    </>
  );
}

function LessonBody({ lesson }: LessonReaderProps): ReactElement {
  const { calculator, calculator_inputs, chart, terms, tax_year } = lesson;
  return (
    <>
      {calculator ? (
        <Calculator
          calculator={calculator}
          label="Try it"
          initialInputs={calculator_inputs}
          isCompact
        />
      ) : (
        <Card hasCoachEdge>
          <LessonChartView chart={chart} label="For example" />
        </Card>
      )}
      <Callout label="In plain words" icon="lightbulb" color="coach">
        <Text>{lesson.simple_explanation}</Text>
      </Callout>
      <SectionHeading title="How it works" />
      <View style={styles.explanation}>
        <LessonText markdown={lesson.explanation} terms={terms} />
      </View>
      <Callout label="Example" icon="calculator" color="primary">
        <Column gap="lg">
          <LessonText markdown={lesson.example} terms={terms} />
          {calculator && <LessonChartView chart={chart} />}
        </Column>
      </Callout>
      <Callout label="Common mistake" icon="warning" color="warning">
        <LessonText markdown={lesson.common_mistake} terms={terms} />
      </Callout>
      {tax_year !== null && (
        <Notice
          tone="neutral"
          icon="calendar"
          message={`Limits change every year. Confirm the ${tax_year} figures before you rely on them.`}
          action={{ label: 'IRS.gov', onPress: () => openWebPage(IRS_GUIDANCE_URL) }}
        />
      )}
    </>
  );
}

function Callout({ label, icon, color, children }: CalloutProps): ReactElement {
  return (
    <Card style={styles.callout}>
      <Row>
        <Icon name={icon} color={color} size={18} />
        <Text role="heading" variant="label" color={color}>
          {label}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.sm },
  callout: { gap: spacing.sm },
});
