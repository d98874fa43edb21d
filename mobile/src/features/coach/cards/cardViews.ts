import type { CoachCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ComponentType } from 'react';

export type CardViewProps<Card extends CoachCard> = {
  card: Card;
  /** Sends `question` as the user's next message in this chat. */
  onAsk: (question: string) => void;
};

/** Maps each `type` in the union `Card` to the component that draws it, frame included. */
export type CardViews<Card extends CoachCard> = {
  [Type in Card['type']]: ComponentType<CardViewProps<Extract<Card, { type: Type }>>>;
};
