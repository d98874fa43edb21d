import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { joinList } from '@keelson/core/formatting/text';

import type { ParsedQuestion, SuggestedQuestion } from '../understanding/question';
import type { ToolResult } from './tool';

export function createTextResult(text: string, followUps: SuggestedQuestion[]): ToolResult {
  return { text, figures: [], cards: [], sources: [], followUps };
}

/** `offer` says what the coach can do with the toggle on, or without it. */
export function requestPortfolioAccess(
  { text }: ParsedQuestion,
  offer: string,
  followUps: SuggestedQuestion[],
): ToolResult {
  return {
    ...createTextResult(
      `**I can’t see your holdings while “Use my portfolio” is off.** ${offer}`,
      followUps,
    ),
    cards: [{ type: 'portfolio_access', question: text }],
  };
}

export function reportUnknownSymbols(
  { unknownSymbols }: ParsedQuestion,
  followUps: SuggestedQuestion[],
): ToolResult {
  const symbols = escapeMarkdown(joinList(unknownSymbols, 'or'));
  return createTextResult(
    `**I can’t find ${symbols}.** I cover stocks and ETFs listed in the US. Check the spelling, or try the company’s name.`,
    followUps,
  );
}
