import type { RoutedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { createTextResult } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { findSpecificReply } from './specificReplies';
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
  acknowledgement: [
    '**Good.** Ask me anything else, or pick one of these.',
    "**All right.** I'm here when you want to go on.",
  ],
  complaint: [
    '**Sorry, I missed the mark.** Ask again in other words, with a ticker, an amount or a term if you can. If a figure about you looks off, check your [holdings](/portfolio) and your [situation](/situation), since I work from those.',
    "**I'm sorry this isn't helping.** Short questions, one at a time, work best with me. You can also browse [the lessons](/coach?section=learn).",
  ],
  identity: [
    "**I'm an automated coach, not a person or a licensed adviser.** My figures are calculated from market data, company filings and what you tell me, and each answer lists its sources. For a big or irreversible decision, a fee-only adviser is worth talking to.",
    "**There is no person behind these answers.** I'm software that Keelson built to teach and to do the math, and the decisions stay yours.",
  ],
  data_privacy: [
    '**Your chats and finances are never shown to other users.** I see your holdings, goals and situation only while "Use my portfolio" is on, and nothing goes to an outside AI model unless you allow it. If you share your portfolio, viewers see only weights and gains. You can delete your chats or your account in [Settings](/settings).',
    '**[Privacy](/settings/privacy) lists what Keelson keeps and who can see it.** Other users never see your chats, your dollar amounts or your financial situation.',
  ],
  trade_request: [
    "**I can't place trades or move money.** Keelson isn't connected to your broker or bank, so you make the trade there. Afterward, [add the holding](/holding-editor) here and I'll keep track of it.",
    '**Even with your go-ahead, I have no way to reach your money.** I can work out what to buy or sell and how much, and you place the order at your broker.',
  ],
  app_help: [
    [
      '**Here is where things are:**',
      '',
      '- [Add a holding](/holding-editor), or [import a broker file](/import)',
      '- Edit holdings and choose who sees them in [Portfolio](/portfolio)',
      '- Look up stocks and keep a watchlist in [Research](/research)',
      '- Follow people and funds in [Community](/community)',
      '- Change your goals or delete your data in [Settings](/settings)',
    ].join('\n'),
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
  { topic, text }: RoutedQuestion<'greeting'>,
  { investor, history }: ToolContext,
): Promise<ToolResult> {
  const texts = GREETING_TEXTS[topic];
  const repeatCount = history.filter((turn) => turn.question.topic === topic).length;
  return createTextResult(
    findSpecificReply(topic, text) ?? texts[repeatCount % texts.length] ?? texts[0],
    selectStarterQuestions(investor),
  );
}
