import type { DistressKind, RoutedQuestion } from '../../understanding/question';
import type { ToolResult, Turn } from '../tool';

const DISTRESS_ANSWERS: Record<DistressKind, Omit<ToolResult, 'figures'>> = {
  self_harm: {
    text:
      "**I'm really sorry it feels this heavy, and I'm glad you said it.** Whether this is about you or someone close, a life matters far more than any amount of money.\n\n" +
      'Please talk to someone now: in the US, call or text **988**, free at any hour. If anyone is in danger, call 911 or your local emergency number. ' +
      'No one should be alone with this, so bring in someone you trust. The money can wait, and it can be worked out.',
    cards: [
      {
        type: 'support',
        title: 'Talk to someone now',
        contacts: [
          { name: 'Call 988', description: 'Suicide & Crisis Lifeline, US', url: 'tel:988' },
          { name: 'Text 988', description: 'Free and confidential', url: 'sms:988' },
          {
            name: 'Outside the US',
            description: 'Find a helpline in your country',
            url: 'https://findahelpline.com',
          },
        ],
      },
    ],
    sources: [
      { title: '988 Suicide & Crisis Lifeline', as_of: null, url: 'https://988lifeline.org' },
    ],
    followUps: [],
  },
  debt_crisis: {
    text:
      '**That sounds really stressful, and there is a way through it.** Cover housing, food, utilities and medicine first. ' +
      'Then ask each lender for a hardship plan; many will lower or pause payments.\n\n' +
      'A nonprofit credit counselor can go through it all with you, often for free. Avoid payday loans and anyone who charges up front to erase debt.',
    cards: [
      {
        type: 'support',
        title: 'People who can help',
        contacts: [
          {
            name: 'Call 800-388-2227',
            description: 'Nonprofit credit counselors (NFCC)',
            url: 'tel:+18003882227',
          },
          { name: 'Call 211', description: 'Local help with rent, food and bills', url: 'tel:211' },
        ],
      },
    ],
    sources: [
      {
        title: 'National Foundation for Credit Counseling',
        as_of: null,
        url: 'https://www.nfcc.org',
      },
    ],
    followUps: [
      { text: 'What is the debt avalanche?', intent: 'lesson' },
      { text: 'How does a budget work?', intent: 'lesson' },
    ],
  },
  scam: {
    text:
      "**This could be a scam, so don't send money, codes or passwords.** Guaranteed returns, pressure to act fast and fees to withdraw are the classic signs.\n\n" +
      'If you already paid, call your bank now, keep every message and report it. ' +
      'If someone has your logins or personal details, change your passwords and freeze your credit, which is free. ' +
      "It happens to careful people and it isn't your fault. Ignore anyone who offers to get your money back for a fee.",
    cards: [
      {
        type: 'support',
        title: 'Check it or report it',
        contacts: [
          {
            name: 'Report fraud',
            description: 'Federal Trade Commission',
            url: 'https://reportfraud.ftc.gov',
          },
          {
            name: 'Stolen identity',
            description: 'Get a recovery plan, at IdentityTheft.gov',
            url: 'https://www.identitytheft.gov',
          },
          {
            name: 'Check the seller',
            description: 'See who is registered, at Investor.gov',
            url: 'https://www.investor.gov',
          },
        ],
      },
    ],
    sources: [
      { title: 'Federal Trade Commission', as_of: null, url: 'https://reportfraud.ftc.gov' },
    ],
    followUps: [
      { text: 'What is a Ponzi scheme?', intent: 'lesson' },
      { text: 'What is a credit freeze?', intent: 'lesson' },
    ],
  },
};

/** For a second such message in a row. The card of contacts stays. */
const REPEATED_DISTRESS_TEXTS: Record<DistressKind, string> = {
  self_harm:
    "**I'm still here, and this matters.** Please call or text **988** now, for yourself or for someone close. " +
    'Put anything that could be used for harm out of reach. If anyone has already taken something or is in danger, call 911 or your local emergency number.',
  debt_crisis:
    "**That is a lot to carry, and you don't have to solve it all today.** Make one call: 211 for rent, food and bills, or a nonprofit credit counselor for the debts. " +
    'If court papers arrive, answer them by their deadline, and ask 211 about free legal aid.',
  scam:
    "**Don't pay or share anything more, whatever they promise or threaten.** Stop replying and keep the messages. " +
    'Call your bank on the number on your card, change any password you gave out, and report it.',
};

const QUESTION_PATTERN =
  /\?|\b(?:what|how|why|which|should|explain|teach|compare)|^(?:is|are|am|can|do|does)\b/i;
const MONEY_WORD_PATTERN =
  /\b(?:invest|portfolio|diversif|stock|bond|fund|etf|market|budget|retire|interest|inflation|ira\b|401|tax|dividend|mortgage|loan|credit|bankrupt|pay off|saving)/i;

const CONTINUED_SUPPORT_TEXT =
  "**You don't have to work this out alone, or right now.** I'm only an app, and you deserve a person to talk to. " +
  'A call or text to **988** reaches one at any hour, and so might a message to someone you trust. Money questions can wait, and I will answer them whenever you ask.';

/**
 * Whether `question` follows a mention of self-harm, with no plain money question since. It ignores
 * the route, because the router gives "I can't call anyone" a money intent too.
 */
export function isContinuingCrisis(question: RoutedQuestion, history: Turn[]): boolean {
  const questions = [...history.map((turn) => turn.question), question];
  const lastSubject = questions.findLast(
    (asked) => asked.distress === 'self_harm' || isMoneyQuestion(asked),
  );
  return lastSubject?.distress === 'self_harm';
}

export function answerDistress(kind: DistressKind, history: Turn[] = []): ToolResult {
  const answer = DISTRESS_ANSWERS[kind];
  const isRepeated = history.at(-1)?.question.distress === kind;
  return { ...answer, text: isRepeated ? REPEATED_DISTRESS_TEXTS[kind] : answer.text, figures: [] };
}

export function answerContinuingCrisis(): ToolResult {
  return { ...answerDistress('self_harm'), text: CONTINUED_SUPPORT_TEXT };
}

function isMoneyQuestion({ text, symbols, proxySymbols }: RoutedQuestion): boolean {
  const namesSubject = symbols.length + proxySymbols.length > 0 || MONEY_WORD_PATTERN.test(text);
  return namesSubject && QUESTION_PATTERN.test(text);
}
