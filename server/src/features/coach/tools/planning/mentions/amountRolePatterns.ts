import type { Topic } from '../../../understanding/topics';
import type { AmountRole } from './amountRoles';

type RolePatterns = [AmountRole, RegExp][];

/** The first match decides. `#` stands for the amount, and filler words are already removed. */
export const ROLE_PATTERNS: RolePatterns = [
  ['partner_income', /\b(?:wife|husband|partner|spouse) (?:makes|earns|(?:brings|takes) home) #/],
  ['irrelevant', /\b(?:wife|husband|partner|spouse) has # in\b/],
  ['irrelevant', /\b(?:house|home|condo|car)(?: is|'s)? worth #|\bmax\w*(?: \S+){1,2} at #/],
  [
    'irrelevant',
    /\b(?:friend|he|she|they|mom|dad|brother|sister|someone)\b.* (?:has|owes|makes) #/,
  ],
  [
    'irrelevant',
    /\b(?:rent(?: is)?|bought(?: \w+){0,2} at|(?<!put )down|lost|payment is) #|# (?:in )?rent\b/,
  ],
  [
    'irrelevant',
    /# (?:figures|minutes|kids|trips|cards|funds|etfs|tickers|holdings|ideas|points)\b|\b(?:lives? to|who'?s) #/,
  ],
  [
    'pension',
    /\b(?:social security|pension|annuity)(?: (?:is|of|pays|would be))? #|# (?:(?:coming )?(?:from|of) |in (?=social))?(?:social security|pension|annuity)\b(?! fund)/,
  ],
  ['subject', /\b(?:bonus|refund|inheritance|windfall)(?: (?:is|of|was))? #/],
  ['subject', /# (?:more|extra|less|spare|bonus|to (?:invest|spare|put|use|play))\b/],
  [
    'contribution',
    /^sav(?:e|ing) #|(?<!\b(?:can|do|could|would|should) )\b(?:i|we|i'?m|i am) (?:can |could )?(?:sav(?:e|ing)|invest(?:ing)?|contribut(?:e|ing)|add(?:ing)?|put(?:ting)? (?:away|aside|in)|set aside) #/,
  ],
  [
    'subject',
    /\b(?:(?:do|buy) with|invest|investing|put|throw|pay|use|sell|inherited|extra|spare) #/,
  ],
  [
    'debt',
    /\bowe(?: \w+){0,2} #|\b(?:debts?|loans?|mortgage|cards?|balance)(?: (?:is|are|of|has|with|at))* #/,
  ],
  [
    'debt',
    /# (?:left |balance )?(?:(?:in|of|on) )?(?:\S*%\S* |apr )*(?:credit |student |car |auto |personal |medical |payday |store )?(?:cards?|cc|debts?|loans?|mortgage)\b/,
  ],
  [
    'income',
    /(?<!\b(?:can|do|could|to) )(?<!\b(?:can|do|could) i )\b(?:make|making|earn|earning|take home|bring home|get paid) #|\b(?:salary|income|pay)(?: (?:is|of)) #|\bif (?:i|we) (?:made|earned) #|# (?:salary|after tax|take[ -]home)/,
  ],
  [
    'expenses',
    /\b(?:spend|spending|expenses|bills|live on|(?<!\b(?:it|that|college|house) )costs)(?: (?:is|are|of))? #|^everything(?: else)? (?:is|comes to) #|# (?:(?:in|of) )?(?:expenses|spending|bills)/,
  ],
  [
    'emergency_savings',
    /\b(?:emergency|rainy day) (?:fund|savings)(?: (?:is|of|has|with))? #|# (?:saved |enough )?(?:(?:in|for|as) )?(?:emergenc|rainy day)/,
  ],
  [
    'investments',
    /# (?:saved )?(?:invested|in (?:\w+ )?(?:401|403|ira|roth|pension|retirement))|\b(?:401 ?\(?k\)?|ira)(?: (?:is|has|of|with)) #|# saved for retirement/,
  ],
  [
    'goal_target',
    /\b(?:need|reach|hit|get to|want|afford|(?<!managed to )save(?: up)?|(?:goal|target)(?: (?:is|of))?|retire with|(?:it|that|college|house) costs|(?:to|until i|(?:will|can|could|would) (?:i|we)) have) #|# (?:down ?payment|deposit|by)\b/,
  ],
  [
    'savings',
    /# (?:saved|(?:sitting )?(?:in )?(?:savings|bank|cash|checking))\b|\b(?:saved|savings(?: (?:is|are|of))?) #/,
  ],
  ['subject', /^# (?:now|today|up front)$|^i (?:got|have) # should\b/],
];

const TRADE_PATTERNS: RolePatterns = [
  [
    'share_price',
    /\b(?:at|under|below|above|hits?|reach(?:es)?|(?:falls?|fell|drop\w*|dips?|crash\w*|go(?:es)?|went|gets|rises?|back)(?: up| down)? to) #(?! (?:of|worth))/,
  ],
  // A gain or a loss so far.
  [
    'irrelevant',
    /\b(?:(?<!(?:pick|free|put) )up|(?<!put )down|made|gain of) #|# (?:gain|profit|loss)/,
  ],
];

/** Money that the user holds, unlike "I have a $1,000 bill". */
export const RECEIVED_MONEY_PATTERN =
  /\b(?:got|have|received|inherited|won) #(?:$| (?:from|back|bonus|refund|cash|spare|extra)\b)/;

/** These take precedence over `ROLE_PATTERNS`. */
export const ROLE_PATTERNS_BY_TOPIC: Partial<Record<Topic, RolePatterns>> = {
  buy_security: TRADE_PATTERNS,
  sell_security: TRADE_PATTERNS,
  sale_tax: TRADE_PATTERNS,
  stress_loss: TRADE_PATTERNS,
  retirement_income: [['subject', /\bafford #/]],
  raise_cash: [
    ['deduction', RECEIVED_MONEY_PATTERN],
    ['subject', /# (?:(?:in|of) )?bills\b|\bbills(?: are| of)? #/],
  ],
  affordability: [
    ['income', /(?<!(?:live|retire) )\bon #(?:$| (?:income|pay|can|could|is)\b)/],
    ['deduction', /# trade[ -]?in\b/],
    ['subject', /\b(?:to|(?:can|could|should) (?:i|we)) spend #/],
  ],
};

/** The figure that a question is about, which the next message may correct. */
export const ROLES_BY_SUBJECT: RolePatterns = [
  ['pension', /\b(?:social security|pension)\b/i],
  ['investments', /\b(?:count|include|know about)\b.*\b(?:401|403|ira|work plan|accounts)/i],
  ['income', /\b(?:my income|salary|i earn)\b/i],
  ['expenses', /\b(?:spend(?:ing)?|expenses)\b/i],
  ['contribution', /\bam i (?:saving|investing|adding)\b/i],
  ['emergency_savings', /\b(?:savings|emergency|cushion)\b/i],
  ['debt', /\b(?:owe|debts?|cards?|loans?|mortgage)\b/i],
];
