import type { RoutedQuestion } from '../understanding/question';
import { createExcerpt } from './excerpts';
import type { ThreadTitle } from './threadQueries';

const MAX_GENERATED_TITLE_LENGTH = 40;

export function createThreadTitle(text: string, questions: RoutedQuestion[]): ThreadTitle {
  return {
    title: createExcerpt(text, MAX_GENERATED_TITLE_LENGTH),
    is_title_final: true,
    intent: questions[0]?.intent ?? null,
  };
}
