import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { LessonLinkCard } from '@keelson/core/api/coach-cards/lessonCards';

type CardLayout = { cards: readonly CoachCard[]; footerLesson: LessonLinkCard | null };

const TYPES_WITH_FOOTER: readonly CoachCard['type'][] = ['calculator', 'quiz', 'amount_bars'];

/** A lesson card without a chart becomes the footer of the one card that it accompanies. */
export function extractFooterLesson(cards: readonly CoachCard[]): CardLayout {
  const mainCard = cards.find(({ type }) => TYPES_WITH_FOOTER.includes(type));
  const lessonCard = cards.find((card) => card.type === 'lesson');
  if (cards.length === 2 && mainCard && lessonCard && !lessonCard.chart) {
    return { cards: [mainCard], footerLesson: lessonCard };
  }
  return { cards, footerLesson: null };
}
