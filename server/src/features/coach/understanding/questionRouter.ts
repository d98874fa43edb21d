// SCAFFOLD(understanding)
import type { Runtime } from '../../../dependencies';
import type { Services } from '../../../services';
import type { RoutedQuestion } from './question';

export type QuestionRouter = {
  /** Returns one question, or two when the message holds two. `history` is oldest first. */
  routeMessage: (message: string, history: RoutedQuestion[]) => Promise<RoutedQuestion[]>;
};

export function createQuestionRouter(
  _dependencies: Pick<Runtime, 'clock'> & Pick<Services, 'market' | 'funds' | 'lessons'>,
): QuestionRouter {
  return { routeMessage: async () => [] };
}
