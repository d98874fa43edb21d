import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';

import { splitWords, stemWord } from '../../../text/words';
import type { LessonMatch, Passage, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listSubjectStems } from './lessonVocabulary';
import { getSummaryPassage, getTermPassage, listQuestionPassages } from './passages';

/** Something that a lesson is about: its title, one of its terms, or an alias. */
export type Concept = {
  slug: string;
  stems: string[];
  /** Null for an alias, which no one passage defines. */
  definition: Passage | null;
};

/** `startIndex` and `endIndex` are word indexes, and `endIndex` is exclusive. */
export type ConceptMention = Concept & { startIndex: number; endIndex: number };

export type ConceptIndex = {
  /** Matches a lesson's own question, word for word. */
  findListedQuestion: (words: string[]) => LessonMatch | undefined;
  /** Matches a question that only names a concept: "what is beta", "how do ETFs work". */
  findSoleConcept: (words: string[]) => Concept | undefined;
  /** Returns the longest non-overlapping concept names in `words`, in order. */
  findConceptMentions: (words: string[]) => ConceptMention[];
};

const MAX_CONCEPT_STEM_COUNT = 4;
const DEFINITION_REQUEST_STEMS = new Set(
  listSubjectStems(
    'work basics stand example give quiz test simple words english learn know want heck wtf quick',
  ),
);

/** With one of these, a question asks for more than a definition: "how do I budget". */
const NON_DEFINITION_WORDS = new Set([
  'should',
  'why',
  'when',
  'where',
  'who',
  'which',
  'will',
  'i',
  'my',
]);

export function createConceptIndex(lessons: readonly RetrievableLesson[]): ConceptIndex {
  const matchByQuestion = new Map<string, LessonMatch>();
  for (const lesson of lessons) {
    const addQuestion = (text: string, passage: Passage): void => {
      matchByQuestion.set(splitWords(text).join(' '), { slug: lesson.slug, passage });
    };
    addQuestion(createLessonRequest(lesson.title), getSummaryPassage(lesson));
    for (const passage of listQuestionPassages(lesson)) addQuestion(passage.heading, passage);
  }
  // A later concept replaces an earlier one of the same name.
  const conceptByName = new Map(
    [listAliasConcepts, listTermAliasConcepts, listTermConcepts, listTitleConcepts]
      .flatMap((listConcepts) => lessons.flatMap(listConcepts))
      .filter(({ stems }) => stems.length > 0)
      .map((concept) => [concept.stems.join(' '), concept]),
  );

  function findSoleConcept(words: string[]): Concept | undefined {
    const stems = words.filter(isSubjectWord).map(stemWord);
    const concept =
      conceptByName.get(stems.join(' ')) ??
      conceptByName.get(stems.filter((stem) => !DEFINITION_REQUEST_STEMS.has(stem)).join(' '));
    if (!concept) return undefined;
    const nameWords = splitWords(concept.definition?.heading ?? '');
    const asksForDefinition = words.every(
      (word) => !NON_DEFINITION_WORDS.has(word) || nameWords.includes(word),
    );
    return asksForDefinition ? concept : { ...concept, definition: null };
  }

  function findConceptMentions(words: string[]): ConceptMention[] {
    const subjectWords = words.flatMap((word, index) =>
      isSubjectWord(word) ? { stem: stemWord(word), index } : [],
    );
    const mentions: ConceptMention[] = [];
    for (const [position, { index: startIndex }] of subjectWords.entries()) {
      if (startIndex < (mentions.at(-1)?.endIndex ?? 0)) continue;
      const window = subjectWords.slice(position, position + MAX_CONCEPT_STEM_COUNT);
      const candidates = window.flatMap(({ index }, offset) => {
        const name = window
          .slice(0, offset + 1)
          .map(({ stem }) => stem)
          .join(' ');
        const concept = conceptByName.get(name);
        return concept ? { ...concept, startIndex, endIndex: index + 1 } : [];
      });
      mentions.push(...candidates.slice(-1));
    }
    return mentions;
  }

  return {
    findListedQuestion: (words) => matchByQuestion.get(words.join(' ')),
    findSoleConcept,
    findConceptMentions,
  };
}

function listAliasConcepts({ slug, aliases }: RetrievableLesson): Concept[] {
  return aliases.flatMap((alias) => createConcept(slug, alias, null) ?? []);
}

function listTermAliasConcepts({ slug, terms }: RetrievableLesson): Concept[] {
  return terms.flatMap((term) =>
    term.aliases.flatMap((alias) => createConcept(slug, alias, getTermPassage(term)) ?? []),
  );
}

function listTermConcepts({ slug, terms }: RetrievableLesson): Concept[] {
  return terms.flatMap((term) => createConcept(slug, term.term, getTermPassage(term)) ?? []);
}

/** Returns null for a phrase that its function words reduce to another word: "fee-only" to "fee". */
function createConcept(slug: string, name: string, definition: Passage | null): Concept | null {
  const stems = listSubjectStems(name);
  const isReduced =
    stems.length === 1 && splitWords(name).filter((word) => word !== 'the').length > 1;
  return isReduced ? null : { slug, stems, definition };
}

function listTitleConcepts(lesson: RetrievableLesson): Concept[] {
  return [lesson.title, lesson.slug].map((name) => ({
    slug: lesson.slug,
    stems: listSubjectStems(name),
    definition: getSummaryPassage(lesson),
  }));
}
