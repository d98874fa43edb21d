import type { Lesson } from '@keelson/core/api/lessons';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Divider } from '@/components/Divider';
import { ExpandableList } from '@/components/ExpandableList';
import { MarkdownText } from '@/components/MarkdownText';
import { SectionHeading } from '@/components/SectionHeading';
import { askCoach } from '@/navigation/askCoach';
import { spacing } from '@/theme/tokens';

type CommonQuestionsProps = Pick<Lesson, 'questions'>;

const COLLAPSED_QUESTION_COUNT = 5;

export function CommonQuestions({ questions }: CommonQuestionsProps): ReactElement {
  return (
    <>
      <SectionHeading
        title="People also ask"
        action={{ label: 'Ask your own', onPress: askCoach }}
      />
      <Card style={styles.card}>
        <ExpandableList collapsedRowCount={COLLAPSED_QUESTION_COUNT} pluralNoun="questions">
          {questions.map(({ question, answer }, index) => (
            <Fragment key={question}>
              {index > 0 && <Divider />}
              <Disclosure title={question}>
                <MarkdownText>{answer}</MarkdownText>
              </Disclosure>
            </Fragment>
          ))}
        </ExpandableList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
