import type { LessonMatch, Passage, RetrievableLesson } from './lessonRetriever';

/** Returns each passage by its label in the lesson model: a question, or a slug for a summary. */
export function indexPassages(lessons: readonly RetrievableLesson[]): Map<string, LessonMatch> {
  return new Map(
    lessons.flatMap((lesson) =>
      listPassages(lesson).map((passage) => [
        passage.kind === 'summary' ? lesson.slug : passage.heading,
        { slug: lesson.slug, passage },
      ]),
    ),
  );
}

export function getSummaryPassage({ title, summary }: RetrievableLesson): Passage {
  return { kind: 'summary', heading: title, text: summary };
}

export function getTermPassage({ term, definition }: RetrievableLesson['terms'][number]): Passage {
  return { kind: 'term', heading: term, text: definition };
}

export function listQuestionPassages({ questions }: RetrievableLesson): Passage[] {
  return questions.map(({ question, answer }) => ({
    kind: 'question',
    heading: question,
    text: answer,
  }));
}

function listPassages(lesson: RetrievableLesson): Passage[] {
  return [getSummaryPassage(lesson), ...listQuestionPassages(lesson)];
}
