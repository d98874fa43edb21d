import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { selectStarterQuestions } from './starterQuestions';

/** A topic that recurs in a thread takes its next wording. */
const GREETING_TEXTS: Record<Topic<'greeting'>, [string, ...string[]]> = {
  hello: [
    "**Hi, I'm your investing coach.** Ask me what the market is doing, how your portfolio looks, or what to do with your next dollar. No question is too basic.",
    "**Hello again.** What's on your mind?",
  ],
  thanks: [
    "**You're welcome.** If you'd like to keep going, here is where I'd look next.",
    '**Any time.** What else can I help with?',
    '**Glad it helped.** Ask whenever something comes up.',
  ],
  goodbye: ["**Talk soon.** This chat is saved, and I'm here at any hour."],
  capabilities: [
    [
      "**I'm an automated coach for your money and investments.** I can:",
      '',
      '- **Teach** any finance topic, and do the math',
      '- **Report** prices, news and what famous funds hold',
      '- **Check** your portfolio for risk, overlap and fees',
      '- **Suggest** a plan that fits your goals',
      '',
      "I can't trade or move money, and your chats are never shown to other users.",
    ].join('\n'),
  ],
};

export async function answerGreeting(
  { topic }: RoutedQuestion<'greeting'>,
  { investor, history }: ToolContext,
): Promise<ToolResult> {
  const texts = GREETING_TEXTS[topic];
  const repeatCount = history.filter((turn) => turn.question.topic === topic).length;
  return createTextResult(
    texts[repeatCount % texts.length] ?? texts[0],
    selectStarterQuestions(investor),
  );
}
