import { DAILY_MESSAGE_LIMIT } from '@keelson/core/api/coach';

import type { Topic } from '../../understanding/topics';

/** Replies to the commonest questions within a topic. The first whose pattern matches is given. */
const SPECIFIC_REPLIES: Partial<Record<Topic<'greeting'>, [pattern: RegExp, text: string][]>> = {
  app_help: [
    [
      /\b(?:import|upload|csv|link|connect|sync)/,
      "**[Import your broker's CSV file](/import) to bring in all your holdings at once.** Keelson doesn't connect to brokers or banks, so import again or edit a holding after you trade.",
    ],
    [
      /export|download/,
      '**Choose "Export as CSV" in [Portfolio](/portfolio).** The file lists each holding with its shares, cost and value.',
    ],
    [
      /(?:delete|erase|wipe|clear).*(?:chat|history|message)/,
      '**Choose "Delete chat history" in [Settings](/settings).** You can also delete one chat from the list in [Coach](/coach).',
    ],
    [
      /(?:delete|erase|wipe|close).*(?:account|everything|my data)/,
      '**[Delete account](/settings/delete-account) erases everything at once.** It offers to export your holdings first, and it cannot be undone.',
    ],
    [
      /watchlist|search/,
      '**Search for a stock in [Research](/research).** Your watchlist is there too, and you add a stock to it from the stock’s page.',
    ],
    [
      /\b(?:block|report (?:a |some))/,
      '**Open their profile in [Community](/community) to block or report them.** You can undo a block under [Blocked](/settings/blocked).',
    ],
    [
      /private|public|who sees|sharing|\bhide\b|followers?\b/,
      '**Choose who sees your portfolio in [Settings](/settings).** Viewers see only weights and gains in percent, and you can remove one under [Followers](/settings/followers).',
    ],
    [
      /follow/,
      '**Find people and funds to follow in [Community](/community).** Someone whose portfolio is not public has to accept your request.',
    ],
    [
      /risk|retake/,
      '**Change your answers under [Risk answers](/settings/risk).** Your plan and check-up follow the new score.',
    ],
    [
      /goal|horizon|retirement year/,
      '**Change them under [Goals and horizon](/settings/goals).** Your plan updates to match.',
    ],
    [
      /income|debt|savings|birth|contribution|expenses|situation/,
      '**Update that under [Financial situation](/situation).** My suggestions work from those figures.',
    ],
    [
      /handle|my name/,
      '**Change it under [Name and handle](/settings/identity).** Other people see only your handle.',
    ],
    [
      /lesson|calculator|course/,
      '**Lessons and calculators are under [Learn](/coach?section=learn).** They use none of your daily messages.',
    ],
    [
      /\bplan\b/,
      '**It is under [My plan](/coach?section=plan).** It shows your next step and your progress toward each goal.',
    ],
    [
      /\b(?:edit|sale|sold|wrong|correct|share count|number of shares)\b|(?:delete|remove|update).*holding/,
      '**Open the holding in [Portfolio](/portfolio) to change its shares or cost, or to delete it.** After a sale, enter the shares that you have left.',
    ],
    [
      /\b(?:add|enter|record|log(?! ?out)|track)\b/,
      '**[Add a holding](/holding-editor) with its ticker, shares and cost.** Stocks and ETFs listed in the US work. For many at once, [import a broker file](/import).',
    ],
    [
      /log ?out|sign out|notification|consent|\bai\b|support|feedback|\bbug\b/,
      '**That is in [Settings](/settings).** It has notifications, the AI model switch, "Contact us" and "Sign out".',
    ],
  ],
  identity: [
    [
      /commission|\bpays? you|get paid|conflict|biased|sell me/,
      '**I have nothing to sell you.** I pick funds by what they hold and what they cost, and name another issuer’s equivalent where there is one.',
    ],
    [
      /where do.*(?:data|prices|numbers)|how (?:fresh|current)|up to date/,
      '**Each answer lists its sources and their times.** Prices come from a market data feed, and company and fund figures from filings at the SEC. See [Data sources](/settings/data-sources).',
    ],
    [
      /trust|accura|mistake|wrong|make things up|always right|rely|believe|guess/,
      '**My figures are calculated, not guessed, but I can misread a question.** Check that an answer repeats your numbers correctly. Estimates of the future are never promises, so get a second opinion on a big or irreversible decision.',
    ],
  ],
  capabilities: [
    [
      /how many messages|message limit/,
      `**You can send ${DAILY_MESSAGE_LIMIT} messages a day.** Lessons, calculators and your plan use none of them.`,
    ],
    [
      /outside the us|canad|\buk\b|spanish|language/,
      '**I work in English and in US dollars.** The ideas apply anywhere, but my prices, accounts and tax rules are those of the US.',
    ],
    [
      /\bsee my\b|credit score|\bsync\b/,
      '**I see only what you enter in Keelson, and only while "Use my portfolio" is on.** I have no access to your bank, broker or credit report.',
    ],
    [
      /remember|remind/,
      '**I remember this chat, but not your other ones, and I can’t set reminders.** Anything saved in your [situation](/situation) carries over to every chat.',
    ],
    [
      /predict/,
      '**No one can reliably predict prices, and I don’t try.** I can show the range of past results, and what that range would mean for your goals.',
    ],
  ],
};

export function findSpecificReply(topic: Topic<'greeting'>, text: string): string | undefined {
  return SPECIFIC_REPLIES[topic]?.find(([pattern]) => pattern.test(text.toLowerCase()))?.[1];
}
