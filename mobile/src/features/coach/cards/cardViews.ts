import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ComponentType, ReactNode } from 'react';

export type CardViewProps<Card extends CoachCard> = {
  card: Card;
  /** The card above this one in the same answer. */
  previousCard?: CoachCard;
  /** Sends `question` as the user's next message in this chat. */
  onAsk: (question: string) => void;
  /** The link to a lesson, for the card types that `extractFooterLesson` pairs with one. */
  footer?: ReactNode;
};

/** Maps each `type` in the union `Card` to the component that draws it, frame included. */
export type CardViews<Card extends CoachCard> = {
  [Type in Card['type']]: ComponentType<CardViewProps<Extract<Card, { type: Type }>>>;
};
