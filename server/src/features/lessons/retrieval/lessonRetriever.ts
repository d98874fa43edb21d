// SCAFFOLD(understanding)
/** The fields of a lesson that retrieval reads. */
export type RetrievableLesson = {
  slug: string;
  title: string;
  summary: string;
  aliases: readonly string[];
  questions: readonly { question: string; phrasings: readonly string[]; answer: string }[];
  terms: readonly { term: string; aliases: readonly string[]; definition: string }[];
  /** Markdown; blank lines separate its paragraphs. */
  explanation: string;
  example: string;
  common_mistake: string;
};

export type Passage = {
  kind: 'question' | 'term' | 'summary' | 'paragraph';
  /** The question, the term or the lesson title; null for a paragraph. */
  heading: string | null;
  text: string;
};

export type LessonMatch = { slug: string; passage: Passage };

export type LessonRetrieval = {
  /** Up to five lessons, best first, each with its passage that best answers the question. */
  matches: LessonMatch[];
  /** False when no lesson answers the question, so that `matches` are only the nearest ones. */
  isCovered: boolean;
  /** Both sides of "X vs Y"; null for other questions, and when one passage already compares them. */
  comparedSides: [LessonMatch, LessonMatch] | null;
};

export type LessonRetriever = {
  /** `previousSlug` is the lesson that a follow-up ("how are they taxed?") continues. */
  retrieveLessons: (question: string, previousSlug?: string) => LessonRetrieval;
  /** Slugs for a search field, best first. The last word of `query` may be incomplete. */
  searchLessons: (query: string) => string[];
};

export function createLessonRetriever(_lessons: readonly RetrievableLesson[]): LessonRetriever {
  return {
    retrieveLessons: () => ({ matches: [], isCovered: false, comparedSides: null }),
    searchLessons: () => [],
  };
}
