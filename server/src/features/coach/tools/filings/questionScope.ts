import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { joinList } from '@keelson/core/formatting/text';

import type { ParsedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { ToolResult } from '../tool';

export function isAboutOwnHoldings({ text }: ParsedQuestion): boolean {
  return /\b(my|mine|i (own|hold|have)|(as|with|like) me|as i do)\b/i.test(text);
}

export function createTextResult(text: string, followUps: SuggestedQuestion[]): ToolResult {
  return { text, figures: [], cards: [], sources: [], followUps };
}

export function requestPortfolioAccess(
  { text }: ParsedQuestion,
  followUps: SuggestedQuestion[],
): ToolResult {
  const answer =
    '**I can’t see your holdings while “Use my portfolio” is off.** Turn it on and I’ll go through them, or name a company and I’ll look at that one.';
  return {
    ...createTextResult(answer, followUps),
    cards: [{ type: 'portfolio_access', question: text }],
  };
}

export function reportUnknownSymbols(
  { unknownSymbols }: ParsedQuestion,
  followUps: SuggestedQuestion[],
): ToolResult {
  const symbols = escapeMarkdown(joinList(unknownSymbols, 'or'));
  return createTextResult(
    `**I can’t find ${symbols}.** I cover stocks listed in the US. Check the spelling, or try the company’s name.`,
    followUps,
  );
}
